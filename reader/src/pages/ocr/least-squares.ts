export interface Observation {
  terms: number[];
  value: number;
  /** How far off a good observation may be. One that is much further off counts for little. */
  noise: number;
}

const dot = (a: number[], b: number[]) => a.reduce((total, value, index) => total + value * b[index]!, 0);

/** Gauss-Jordan elimination. The matrix is positive definite, so it needs no pivoting. */
function solve(rows: number[][]) {
  rows.forEach((pivot, column) => {
    for (const row of rows) {
      const factor = row === pivot ? 0 : row[column]! / pivot[column]!;
      for (let index = 0; index < row.length; index++) row[index]! -= factor * pivot[index]!;
    }
  });
  return rows.map((row, column) => row.at(-1)! / row[column]!);
}

/** Robust ridge regression. `spreads` says how large each coefficient is expected to be. */
export function fit(observations: Observation[], spreads: number[], start: number[]) {
  let coefficients = start;
  for (let round = 0; round < 4; round++) {
    const rows = spreads.map((spread, row) => [...spreads.map((_, column) => (row === column ? spread ** -2 : 0)), 0]);
    for (const { terms, value, noise } of observations) {
      const weight = 1 / (noise ** 2 + (value - dot(terms, coefficients)) ** 2);
      rows.forEach((row, index) => {
        const scaled = weight * terms[index]!;
        for (let column = 0; column < terms.length; column++) row[column]! += scaled * terms[column]!;
        row[terms.length]! += scaled * value;
      });
    }
    coefficients = solve(rows);
  }
  return coefficients;
}
