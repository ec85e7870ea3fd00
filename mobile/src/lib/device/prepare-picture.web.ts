import { JPEG_QUALITY, pixelsOf, type Framing, type Picture } from "@/lib/capture/framing";
import { colors } from "@/lib/tokens";

/** One draw on a canvas. The web build of expo-image-manipulator resizes pixel by pixel in JavaScript. */
export async function preparePicture(uri: string, { turns, crop }: Framing): Promise<Picture> {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const turned = turns % 2 === 0 ? photo : { width: photo.height, height: photo.width };
  const { region, saved } = pixelsOf(crop, turned);
  const canvas = new OffscreenCanvas(saved.width, saved.height);
  const context = canvas.getContext("2d");
  if (!context) throw new Error("This browser cannot draw pictures.");

  // JPEG has no transparency, and would turn a screenshot's empty ground black.
  context.fillStyle = colors.paper;
  context.fillRect(0, 0, saved.width, saved.height);
  context.imageSmoothingQuality = "high";
  context.scale(saved.width / region.width, saved.height / region.height);
  context.translate(turned.width / 2 - region.originX, turned.height / 2 - region.originY);
  context.rotate((turns * Math.PI) / 2);
  context.drawImage(photo, -photo.width / 2, -photo.height / 2);
  photo.close();

  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return { uri: URL.createObjectURL(jpeg), ...saved };
}
