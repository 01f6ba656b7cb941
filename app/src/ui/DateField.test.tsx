import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderComponent } from '../../test/renderComponent';
import { DateField } from './DateField';

/** Returns the field's `onChange` mock. */
function openCalendar(value) {
  const onChange = jest.fn();
  renderComponent(<DateField label="Date" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Date:/ }));
  return onChange;
}

test.each([
  ['2028-02-10', '29', '2028-02-29'],
  ['2027-03-10', '28', '2027-03-28'],
  ['2027-10-10', '31', '2027-10-31'],
])('from %s, pressing day %s gives %s', (value, day, expectedDate) => {
  const onChange = openCalendar(value);

  fireEvent.press(screen.getByLabelText(day));

  expect(onChange.mock.calls).toEqual([[expectedDate]]);
});

test('steps from December into the next year', () => {
  const onChange = openCalendar('2027-12-10');

  fireEvent.press(screen.getByLabelText('Next'));
  fireEvent.press(screen.getByLabelText('15'));

  expect(onChange.mock.calls).toEqual([['2028-01-15']]);
});

test('offers no month grid', () => {
  openCalendar('2027-03-10');

  expect(screen.queryByRole('button', { name: 'March' })).toBeNull();
});

test('limits a day to 1.25 times its size at the largest system text', () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 3.5 } });

  openCalendar('2027-03-10');

  expect(screen.getByText('28')).toHaveStyle({ fontSize: 1.25 * 17 });
});
