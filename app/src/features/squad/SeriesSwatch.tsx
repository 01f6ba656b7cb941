import type { ReactNode } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { useTheme } from '../../ui/theme';
import { createMarkerPath, type SeriesStyle } from '../reports/chart/seriesStyles';

const HEIGHT = 16;
const LINE_WIDTH = 34;
const MARKER_AREA = 72;

/** A series' marker, alone or on a piece of its line. */
export function SeriesSwatch({
  style,
  hasLine,
}: {
  style: SeriesStyle;
  hasLine?: boolean;
}): ReactNode {
  const color = useTheme().colors[style.color];
  const width = hasLine ? LINE_WIDTH : HEIGHT;
  return (
    <Svg width={width} height={HEIGHT} viewBox={`${-width / 2} ${-HEIGHT / 2} ${width} ${HEIGHT}`}>
      {hasLine && (
        <Line
          x1={1 - width / 2}
          x2={width / 2 - 1}
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeDasharray={style.dashIntervals}
        />
      )}
      <Path d={createMarkerPath(style, MARKER_AREA)} fill={color} />
    </Svg>
  );
}
