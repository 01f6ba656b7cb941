import type { Point } from './fieldGeometry';

export const LABEL_FONT_SIZE = 12;
const CHARACTER_WIDTH = 5.9;
const MARKER_SIZE = 11;
const LABEL_GAP = 2;
const PITCH_BOX: Box = { x: 0, y: -11, width: 8, height: 28 };

interface Label extends Point {
  text: string;
}

interface Box extends Point {
  width: number;
  height: number;
}

/** Returns the centre of each marker's text, on the side where it overlaps least and stays on the field. */
export function layOutLabels(markers: Label[], fieldRadius: number): Label[] {
  const occupiedBoxes: Box[] = [
    PITCH_BOX,
    ...markers.map(({ x, y }) => ({ x, y, width: MARKER_SIZE, height: MARKER_SIZE })),
  ];

  function getPenalty(box: Box): number {
    const overhang =
      Math.hypot(Math.abs(box.x) + box.width / 2, Math.abs(box.y) + box.height / 2) - fieldRadius;
    return occupiedBoxes.reduce(
      (sum, other) => sum + getOverlapArea(box, other),
      Math.max(0, overhang),
    );
  }

  return markers
    .filter(({ text }) => text)
    .map((marker) => {
      const [box] = getCandidateBoxes(marker).sort((a, b) => getPenalty(a) - getPenalty(b));
      occupiedBoxes.push(box);
      return { text: marker.text, x: box.x, y: box.y };
    });
}

/** In order of preference: away from the pitch first. */
function getCandidateBoxes({ text, x, y }: Label): Box[] {
  const size = { width: text.length * CHARACTER_WIDTH, height: LABEL_FONT_SIZE };
  const offsetX = Math.sign(x) * ((size.width + MARKER_SIZE) / 2 + LABEL_GAP);
  const offsetY = Math.sign(y) * ((size.height + MARKER_SIZE) / 2 + LABEL_GAP);
  const offsetShares = [
    [1, 0],
    [0, 1],
    [0, -1],
    [-1, 0],
    [1, 0.6],
    [-0.7, 1],
    [-0.7, -1],
  ];
  return offsetShares.map(([shareX, shareY]) => ({
    x: x + shareX * offsetX,
    y: y + shareY * offsetY,
    ...size,
  }));
}

function getOverlapArea(a: Box, b: Box): number {
  const width = (a.width + b.width) / 2 - Math.abs(a.x - b.x);
  const height = (a.height + b.height) / 2 - Math.abs(a.y - b.y);
  return Math.max(0, width) * Math.max(0, height);
}
