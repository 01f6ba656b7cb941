import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { ParameterPicker } from './ParameterPicker';

function openPicker(onChange = jest.fn()) {
  renderComponent(<ParameterPicker label="Parameter" value="powerIndex" onChange={onChange} />);
  fireEvent.press(screen.getByRole('button', { name: 'Parameter: Power index' }));
}

test('marks the current parameter', () => {
  openPicker();

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Power index');
});

test('reports the selected parameter', () => {
  const onChange = jest.fn();
  openPicker(onChange);

  fireEvent.press(screen.getByRole('radio', { name: 'Lift angle' }));

  expect(onChange).toHaveBeenCalledWith('impactLiftAngle');
});
