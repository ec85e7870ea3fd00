import type { PageWords } from "../types";
import { withDocument } from "./pdf/document";
import { readGlyphs } from "./pdf/glyphs";
import { withPage } from "./pdf/page";
import { wordsOf } from "./pdf/words";

export async function loadPages(files: Uint8Array[]) {
  const pages: PageWords[] = [];
  const unreadPages: number[] = [];
  await withDocument(files[0]!, async (document) => {
    for (let number = 1; number <= document.pageCount; number++) {
      await withPage(document, number - 1, async (page) => {
        const { glyphs, frame } = readGlyphs(page);
        const words = wordsOf(
          glyphs.filter(({ style }) => !style.invisible),
          frame,
        );
        if (words.length) pages.push({ number, source: "text", width: frame.width, height: frame.height, words });
        else unreadPages.push(number);
      });
    }
  });
  return { pages, unreadPages };
}
