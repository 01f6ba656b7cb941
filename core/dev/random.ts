import { randomLcg, randomNormal } from 'd3-random';

export interface Random {
  getUniform(minimum: number, maximum: number): number;
  getNormal(mean: number, standardDeviation: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  createUuid(): string;
}

/** Consecutive integer seeds of a linear congruential generator start alike; this spreads them. */
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

export function createRandom(seed: number): Random {
  const source = randomLcg((seed * GOLDEN_RATIO) % 1);
  const getStandardNormal = randomNormal.source(source)();
  return {
    getUniform: (minimum, maximum) => minimum + source() * (maximum - minimum),
    getNormal: (mean, standardDeviation) => mean + getStandardNormal() * standardDeviation,
    pickItem: (items) => items[Math.floor(source() * items.length)],
    createUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
        Math.floor(source() * 16).toString(16),
      ),
  };
}
