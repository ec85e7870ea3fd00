import swagger, { type SwaggerTransform } from "@fastify/swagger";
import { convertSchema } from "@sodaru/yup-to-json-schema";
import Fastify from "fastify";
import type { AnySchema } from "yup";
import type { Services } from "../services";
import { ANSWER_SHAPES, named } from "./answer-shapes";
import { apiRoutes } from "./routes";

const BYTES = { type: "string", format: "binary" };
const UPLOAD = { type: "object", required: ["files"], properties: { files: { type: "array", items: BYTES } } };

function answerOf(name?: string) {
  if (!name) return { description: "Done", type: "null" };
  const content = name === "bytes" ? { "*/*": { schema: BYTES } } : { "application/json": { schema: named(name) } };
  return { description: "Success", content };
}

// The converter gives every object the default that yup would build for it, which says nothing to a client.
const toJsonSchema = (schema: unknown) =>
  JSON.parse(
    JSON.stringify(convertSchema(schema as AnySchema), (key, value) => (key === "default" ? undefined : value)),
  );

const describeRoute: SwaggerTransform = ({ schema: { summary, answer, status = 200, ...inputs }, url, route }) => ({
  url,
  schema: {
    summary,
    tags: [url.split("/")[2]!],
    ...(route.config?.public && { security: [] }),
    ...Object.fromEntries(Object.entries(inputs).map(([part, schema]) => [part, toJsonSchema(schema)])),
    ...(url.endsWith("/files") && { consumes: ["multipart/form-data"], body: UPLOAD }),
    response: { [status]: answerOf(answer), default: { ...answerOf("Error"), description: "A refusal or a fault" } },
  },
});

/** The OpenAPI description of the routes as they are declared. No handler runs, so no service is needed. */
export async function describeApi() {
  const app = Fastify();
  app.setValidatorCompiler(() => () => true).setSerializerCompiler(() => JSON.stringify);
  await app.register(swagger, {
    transform: describeRoute,
    openapi: {
      openapi: "3.1.0",
      info: { title: "Lab Results Tracker", version: "1", description: "api.md explains errors, repeats and edits." },
      security: [{ session: [] }],
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
  });
  await app.register((api) => apiRoutes(api, {} as Services), { prefix: "/api" }).ready();
  const description = app.swagger() as { components: object };
  return { ...description, components: { ...description.components, schemas: ANSWER_SHAPES } };
}
