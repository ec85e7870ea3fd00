import { storage } from "./storage";

const keyOf = (scope: string) => `token/${scope}`;

export const readToken = async (scope: string) => (await storage.read(keyOf(scope)))[0]?.[1] ?? null;
export const writeToken = (scope: string, token: string) => storage.write([[keyOf(scope), token]]);
export const removeToken = (scope: string) => storage.write([[keyOf(scope), null]]);
