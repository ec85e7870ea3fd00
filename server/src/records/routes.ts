import { randomUUID } from "node:crypto";
import { idField, type Collection, type RecordTypes } from "@lab-tracker/core";
import { object, type AnyObjectSchema, type InferType } from "yup";
import type { OwnerScope } from "../db/owners";
import { notFound } from "../errors";
import { idParams, type Api } from "../http/api";
import type { Services } from "../services";
import { findRecord, listRecords, liveRecord, wasDeleted } from "./queries";
import { nounOf } from "./tables";
import { writeOnce, type WriteScope } from "./writes";

const listQuery = object({ profileId: idField() });

/** Adds a collection's reading routes, and returns the means to add its writes. */
export function recordRoutes<C extends Collection>(
  api: Api,
  services: Services,
  collection: C,
  /** What a single record is answered with, where that is more than a list shows. */
  inFull?: (scope: OwnerScope, record: RecordTypes[C]) => Promise<RecordTypes[C]>,
) {
  const { owners } = services;
  const noun = nounOf(collection);
  const shape = noun.replace(/^./, (letter) => letter.toUpperCase());
  const [listUrl, recordUrl] = [`/${collection}`, `/${collection}/:id`];
  const ofOne = { params: idParams, answer: inFull ? `${shape}WithRows` : shape };
  const shown = (scope: OwnerScope, record: RecordTypes[C]) => inFull?.(scope, record) ?? record;
  const current = async (scope: OwnerScope, id: string) => shown(scope, await liveRecord(scope, collection, id));

  api.get(
    listUrl,
    { schema: { summary: `List ${collection}, oldest first`, querystring: listQuery, answer: `${shape}[]` } },
    ({ ownerId, query }) => owners.read(ownerId, (scope) => listRecords(scope, collection, query.profileId)),
  );

  api.get(recordUrl, { schema: { ...ofOne, summary: `Get a ${noun}` } }, ({ ownerId, params }) =>
    owners.read(ownerId, async (scope) => {
      const record = await findRecord(scope, collection, params.id);
      if (!record) throw notFound(noun);
      return shown(scope, record);
    }),
  );

  type Change<Body extends AnyObjectSchema> = (
    scope: WriteScope,
    record: RecordTypes[C],
    body: InferType<Body>,
  ) => Promise<unknown>;

  function changeRoute<Body extends AnyObjectSchema>(
    method: string,
    url: string,
    summary: string,
    body: Body,
    change: Change<Body>,
  ) {
    api.route({
      method,
      url,
      schema: { ...ofOne, summary, body: body as AnyObjectSchema },
      handler: (request) =>
        writeOnce(services, request, {
          change: async (scope) => change(scope, await liveRecord(scope, collection, request.params.id), request.body),
          answer: (scope) => current(scope, request.params.id),
        }),
    });
  }

  return {
    create<Body extends AnyObjectSchema>(
      body: Body,
      create: (scope: WriteScope, input: InferType<Body> & { id: string }) => Promise<unknown>,
    ) {
      const schema = { summary: `Create a ${noun}`, body: body as AnyObjectSchema, answer: ofOne.answer, status: 201 };
      api.post(listUrl, { schema }, async (request, reply) => {
        const input = { id: randomUUID(), ...(request.body as InferType<Body>) };
        const record = await writeOnce(services, request, {
          recordId: input.id,
          async change(scope) {
            if (input.profileId) await liveRecord(scope, "profiles", input.profileId);
            await create(scope, input);
          },
          answer: (scope, id = input.id) => current(scope, id),
        });
        return reply.status(201).send(record);
      });
    },

    edit<Body extends AnyObjectSchema>(body: Body, change: Change<Body>) {
      changeRoute("PATCH", recordUrl, `Edit a ${noun}. For each field the later edit wins`, body, change);
    },

    action<Body extends AnyObjectSchema>(name: string, summary: string, body: Body, change: Change<Body>) {
      changeRoute("POST", `${recordUrl}/${name}`, summary, body, change);
    },

    remove<Query extends AnyObjectSchema>(
      remove: (scope: WriteScope, id: string, query: InferType<Query>) => Promise<unknown>,
      query?: Query,
    ) {
      const schema = {
        summary: `Delete a ${noun}`,
        params: idParams,
        ...(query && { querystring: query }),
        status: 204,
      };
      api.delete(recordUrl, { schema }, async (request, reply) => {
        const { id } = request.params;
        await writeOnce(services, request, {
          async change(scope) {
            if (await findRecord(scope, collection, id)) await remove(scope, id, request.query as InferType<Query>);
            else if (!(await wasDeleted(scope, id))) throw notFound(noun);
          },
          answer: async () => {},
        });
        return reply.status(204).send();
      });
    },
  };
}
