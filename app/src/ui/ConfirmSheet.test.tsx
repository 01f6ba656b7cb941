import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderComponent } from '../../test/renderComponent';
import { ConfirmSheet } from './ConfirmSheet';

/** Confirms the sheet, and returns its `onClose` mock. */
function confirmAction(onConfirm) {
  const onClose = jest.fn();
  renderComponent(
    <ConfirmSheet
      title="Delete?"
      message="Gone for good."
      confirmTitle="Delete"
      onConfirm={onConfirm}
      onClose={onClose}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  return onClose;
}

test('closes when the action succeeds', async () => {
  const onClose = confirmAction(() => Promise.resolve());

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

test('stays open to show a failure', async () => {
  const onClose = confirmAction(() => Promise.reject(new Error('disk full')));

  await screen.findByText('That didn’t work. Try again.');

  expect(onClose).not.toHaveBeenCalled();
});
