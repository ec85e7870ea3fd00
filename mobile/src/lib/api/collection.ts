import type { Collection, RecordTypes } from "@lab-tracker/core";
import { bodyOf, type Http, type WriteRequest } from "./client";

export const getList = <C extends Collection>(http: Http, collection: C, profileId?: string) =>
  bodyOf(http.get<RecordTypes[C][]>(`/${collection}`, { params: { profileId } }));

/** The requests that every collection takes. Each names the other lists that it affects. */
export function requestsFor(collection: Collection) {
  const request = (method: string, path: string, data: object | undefined, others: Collection[]): WriteRequest => ({
    method,
    url: `/${collection}${path}`,
    data,
    affects: [collection, ...others],
  });
  type Input = { id: string };
  return {
    create: (input: object, ...others: Collection[]) => request("POST", "", input, others),
    edit: ({ id, ...edit }: Input, ...others: Collection[]) => request("PATCH", `/${id}`, edit, others),
    remove: ({ id }: Input, ...others: Collection[]) => request("DELETE", `/${id}`, undefined, others),
    act: (action: string, { id, ...data }: Input, ...others: Collection[]) =>
      request("POST", `/${id}/${action}`, data, others),
  };
}
