import type { User } from "./records";

/** Names a write, so that sending it again changes nothing. */
export const ENTRY_ID_HEADER = "idempotency-key";
/** How many milliseconds ago the user made the write. An age needs no agreement between clocks. */
export const EDIT_AGE_HEADER = "x-edit-age";

export interface ApiErrorBody {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

export interface CodeSent {
  /** Where the user finds the code. */
  delivery: "mail" | "terminal" | "demo";
}

export interface SignedIn {
  token: string;
  firstVisit: boolean;
  user: User;
  /** Tells one server's data from another's, whatever their addresses. */
  instanceId: string;
}
