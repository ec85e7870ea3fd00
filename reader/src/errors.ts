export type ReaderErrorCode =
  | "empty_file"
  | "wrong_type"
  | "corrupt_file"
  | "too_large"
  | "too_many_pages"
  | "password_needed"
  | "wrong_password"
  | "out_of_time"
  | "out_of_memory"
  | "cancelled"
  | "reader_failed";

/** Its message is written for the user and never quotes the report. */
export class ReaderError extends Error {
  constructor(
    readonly code: ReaderErrorCode,
    message: string,
  ) {
    super(message);
    this.name = "ReaderError";
  }
}
