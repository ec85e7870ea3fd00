import { Directory, File, Paths } from "expo-file-system";
import { downloadRefused, type Http } from "@/lib/api/client";
import { unreachable } from "@/lib/api/errors";
import { mimeTypeOf, missingFile } from "@/lib/sync/file-names";
import type { FileStore } from "@/lib/sync/ports";
import { newId } from "./ids";

/** Where our downloads, the pickers and the cropper leave copies, under the cache folder. */
const DOWNLOADS = "downloads";
const TEMPORARY_FOLDERS = [DOWNLOADS, "DocumentPicker", "ImagePicker", "ImageManipulator"];

const namesIn = (directory: Directory) => (directory.exists ? directory.list().map(({ name }) => name) : []);

function made(directory: Directory) {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

function remove(entry: Directory | File) {
  if (entry.exists) entry.delete();
}

/** Straight to disk, so that a large export is never held in memory. */
async function download(http: Http, path: string, target: File) {
  const headers = { Authorization: String(http.defaults.headers.Authorization) };
  try {
    await File.downloadFileAsync(http.getUri({ url: path }), target, { headers, idempotent: true });
  } catch (error) {
    remove(target);
    // The library gives the status only in its message.
    const status = /response has status:? (\d+)/.exec(String(error))?.[1];
    throw status ? downloadRefused(Number(status)) : unreachable();
  }
}

/** Paths are worked out on each use, since iOS moves the app's folder when it updates the app. */
export function createFileStore(scope: string): FileStore {
  const folderOf = (...folder: string[]) => new Directory(Paths.document, "accounts", scope, ...folder);
  const temporary = (name: string) => new File(made(new Directory(Paths.cache, DOWNLOADS)), name);

  function stored(folder: string, name: string) {
    const file = new File(folderOf(folder), name);
    if (!file.exists) throw missingFile();
    return file;
  }

  return {
    folders: async () => namesIn(folderOf()),
    names: async (folder) => namesIn(folderOf(folder)),
    copy: (uri, folder, name) => new File(uri).copy(new File(made(folderOf(folder)), name), { overwrite: true }),

    async download(http, path, folder, name) {
      // Android writes a download as it arrives, so it gets its name only when it is whole.
      const partial = temporary(newId());
      await download(http, path, partial);
      await partial.move(new File(made(folderOf(folder)), name), { overwrite: true });
    },

    async downloadTemporary(http, path, name) {
      const file = temporary(name);
      await download(http, path, file);
      return file.uri;
    },

    release(uri) {
      if (uri.startsWith(Paths.cache.uri)) remove(new File(uri));
    },

    async describe(folder, name) {
      const { uri, size } = stored(folder, name);
      return { uri, size };
    },

    // React Native's FormData reads the file itself, from this plain description.
    formPart: async (folder, name) =>
      ({ uri: stored(folder, name).uri, name, type: mimeTypeOf(name) }) as unknown as Blob,

    remove: async (folder) => remove(folderOf(folder)),

    async clear() {
      remove(folderOf());
      for (const name of TEMPORARY_FOLDERS) remove(new Directory(Paths.cache, name));
    },
  };
}
