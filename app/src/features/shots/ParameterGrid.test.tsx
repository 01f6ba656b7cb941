import { createParams } from '@cricket/core/test/factories';
import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { ParameterGrid } from './ParameterGrid';

test('shows speeds in the unit of the user', () => {
  renderComponent(<ParameterGrid params={createParams({ maxBatSpeed: 100 })} />, {
    user: { speedUnit: 'mph' },
  });

  expect(screen.getByLabelText('Max bat speed: 62 mph')).toBeOnTheScreen();
});

test('shows the value of the compared shot after its prefix', () => {
  const comparison = { prefix: 'PB', params: createParams({ backliftAngle: 146 }) };
  renderComponent(<ParameterGrid params={createParams()} comparison={comparison} />);

  expect(screen.getByText('PB 146°')).toBeOnTheScreen();
});

test.each([
  [true, 'Max bat speed: 104 km/h, on target'],
  [false, 'Max bat speed: 104 km/h, off target'],
])('labels a verdict of %s as "%s"', (verdict, expectedLabel) => {
  const params = createParams({ maxBatSpeed: 104 });
  renderComponent(<ParameterGrid params={params} verdicts={{ maxBatSpeed: verdict }} />);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
