import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { renderComponent } from '../../test/renderComponent';
import { DateField } from './DateField';

test.each([
  ['2028-02-10', '29', '2028-02-29'],
  ['2027-03-10', '28', '2027-03-28'],
  ['2027-10-10', '31', '2027-10-31'],
])('from %s, pressing day %s gives %s', (value, day, expectedDate) => {
  const onChange = jest.fn();
  renderComponent(<DateField label="Date" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: /^Date:/ }));
  fireEvent.press(screen.getByLabelText(day));
  expect(onChange.mock.calls).toEqual([[expectedDate]]);
});

test('limits a day to 1.25 times its size at the largest system text', () => {
  const fontScale = 3.5;
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  renderComponent(<DateField label="Date" value="2027-03-10" />);

  fireEvent.press(screen.getByRole('button', { name: /^Date:/ }));

  expect(fontScale * screen.getByText('28').props.style.fontSize).toBeCloseTo(1.25 * 17);
});
