import { router } from "expo-router";

/** Documents that were picked together wait their turn in the route's `next`, as ids joined by commas. */
export const waitingIds = (next: string | undefined) => next?.split(",").filter(Boolean) ?? [];

export const nextParam = (next: string | undefined) => (next ? { next } : {});

export function openDetails([id, ...rest]: string[]) {
  if (id) router.replace({ pathname: "/details/[id]", params: { id, ...nextParam(rest.join(",")) } });
}

/** Leaves a finished document for the next one in turn, or else for its own screen. */
export function finishDocument(id: string, next: string | undefined) {
  if (next) openDetails(waitingIds(next));
  else router.dismissTo({ pathname: "/document/[id]", params: { id } });
}
