import { toRadians } from '@cricket/core/math/angles';

export const DIAGRAM_SIZE = { width: 340, height: 210 };

export interface Point {
  x: number;
  y: number;
}

/** Every angle in a diagram is in degrees clockwise from straight down, as SVG rotates a hanging bat. */
export function getPolarPoint(center: Point, radius: number, angleDeg: number): Point {
  return {
    x: center.x - radius * Math.sin(toRadians(angleDeg)),
    y: center.y + radius * Math.cos(toRadians(angleDeg)),
  };
}

/** Returns path data without its first command, to follow an `M` or an `L`. */
export function formatArc(center: Point, radius: number, fromDeg: number, toDeg: number): string {
  const from = getPolarPoint(center, radius, fromDeg);
  const to = getPolarPoint(center, radius, toDeg);
  const largeArcFlag = Math.abs(toDeg - fromDeg) > 180 ? 1 : 0;
  const sweepFlag = toDeg > fromDeg ? 1 : 0;
  return `${from.x} ${from.y}A${radius} ${radius} 0 ${largeArcFlag} ${sweepFlag} ${to.x} ${to.y}`;
}
