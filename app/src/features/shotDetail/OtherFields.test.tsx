import { createParams, createSessionWithShots } from '@cricket/core/test/factories';
import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { OtherFields } from './OtherFields';

describe('a shot that was stored as a four, but would now score nothing', () => {
  beforeEach(() => {
    const { session, shots } = createSessionWithShots({ shotCount: 1, fieldSetupId: 1 });
    const params = createParams({ impactBatSpeed: 1 });
    const shot = { ...shots[0].shot, params, runs: 4, isOut: false };
    renderComponent(<OtherFields session={session} shot={shot} />);
  });

  test('keeps its runs on the field that it was played to', () => {
    expect(screen.getByLabelText(/as played$/)).toHaveAccessibleName(/^Balanced: Four/);
  });

  test('is scored again on another field', () => {
    expect(screen.getByLabelText(/^Test slips/)).toHaveAccessibleName(/^Test slips: No run/);
  });
});
