import fc from 'fast-check';
import { DEMO_COACH, DEMO_PLAYER } from '../../dev/demo/demoUsers';
import { userSchema } from '../contracts/user';
import { parseChanges } from './parseChanges';

const table = { name: 'users', rowSchema: userSchema };
const validChange = { tableName: 'users', id: DEMO_PLAYER.id, row: DEMO_PLAYER };

test('rejects an arbitrary JSON value without affecting a valid row', () => {
  fc.assert(
    fc.property(
      fc.jsonValue().filter((row) => row !== null),
      (row) => {
        const changes = [{ tableName: 'users', id: DEMO_COACH.id, row }, validChange];

        expect(parseChanges(table, changes)).toMatchObject({
          rows: [DEMO_PLAYER],
          deletedIds: [],
          rejections: [{ id: DEMO_COACH.id }],
        });
      },
    ),
  );
});

test('rejects a row whose id differs from the id of its change', () => {
  expect(parseChanges(table, [{ ...validChange, row: DEMO_COACH }]).rejections).toEqual([
    { id: DEMO_PLAYER.id, message: 'A value isn’t valid (users.id).' },
  ]);
});
