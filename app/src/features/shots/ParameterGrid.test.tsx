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
