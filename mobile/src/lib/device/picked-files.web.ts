// A picked file is an object URL, which lasts until the page is loaded again.

export const readPicked = async (uri: string) => new Uint8Array(await (await fetch(uri)).arrayBuffer());

export const sizeOfPicked = (uri: string) =>
  fetch(uri).then(
    async (response) => (await response.blob()).size,
    () => undefined,
  );

export const dropPicked = (uri: string) => URL.revokeObjectURL(uri);
