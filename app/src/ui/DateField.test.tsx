import { fireEvent, screen } from '@testing-library/react-native';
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
