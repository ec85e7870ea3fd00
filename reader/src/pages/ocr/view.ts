import type { Size } from "../geometry";
import type { Patch } from "./sample";

const TILE = 16;

type Grey = Size & { data: Uint8Array | Float32Array };

/** One number for each square of this side, row by row. */
function tiles({ width, height }: Size, side: number) {
  const [columns, rows] = [Math.ceil(width / side), Math.ceil(height / side)];
  return { columns, rows, values: new Float32Array(columns * rows) };
}

/** Evens out shadows and deepens faint print, in the range that the detector takes. */
export function evenlyLit({ data, width, height }: Grey): Patch {
  const { columns, rows, values: brightest } = tiles({ width, height }, TILE);
  for (let y = 0; y < height - 1; y += 2) {
    for (let x = 0, at = y * width; x < width - 1; x += 2, at += 2) {
      const tile = ((y / TILE) | 0) * columns + ((x / TILE) | 0);
      const brightness = (data[at]! + data[at + 1]! + data[at + width]! + data[at + width + 1]!) / 4;
      if (brightness > brightest[tile]!) brightest[tile] = brightness;
    }
  }
  // The paper's brightness at each corner of a tile is the brightest within two tiles of it.
  const paperAt = (column: number, row: number) => {
    let paper = 40;
    for (let y = Math.max(0, row - 2); y < Math.min(rows, row + 2); y++) {
      for (let x = Math.max(0, column - 2); x < Math.min(columns, column + 2); x++)
        paper = Math.max(paper, brightest[y * columns + x]!);
    }
    return paper;
  };
  const gains = Array.from({ length: rows + 1 }, (_, row) =>
    Float32Array.from({ length: columns + 1 }, (_, column) => 1 / paperAt(column, row)),
  );
  const lit = new Float32Array(data.length);
  const tones = Float32Array.from({ length: 256 }, (_, level) => ((level / 255) ** 2 - 0.45) / 0.226);
  for (let y = 0; y < height; y++) {
    const [above, below, down] = [gains[(y / TILE) | 0]!, gains[((y / TILE) | 0) + 1]!, (y % TILE) / TILE];
    const rowGains = above.map((gain, column) => gain + (below[column]! - gain) * down);
    for (let x = 0, at = y * width; x < width; x++, at++) {
      const column = (x / TILE) | 0;
      const gain = rowGains[column]! + ((rowGains[column + 1]! - rowGains[column]!) * (x % TILE)) / TILE;
      lit[at] = tones[Math.min(255, (data[at]! * gain * 255) | 0)]!;
    }
  }
  return { data: lit, width, height };
}

/** A guess, without the detector, at whether lines of text run up and down: texture changes more across lines than along them. */
export function looksSideways({ data, width, height }: Patch) {
  const { columns, rows, values: texture } = tiles({ width, height }, 4);
  const [across, down] = [texture.slice(), texture.slice()];
  for (let y = 0; y < height - 1; y++) {
    for (let x = 0, at = y * width; x < width - 1; x++, at++) {
      const tile = (y >> 2) * columns + (x >> 2);
      across[tile]! += Math.abs(data[at + 1]! - data[at]!);
      down[tile]! += Math.abs(data[at + width]! - data[at]!);
    }
  }
  // Letters have edges both ways. Ruled lines and barcodes do not.
  for (let tile = 0; tile < texture.length; tile++)
    texture[tile] = Math.min(Math.max(0, Math.min(across[tile]!, down[tile]!) - 2), 6);
  let [level, upright] = [0, 0];
  for (let tile = 0; tile < (rows - 4) * columns; tile++) {
    if (texture[tile] === 0) continue;
    level += texture[tile]! * texture[tile + 1]! * texture[tile + 2]! * texture[tile + 3]!;
    upright += texture[tile]! * texture[tile + columns]! * texture[tile + 2 * columns]! * texture[tile + 3 * columns]!;
  }
  return upright > level;
}

/** A quarter turn clockwise. */
export function turned({ data, width, height }: Patch): Patch {
  const result = new Float32Array(data.length);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) result[x * height + height - 1 - y] = data[y * width + x]!;
  }
  return { data: result, width: height, height: width };
}
