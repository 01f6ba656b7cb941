import { fireEvent, render, screen } from '@testing-library/react-native';
import { RecoveryBoundary } from './RecoveryBoundary';
import { Text } from './Text';

test('recovers from a render error at the request of the user', () => {
  jest.spyOn(console, 'error').mockImplementation();
  let isFailing = true;
  function Content() {
    if (isFailing) throw new Error('render failed');
    return <Text>Sessions</Text>;
  }
  render(
    <RecoveryBoundary>
      <Content />
    </RecoveryBoundary>,
  );
  isFailing = false;

  fireEvent.press(screen.getByRole('button', { name: 'Back to the app' }));

  expect(screen.getByText('Sessions')).toBeOnTheScreen();
});
