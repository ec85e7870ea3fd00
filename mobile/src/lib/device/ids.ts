import { getRandomValues } from "expo-crypto";
import { v4 } from "uuid";

/** Hermes has no `crypto`, and a browser has no `randomUUID` on plain HTTP, so the random bytes are passed in. */
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
