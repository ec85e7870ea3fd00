import type { Collection, Records, RecordTypes } from "@lab-tracker/core";
import { shareById } from "./sharing";

export type ProfileCollection = Exclude<Collection, "profiles">;

export const PROFILE_COLLECTIONS = ["documents", "biomarkers", "results", "reminders"] as const;

type Item = { id: string; profileId?: string };

/** Cuts the account's records into the lists that screens show. A list changes identity only when its content does. */
export class Views {
  private readonly known = new Map<string, { source: Item[]; list: Item[] }>();

  list<C extends Collection>(records: Records, collection: C, profileId?: string): RecordTypes[C][] {
    const key = `${collection}/${profileId}`;
    const source: Item[] = records[collection];
    let view = this.known.get(key);
    if (view?.source !== source) {
      const own = profileId === undefined ? source : source.filter((record) => record.profileId === profileId);
      view = { source, list: shareById(view?.list, own) };
      this.known.set(key, view);
    }
    return view.list as RecordTypes[C][];
  }
}
