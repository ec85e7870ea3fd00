import type { CodeSent, SignedIn } from "@lab-tracker/core";
import { bodyOf, type Http } from "./client";

export const postCodeRequest = (http: Http, email: string) => bodyOf(http.post<CodeSent>("/auth/code", { email }));

export const postVerification = (http: Http, email: string, code: string) =>
  bodyOf(http.post<SignedIn>("/auth/verify", { email, code }));

export const postSignOut = (http: Http, everywhere: boolean) =>
  http.post("/auth/sign-out", { everywhere }, { timeout: 4_000 });
