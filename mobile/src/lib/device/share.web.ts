import type { PickedFile } from "@/lib/actions";

/** A browser downloads the file. */
export async function shareFile({ uri, name }: PickedFile) {
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
}
