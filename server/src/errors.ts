/** An answer that is not a success. Its message is written for the user. */
export class ApiError extends Error {
  readonly fields?: Record<string, string>;
  readonly retryAfterSeconds?: number;

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    details: { fields?: Record<string, string>; retryAfterSeconds?: number; cause?: unknown } = {},
  ) {
    super(message, { cause: details.cause });
    this.name = "ApiError";
    this.fields = details.fields;
    this.retryAfterSeconds = details.retryAfterSeconds;
  }
}

export const notFound = (noun: string) => new ApiError(404, "not_found", `This ${noun} does not exist.`);

export const deleted = (noun: string) => new ApiError(410, "deleted", `This ${noun} was deleted.`);

export const signedOut = () => new ApiError(401, "signed_out", "Sign in to continue.");

export const unavailable = (part: "database" | "file store" | "mail server", cause: unknown) =>
  new ApiError(503, "unavailable", `The server cannot reach its ${part}. Try again in a moment.`, { cause });

export const diskFull = (cause?: unknown) =>
  new ApiError(507, "disk_full", "The server's disk is full. Try again once it has room.", { cause });

/** The error and the ones that it wraps, outermost first. */
export function causesOf(error: unknown): NodeJS.ErrnoException[] {
  return error instanceof Error ? [error, ...causesOf(error.cause)] : [];
}

export const hasCode = (error: unknown, codes: RegExp) => causesOf(error).some(({ code }) => codes.test(`${code}`));
