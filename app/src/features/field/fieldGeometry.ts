import type { BattingHand } from '@cricket/core/contracts/user';
import { toRadians } from '@cricket/core/math/angles';

export interface Point {
  x: number;
  y: number;
}

/** Seen from above, with the striker at the origin and the bowler at the top. Mirrored for a left-hander. */
export function getFieldPoint(
  bearingDeg: number,
  distance: number,
  battingHand: BattingHand,
): Point {
  const mirrorSign = battingHand === 'left' ? -1 : 1;
  return {
    x: mirrorSign * distance * Math.sin(toRadians(bearingDeg)),
    y: -distance * Math.cos(toRadians(bearingDeg)),
  };
}

/** Returns an SVG view box whose centre is the origin. */
export function getCenteredViewBox(width: number, height = width): string {
  return `${-width / 2} ${-height / 2} ${width} ${height}`;
}

/** Formats `point` for SVG path data. */
export function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
