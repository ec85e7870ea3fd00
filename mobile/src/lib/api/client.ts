import type { ApiErrorBody, Collection } from "@lab-tracker/core";
import { create, isAxiosError, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from "axios";
import { ApiError, UNREACHABLE, unreachable } from "./errors";

export type Http = AxiosInstance;

/** A write's request, and the lists that it can change on the server. */
export interface WriteRequest extends Pick<AxiosRequestConfig, "method" | "url" | "data" | "params"> {
  affects: readonly Collection[];
}

export const ORDINARY_TIMEOUT = 20_000;

const isErrorBody = (body: Partial<ApiErrorBody> | null | undefined): body is ApiErrorBody =>
  typeof body?.code === "string" && typeof body.message === "string";

// A proxy or a Wi-Fi sign-in page may answer in the server's place. Its word never accepts or refuses a write.
function toApiError(response: AxiosResponse | undefined) {
  if (!response) return unreachable();
  const { status, data, config } = response;
  if (isErrorBody(data)) return new ApiError(data, status);
  if (status === 413) return new ApiError({ code: "too_large", message: "This is too large for the server." }, status);
  if (config.responseType === "blob" && status < 502) return downloadRefused(status);
  return unreachable();
}

export const downloadRefused = (status: number) =>
  new ApiError({ code: "download_failed", message: "The server could not send this file. Try again." }, status);

export function createHttp(serverUrl: string, token?: string): Http {
  const http = create({
    baseURL: `${serverUrl}/api`,
    timeout: ORDINARY_TIMEOUT,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  http.interceptors.response.use(
    (response) => {
      if (typeof response.data === "string" && response.status !== 204) throw unreachable();
      return response;
    },
    (error: unknown) => {
      throw isAxiosError(error) ? toApiError(error.response) : error;
    },
  );
  return http;
}

/** Tells after every request whether the server was there, and whether it still knows the token. */
export function watchHttp(http: Http, on: { reach(reached: boolean): void; unauthorized(): void }) {
  http.interceptors.response.use(
    (response) => {
      on.reach(true);
      return response;
    },
    (error: unknown) => {
      if (error instanceof ApiError) {
        on.reach(error.code !== UNREACHABLE);
        if (error.status === 401) on.unauthorized();
      }
      throw error;
    },
  );
}

export const bodyOf = async <Body>(request: Promise<AxiosResponse<Body>>) => (await request).data;
