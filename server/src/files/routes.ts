import { eq } from "drizzle-orm";
import { object, string } from "yup";
import { documents, files } from "../db/schema";
import { notFound } from "../errors";
import type { Api } from "../http/api";
import type { Services } from "../services";
import { attachmentHeader, documentName, fileName } from "./names";

const params = object({
  key: string()
    .matches(/^[\w-]+$/)
    .required(),
});

export function fileRoutes(api: Api, { owners, store }: Services) {
  const schema = { summary: "Download an original or a page picture", params, answer: "bytes" };

  api.get("/files/:key", { schema, compress: false }, async ({ ownerId, params: { key } }, reply) => {
    const [found] = await owners.read(ownerId, ({ db }) =>
      db
        .select({ file: files, document: { title: documents.title, eventDate: documents.eventDate } })
        .from(files)
        .innerJoin(documents, eq(documents.id, files.documentId))
        .where(eq(files.key, key)),
    );
    if (!found) throw notFound("file");
    const bytes = await store.open(key);
    return reply
      .type(found.file.mimeType)
      .header("content-length", found.file.sizeBytes)
      .header("content-disposition", attachmentHeader(fileName(documentName(found.document), found.file)))
      .send(bytes);
  });
}
