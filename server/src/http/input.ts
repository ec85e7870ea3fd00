import { parse } from "node:querystring";
import type { FastifySchemaCompiler } from "fastify";
import { ValidationError, type AnyObjectSchema } from "yup";
import { ApiError, notFound } from "../errors";

// yup looks a key up among a schema's fields, and throws when it finds an inherited one such as "constructor".
const isOwnName = (key: string) => !(key in Object.prototype);

export const parseQuery = (text: string) =>
  Object.fromEntries(Object.entries(parse(text)).filter(([key]) => isOwnName(key)));

export async function parseJson(_request: unknown, text: string) {
  try {
    return text === "" ? {} : JSON.parse(text, (key, value) => (isOwnName(key) ? value : undefined));
  } catch {
    throw new ApiError(400, "bad_request", "The body is not valid JSON.");
  }
}

function invalid(error: unknown) {
  // yup's own transforms throw when, say, a list stands where a text should.
  if (!ValidationError.isError(error)) return new ApiError(422, "invalid", "A field has the wrong type.");
  const faults = error.inner.filter(({ path }) => path);
  const fields = Object.fromEntries(faults.toReversed().map(({ path, message }) => [path, message]));
  return new ApiError(422, "invalid", faults[0]?.message ?? "The body must be a JSON object.", { fields });
}

export const validateWithYup: FastifySchemaCompiler<AnyObjectSchema> =
  ({ schema, httpPart }) =>
  (input) => {
    try {
      return { value: schema.validateSync(input ?? {}, { abortEarly: false, stripUnknown: true }) };
    } catch (error) {
      return { error: httpPart === "params" ? notFound("record") : invalid(error) };
    }
  };
