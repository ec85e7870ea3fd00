import type { Account, AccountEdit } from "@lab-tracker/core";
import { bodyOf, type Http } from "./client";

export const EXPORT_PATH = "/export";

export const getAccount = (http: Http) => bodyOf(http.get<Account>("/account"));
export const patchAccount = (http: Http, edit: AccountEdit) => http.patch("/account", edit);
export const removeAccount = (http: Http) => http.delete("/account");
