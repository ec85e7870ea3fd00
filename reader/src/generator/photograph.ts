import sharp from "sharp";
import { withDocument } from "../pages/pdf/document";
import { render, withPage } from "../pages/pdf/page";
import { seededRandom, type Random } from "./random";

const LONG_SIDE = 2200;
const RGBA = 4;
const DESKS = [
  [120, 88, 60],
  [58, 60, 66],
  [176, 150, 116],
  [150, 152, 150],
] as const;

/** Takes a point of the photo to the point of the page that it shows, both measured in pixels from the middle. */
function camera(random: Random) {
  const turn = random.between(-0.06, 0.06);
  const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
  const [tiltX, tiltY] = [random.between(-0.08, 0.08) / LONG_SIDE, random.between(-0.14, 0.14) / LONG_SIDE];
  const distance = random.between(1.15, 1.22);
  const curl = random.between(-0.04, 0.04) / LONG_SIDE;
  return (x: number, y: number): [number, number] => {
    const scale = distance / (1 + tiltX * x + tiltY * y);
    const across = (cos * x - sin * y) * scale;
    return [across, (sin * x + cos * y) * scale + curl * across * across];
  };
}

/** Brightness over the photo: a lamp's fall-off, and the soft edge of the photographer's shadow. */
function lighting(random: Random) {
  const direction = random.between(0, 2 * Math.PI);
  const [dx, dy] = [Math.cos(direction) / LONG_SIDE, Math.sin(direction) / LONG_SIDE];
  const [edge, softness, depth] = [random.between(0, 0.3), random.between(0.01, 0.06), random.between(0.12, 0.35)];
  return (x: number, y: number) => {
    const shadow = depth / (1 + Math.exp((edge - dx * x - dy * y) / softness));
    return 0.94 - (0.25 * (x * x + y * y)) / LONG_SIDE ** 2 - shadow;
  };
}

/** A page (counted from 1) as a phone would catch it on a desk: perspective, curl, shadow, blur and noise. */
export async function photograph(pdf: Uint8Array, { seed, page = 1 }: { seed: number | string; page?: number }) {
  const random = seededRandom(seed);
  const rendered = await withDocument(pdf, (document) =>
    withPage(document, page - 1, async (opened) => render(opened, LONG_SIDE, 0)),
  );
  if (!rendered) throw new RangeError(`The PDF has no page ${page}`);
  const { data, width, height } = rendered;
  const [look, light, desk] = [camera(random), lighting(random), random.pick(DESKS)];
  const tint = [1, random.between(0.96, 1), random.between(0.88, 1)];
  const photo = new Uint8ClampedArray(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    const [x, y] = [(index % width) - width / 2, Math.floor(index / width) - height / 2];
    const [across, along] = look(x, y);
    const [u, v] = [across + width / 2, along + height / 2];
    const isPaper = u >= 0 && v >= 0 && u < width - 1 && v < height - 1;
    const [brightness, noise] = [light(x, y), random.between(-9, 9)];
    for (let channel = 0; channel < 3; channel++) {
      const at = (Math.floor(v) * width + Math.floor(u)) * RGBA + channel;
      const colour = isPaper ? blend(data, at, width * RGBA, u % 1, v % 1) : desk[channel]!;
      photo[index * 3 + channel] = (24 + 0.9 * colour) * brightness * tint[channel]! + noise;
    }
  }
  const picture = sharp(photo, { raw: { width, height, channels: 3 } }).blur(random.between(0.6, 1));
  return new Uint8Array(await picture.jpeg({ quality: 72 }).toBuffer());
}

function blend(data: Uint8Array, at: number, row: number, right: number, down: number) {
  const upper = data[at]! * (1 - right) + data[at + RGBA]! * right;
  const lower = data[at + row]! * (1 - right) + data[at + row + RGBA]! * right;
  return upper * (1 - down) + lower * down;
}
