import { bodyOf, type Http } from "./client";
import { isGone } from "./errors";

export interface Sample {
  name: string;
  title: string;
  mimeType: string;
}

export const samplePath = (name: string) => `/samples/${encodeURIComponent(name)}`;

/** Only the demo has samples. */
export const getSamples = (http: Http) =>
  bodyOf(http.get<Sample[]>("/samples")).catch((error: unknown) => (isGone(error) ? [] : Promise.reject(error)));
