import { Refusal, type ApiErrorBody } from "@lab-tracker/core";
import { ReaderError, type ReaderErrorCode } from "@lab-tracker/reader";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { ApiError, diskFull, hasCode } from "../errors";

const REFUSAL_STATUS = { not_found: 404, conflict: 409, invalid: 422 };

const READER_STATUS: Partial<Record<ReaderErrorCode, number>> = {
  too_large: 413,
  too_many_pages: 413,
  cancelled: 503,
};

/** The system's codes and PostgreSQL's. */
const NO_ROOM = /^(ENOSPC|EDQUOT|53100)$/;

function explain(error: FastifyError | Error): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof Refusal) {
    return new ApiError(REFUSAL_STATUS[error.code], error.code, error.message, { fields: error.fields });
  }
  if (error instanceof ReaderError) {
    const fields = error.code === "wrong_password" ? { password: error.message } : undefined;
    return new ApiError(READER_STATUS[error.code] ?? 422, error.code, error.message, { fields });
  }
  if (hasCode(error, NO_ROOM)) return diskFull();

  const status = ("statusCode" in error && error.statusCode) || 500;
  if (status === 413) return new ApiError(413, "too_large", "The request is too large.");
  if (status < 500) return new ApiError(status, "bad_request", error.message);
  return new ApiError(500, "server_error", "Something went wrong on the server. Try again.");
}

export function answerError(error: FastifyError | Error, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, fields, retryAfterSeconds } = explain(error);
  if (status >= 500) request.log.error({ err: error, route: request.routeOptions.url }, message);
  if (retryAfterSeconds) reply.header("retry-after", retryAfterSeconds);
  // A sender that is cut off in the middle of its upload never sees the answer, so the rest is read and dropped.
  if (!request.raw.complete) request.raw.unpipe().resume();
  reply.removeHeader("content-disposition");
  return reply
    .status(status)
    .type("application/json")
    .send({ code, message, fields } satisfies ApiErrorBody);
}
