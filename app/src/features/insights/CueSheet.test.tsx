import { createParams } from '@cricket/core/test/factories';
import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { CueSheet } from './CueSheet';

const ANGLES_BEFORE = [118, 122, 120, 117, 123, 120];

function createSheet(anglesAfter) {
  const shots = [...ANGLES_BEFORE, ...anglesAfter].map((backliftAngle, index) => ({
    timestamp: index * 1000,
    params: createParams({ backliftAngle }),
  }));
  return <CueSheet text="Higher backlift" sentAt={5500} shots={shots} onClose={jest.fn()} />;
}

test('a real change is named', () => {
  renderComponent(createSheet([138, 142, 140, 137, 143, 140]));

  expect(screen.getByText('Backlift angle went up')).toBeVisible();
  expect(screen.getByLabelText('Backlift angle: from 120° to 140°')).toBeVisible();
});

test('too few shots give the counts on both sides', () => {
  renderComponent(createSheet([140, 141]));

  expect(
    screen.getByText('6 shots before this message and 2 after. It takes at least 6 on each side.'),
  ).toBeVisible();
});

test('an open sheet gives its verdict once enough shots arrive', () => {
  renderComponent(createSheet([]));

  screen.rerender(createSheet([119, 123, 121, 118, 124, 121]));

  expect(screen.getByText('No clear change')).toBeVisible();
});

test("speeds are in the viewer's unit", () => {
  renderComponent(createSheet(ANGLES_BEFORE), { user: { speedUnit: 'mph' } });

  expect(screen.getByLabelText('Max bat speed: from 62 to 62 mph')).toBeVisible();
});
