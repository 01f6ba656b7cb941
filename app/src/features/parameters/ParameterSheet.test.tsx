import { PARAMETER_NAMES, PARAMETERS } from '@cricket/core/swing/parameters';
import { createParams, createSessionWithShots } from '@cricket/core/test/factories';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { AveragesTable } from '../sessions/AveragesTable';
import { ParameterGrid } from '../shots/ParameterGrid';
import { DIAGRAM_SIZE } from './diagrams/geometry';
import { EXPLANATIONS } from './explanations';

function pressParameter(name) {
  fireEvent.press(screen.getByLabelText(new RegExp(`^${PARAMETERS[name].label}: `)));
}

test.each(PARAMETER_NAMES)('opens from the %s cell of the grid', (name) => {
  renderComponent(<ParameterGrid params={createParams()} battingHand="right" />);

  pressParameter(name);

  expect(screen.getByText(EXPLANATIONS[name].definition)).toBeOnTheScreen();
});

test('opens from a row of the averages table', () => {
  renderComponent(<AveragesTable {...createSessionWithShots().session} />);

  pressParameter('backliftAngle');

  expect(screen.getByText('How high you lifted the toe of the bat.')).toBeOnTheScreen();
});

test('a left-hander’s off side is on the left for a right-handed viewer', () => {
  renderComponent(<ParameterGrid params={createParams()} battingHand="left" />, {
    user: { battingHand: 'right' },
  });

  pressParameter('impactFaceAngle');

  const offSideLabel = screen.UNSAFE_getByProps({ text: '+ Off side' });
  expect(offSideLabel.props.x).toBeLessThan(DIAGRAM_SIZE.width / 2);
});

test('explains the goal mark of its cell', () => {
  renderComponent(
    <ParameterGrid params={createParams()} battingHand="right" verdicts={{ powerIndex: false }} />,
  );

  pressParameter('powerIndex');

  expect(screen.getByText('Goal: off target')).toBeOnTheScreen();
});

test('closes with its Close button', () => {
  renderComponent(<ParameterGrid params={createParams()} battingHand="right" />);
  pressParameter('powerIndex');

  fireEvent.press(screen.getByLabelText('Close'));

  expect(screen.queryByText(EXPLANATIONS.powerIndex.definition)).toBeNull();
});
