// Stand-ins for the native halves of the pickers and the image manipulator. The libraries' own JavaScript still runs.
import { pickedFile } from "./phone";

let count = 0;

export const photoResult = () => ({
  canceled: false,
  assets: [{ ...pickedFile(`IMG_${++count}.heic`, "image/heic"), width: 4000, height: 3000 }],
});

export const imagePicker = {
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true, status: "granted" })),
  launchCameraAsync: jest.fn(async () => photoResult()),
  launchImageLibraryAsync: jest.fn(async () => photoResult()),
  getPendingResultAsync: jest.fn(async () => null),
};

export const documentPicker = { getDocumentAsync: jest.fn(async () => ({ canceled: true, assets: null })) };

/** Every photo is 3000 × 4000 once upright. A saved picture's content says what was done to it. */
function manipulate() {
  let size = { width: 3000, height: 4000 };
  const steps = [];
  const context = {
    rotate(degrees) {
      if (degrees % 180 !== 0) size = { width: size.height, height: size.width };
      steps.push(`rotate ${degrees}`);
      return context;
    },
    crop({ originX, originY, width, height }) {
      if (originX + width > size.width || originY + height > size.height) throw new Error("Invalid crop options.");
      size = { width, height };
      steps.push(`crop ${originX},${originY} ${width}×${height}`);
      return context;
    },
    resize(to) {
      size = to;
      steps.push(`resize ${to.width}×${to.height}`);
      return context;
    },
    release() {},
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async ({ format }) => ({
        ...pickedFile(`${++count}.jpg`, "image/jpeg", [...steps, format].join(", ")),
        ...size,
      }),
    }),
  };
  return context;
}

export const imageManipulator = { manipulate };
