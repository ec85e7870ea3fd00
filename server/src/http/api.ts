import { idField } from "@lab-tracker/core";
import type { FastifyBaseLogger, FastifyInstance, FastifyTypeProvider, RawServerDefault } from "fastify";
import type { IncomingMessage, ServerResponse } from "node:http";
import { object, type InferType, type ISchema } from "yup";

interface YupTypes extends FastifyTypeProvider {
  validator: this["schema"] extends ISchema<unknown> ? InferType<this["schema"]> : unknown;
}

/** Fastify, with each route's input typed by its yup schemas. */
export type Api = FastifyInstance<RawServerDefault, IncomingMessage, ServerResponse, FastifyBaseLogger, YupTypes>;

declare module "fastify" {
  interface FastifyRequest {
    /** The signed-in account. Empty on a public route. */
    ownerId: string;
  }
  interface FastifyContextConfig {
    /** Every route under /api needs a session unless it says this. */
    public?: boolean;
  }
  interface FastifySchema {
    summary?: string;
    /** For the API's description: the name of the answer's shape, and its status if that is not 200. */
    answer?: string;
    status?: number;
  }
}

export const idParams = object({ id: idField().required() });
