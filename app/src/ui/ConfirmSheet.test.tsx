import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../test/renderComponent';
import { ConfirmSheet } from './ConfirmSheet';

test('stays open with an error when the action fails', async () => {
  const onClose = jest.fn();
  renderComponent(
    <ConfirmSheet
      title="Delete?"
      message="Gone for good."
      confirmTitle="Delete"
      onConfirm={() => Promise.reject(new Error('disk full'))}
      onClose={onClose}
    />,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(await screen.findByText('That didn’t work. Try again.')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});
