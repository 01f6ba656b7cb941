import { DEMO_PLAYER } from '@cricket/core/dev/demo/demoUsers';
import { createFakes } from '../../app/dev/backend/createFakeBackend';
import { TEST_PASSWORD } from '../../server/test/testServer';
import { TestPhone } from './TestPhone';

/** Before each test, passes a new fake backend and two phones of one player to `receivePhones`. */
export function setUpPhones(receivePhones) {
  let phone;
  let otherPhone;
  beforeEach(async () => {
    const { backend, accounts } = createFakes({ getTime: () => DEMO_PLAYER.createdAt });
    accounts.addAccount(DEMO_PLAYER, TEST_PASSWORD);
    phone = await new TestPhone(backend).signIn(DEMO_PLAYER);
    otherPhone = await new TestPhone(backend).signIn(DEMO_PLAYER);
    receivePhones({ backend, phone, otherPhone });
  });
  afterEach(() => {
    phone.engine.stopSync();
    otherPhone.engine.stopSync();
  });
}
