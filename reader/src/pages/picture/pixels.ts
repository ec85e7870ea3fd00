import sharp, { type Sharp } from "sharp";
import { ReaderError } from "../../errors";
import type { PagePicture } from "../../types";
import { fileTypeOf, HEIC } from "../file-type";
import { clamp, type Size, type Turns } from "../geometry";

const MAX_MEGAPIXELS = 100;
/** A page of 9-point print at 250 dots an inch. More adds time and no accuracy. */
const WORKING_PIXELS = 6.5e6;

// Its cache would keep pages in memory after they are read.
sharp.cache(false);

/** Rows of pixels: one byte each in a grey picture, four in a coloured one. */
export interface Pixels extends Size {
  data: Uint8Array;
}

/** A picture as its file says it is held. It may still be sideways. */
export interface Picture extends Size {
  pipeline(): Sharp;
}

const damaged = () => new ReaderError("corrupt_file", "This picture is damaged or incomplete.");
const asDamaged = () => Promise.reject(damaged());

export function pictureOf({ data, width, height }: Pixels): Picture {
  const channels = data.length === width * height ? 1 : 4;
  return { width, height, pipeline: () => sharp(data, { raw: { width, height, channels } }) };
}

/** Reads the header alone. */
async function measurePicture(file: Uint8Array): Promise<Size> {
  const { autoOrient: size } = await sharp(file, { limitInputPixels: false }).metadata().catch(asDamaged);
  if (size.width * size.height > MAX_MEGAPIXELS * 1e6) {
    throw new ReaderError("too_large", `A picture can have at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  return size;
}

export async function openPicture(file: Uint8Array): Promise<Picture> {
  const size = await measurePicture(file);
  if (fileTypeOf(file) !== HEIC) return { ...size, pipeline: () => sharp(file, { autoOrient: true, failOn: "error" }) };
  const { default: decodeHeic } = await import("heic-decode");
  const { data, width, height } = await decodeHeic({ buffer: file }).catch(asDamaged);
  return pictureOf({ data: new Uint8Array(data.buffer), width, height });
}

async function resizedGrey(picture: Picture, { width, height }: Size): Promise<Pixels> {
  const pipeline = picture.pipeline().resize(width, height, { fit: "fill" }).flatten({ background: "white" });
  const rgb = await pipeline.toColourspace("srgb").raw().toBuffer().catch(asDamaged);
  // sharp's own greyscale goes through linear light, which takes three times as long as decoding does.
  const data = new Uint8Array(width * height);
  for (let at = 0, from = 0; at < data.length; at++, from += 3) {
    data[at] = (77 * rgb[from]! + 150 * rgb[from + 1]! + 29 * rgb[from + 2]!) >> 8;
  }
  return { data, width, height };
}

export async function resized(grey: Pixels, { width, height }: Size): Promise<Pixels> {
  const data = await pictureOf(grey)
    .pipeline()
    .resize(width, height, { fit: "fill" })
    .toColourspace("b-w")
    .raw()
    .toBuffer();
  return { data, width, height };
}

export function workingGrey(picture: Picture) {
  const scale = Math.min(1, Math.sqrt(WORKING_PIXELS / (picture.width * picture.height)));
  const scaled = (side: number) => Math.max(2, Math.round(side * scale));
  return resizedGrey(picture, { width: scaled(picture.width), height: scaled(picture.height) });
}

/** The JPEG carries none of the original's tags, such as where it was taken. */
export async function uprightJpeg(picture: Picture, turns: Turns, longSide: number): Promise<PagePicture> {
  // A long screenshot keeps a width at which it can be read.
  const aspect = Math.max(picture.width / picture.height, picture.height / picture.width);
  const side = Math.round(longSide * clamp(aspect / 2, 1, 4));
  const { data, info } = await picture
    .pipeline()
    .rotate(90 * turns)
    .resize(side, side, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 80 })
    .toBuffer({ resolveWithObject: true })
    .catch(asDamaged);
  return { jpeg: data, width: info.width, height: info.height };
}

export const blankJpeg = () =>
  uprightJpeg(pictureOf({ data: new Uint8Array(210 * 297).fill(255), width: 210, height: 297 }), 0, 297);

/** Refuses a picture that is too large or cut off. HEIC is slow to decode, so only its header is checked. */
export async function checkPicture(file: Uint8Array) {
  if (fileTypeOf(file) === HEIC) await measurePicture(file);
  else await resizedGrey(await openPicture(file), { width: 64, height: 64 });
}
