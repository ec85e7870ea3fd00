import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { JPEG_QUALITY, pixelsOf, type Framing, type Picture } from "@/lib/capture/framing";

/** An upright JPEG sized for reading. It is drawn anew, so none of the photo's tags, such as its location, remain. */
export async function preparePicture(uri: string, { turns, crop }: Framing): Promise<Picture> {
  const context = ImageManipulator.manipulate(uri).rotate(turns * 90);
  const bitmaps = [];
  try {
    // Only the loaded picture knows its size once the photo's own orientation is applied.
    const turned = await context.renderAsync();
    bitmaps.push(turned);
    const { region, saved } = pixelsOf(crop, turned);
    const framed = await context.crop(region).resize(saved).renderAsync();
    bitmaps.push(framed);
    const picture = await framed.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return { uri: picture.uri, width: picture.width, height: picture.height };
  } finally {
    for (const held of [context, ...bitmaps]) held.release();
  }
}
