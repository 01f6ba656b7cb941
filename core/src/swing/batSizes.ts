import { roundToDecimals } from '../math/scalar';

const SWEET_SPOT_LENGTH_SHARE = 0.8;

export interface BatSize {
  label: string;
  lengthCm: number;
  sweetSpotDistanceM: number;
}

const LENGTHS_CM = {
  'Size 1': 68,
  'Size 2': 70.5,
  'Size 3': 73,
  'Size 4': 75.5,
  'Size 5': 78,
  'Size 6': 80.5,
  Harrow: 83,
  'Short handle': 85,
  'Long handle': 87.5,
};

/** From the shortest to the longest. */
export const BAT_SIZES: BatSize[] = Object.entries(LENGTHS_CM).map(([label, lengthCm]) => ({
  label,
  lengthCm,
  sweetSpotDistanceM: roundToDecimals((SWEET_SPOT_LENGTH_SHARE * lengthCm) / 100, 3),
}));

export function findNearestBatSize(sweetSpotDistanceM: number): BatSize {
  const getDifference = (size: BatSize): number =>
    Math.abs(size.sweetSpotDistanceM - sweetSpotDistanceM);
  return BAT_SIZES.reduce((nearest, size) =>
    getDifference(size) < getDifference(nearest) ? size : nearest,
  );
}
