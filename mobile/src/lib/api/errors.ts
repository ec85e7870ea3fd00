import type { ApiErrorBody } from "@lab-tracker/core";

export const UNREACHABLE = "unreachable";

/** A request that failed. The message is for the user. */
export class ApiError extends Error {
  readonly code: string;
  readonly fields?: Record<string, string>;

  constructor(
    { code, message, fields }: ApiErrorBody,
    readonly status = 0,
  ) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.fields = fields;
  }
}

export const unreachable = () =>
  new ApiError({ code: UNREACHABLE, message: "Could not reach the server. Check your connection and try again." });

export const isGone = (error: unknown) => error instanceof ApiError && (error.status === 404 || error.status === 410);

/** Whatever was thrown, as plain data. */
export function failureOf(error: unknown): ApiErrorBody {
  const { code = "failed", message = "Something went wrong.", fields } = (error ?? {}) as Partial<ApiErrorBody>;
  return { code, message, fields };
}
