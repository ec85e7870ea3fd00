import type { Readable } from "node:stream";
import { NoSuchKey, S3 } from "@aws-sdk/client-s3";
import { notFound, unavailable } from "../errors";
import type { Settings } from "../settings";
import type { FileStore } from "./store";

function explain(error: unknown): never {
  throw error instanceof NoSuchKey ? notFound("file") : unavailable("file store", error);
}

export function openS3Store({ bucket: Bucket, ...connection }: NonNullable<Settings["s3"]>): FileStore {
  // The endpoint, region and credentials are all explicit, so the client never looks for them on the network.
  const s3 = new S3({
    ...connection,
    defaultsMode: "standard",
    forcePathStyle: true,
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: { connectionTimeout: 5000, socketTimeout: 60_000 },
  });

  return {
    async put(Key, Body) {
      await s3.putObject({ Bucket, Key, Body }).catch(explain);
    },
    async open(Key) {
      return (await s3.getObject({ Bucket, Key }).catch(explain)).Body as Readable;
    },
    async remove(Key) {
      await s3.deleteObject({ Bucket, Key }).catch(explain);
    },
    async check() {
      await s3.headBucket({ Bucket }).catch(explain);
    },
  };
}
