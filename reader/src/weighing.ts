/** The sum of the weights whose signs are present. A sign may be present in part, from 0 to 1. */
export function weigh<Sign extends string>(weights: Record<Sign, number>, signs: Record<Sign, unknown>): number {
  let total = 0;
  for (const sign in weights) {
    const strength = signs[sign];
    if (strength) total += weights[sign] * (typeof strength === "number" ? strength : 1);
  }
  return total;
}

/** The first item with the highest score, if that is above the floor. */
export function best<Item>(items: Item[], scoreOf: (item: Item) => number, floor = -Infinity): Item | undefined {
  let winner;
  let highest = floor;
  for (const item of items) {
    const score = scoreOf(item);
    if (score > highest) [winner, highest] = [item, score];
  }
  return winner;
}

export const median = (numbers: number[]) => numbers.toSorted((a, b) => a - b)[numbers.length >> 1];
