import { fireEvent, screen } from '@testing-library/react-native';
import { createStore } from 'zustand';
import { createTestDatabase } from '../../../test/memoryStorage';
import { renderComponent } from '../../../test/renderComponent';
import { DeviceContext } from '../../lifecycle/Device';
import { Preferences } from './Preferences';

test('shows a failed write under the control that was changed', async () => {
  const database = createTestDatabase();
  jest.spyOn(database, 'write').mockRejectedValue(new Error('Disk full'));
  renderComponent(
    <DeviceContext value={{ themeSetting: { store: createStore(() => 'dark') } }}>
      <Preferences />
    </DeviceContext>,
    { database },
  );

  fireEvent.press(screen.getByLabelText('Left-handed'));

  await screen.findByRole('alert');
  expect(screen.root).toHaveTextContent(/That change couldn’t be saved.*Speed unit/);
});
