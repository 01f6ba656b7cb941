import { screen } from '@testing-library/react-native';
import Svg, { Text as SvgText } from 'react-native-svg';
import { renderComponent } from '../../../test/renderComponent';
import { ShotLines } from './ShotLines';

function countSixMarkers(directions) {
  const scores = directions.map((direction) => ({ direction, runs: 6, isOut: false }));
  renderComponent(
    <Svg>
      <ShotLines scores={scores} radius={114} battingHand="right" isDetailed />
    </Svg>,
  );
  return screen.UNSAFE_getAllByType(SvgText).length;
}

test('sixes in different directions have a marker each', () => {
  expect(countSixMarkers([0, 20, 300])).toBe(3);
});

test('sixes whose markers would cover each other share one', () => {
  expect(countSixMarkers([0, 1, 3, 358])).toBe(1);
});
