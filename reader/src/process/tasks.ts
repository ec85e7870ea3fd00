import { drawPages, inspect, unlock, warmOcr } from "../pages";
import { readReport } from "../read-report";
import type { Reply } from "./protocol";

/** Reading this compiles the code that a real report will need. */
const WARM_UP_PDF = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R
/Resources<</Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>> endobj
4 0 obj <<>> stream
BT /F 10 Tf 50 700 Td (Collected: 12 March 2024) Tj 0 -30 Td [(Glucose) -9000 (90) -5000 (mg/dL) -5000 (70 - 99)] TJ ET
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;

const onPage = (pagesRead: number, pageCount: number) =>
  process.send!({ progress: [pagesRead, pageCount] } satisfies Reply);

/** What a reading process can be asked to do. */
export const tasks = {
  inspect,
  unlock,
  pictures: (files: Uint8Array[]) => drawPages(files, { onPage }),
  read: (files: Uint8Array[], locale: string) => readReport(files, { locale, onPage }),
  async warm(ocr: boolean) {
    await readReport([Buffer.from(WARM_UP_PDF)], { locale: "en-US" });
    if (ocr) await warmOcr();
  },
};
