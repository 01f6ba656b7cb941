import '@shopify/flash-list/jestSetup';
import { act, render, screen } from '@testing-library/react-native';
import { List } from './List';
import { Text } from './Text';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 60 } } };

jest.useFakeTimers();

function createList(names) {
  return <List data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

function getCellLayoutHandler(text) {
  let element = screen.getByText(text);
  while (!element.props.onLayout) element = element.parent;
  return element.props.onLayout;
}

test('ignores the late layout event of a removed row', () => {
  render(createList(['Arjun', 'Priya']));
  const handleLayout = getCellLayoutHandler('Priya');

  screen.rerender(createList(['Arjun']));

  expect(() => act(() => handleLayout(LAYOUT_EVENT))).not.toThrow();
});
