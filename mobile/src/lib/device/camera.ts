import * as ImagePicker from "expo-image-picker";

// Full quality, since every picture is compressed once more when it is prepared. The picker's own crop is not used:
// on iOS it is always square, and would cut the page.
const OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

const urisOf = ({ assets }: ImagePicker.ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

/** The photo that was taken, or none when the user backed out. */
export async function takePhoto(): Promise<string[] | "denied"> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) return "denied";
  return urisOf(await ImagePicker.launchCameraAsync({ ...OPTIONS, cameraType: ImagePicker.CameraType.back }));
}

/** The system's picker needs no permission, and shows the app only what is chosen. */
export async function choosePhotos(limit: number): Promise<string[]> {
  const several = { allowsMultipleSelection: true, orderedSelection: true, selectionLimit: limit };
  return urisOf(await ImagePicker.launchImageLibraryAsync({ ...OPTIONS, ...several }));
}

/** Android may end the app while the camera is open. It keeps the photo for the next start. */
export async function recoverPhotos(): Promise<string[]> {
  const pending = await ImagePicker.getPendingResultAsync();
  return pending && "assets" in pending ? urisOf(pending) : [];
}
