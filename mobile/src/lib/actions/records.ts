import type { CommandInput, CommandName } from "@lab-tracker/core";
import { currentSync, session } from "@/lib/session/store";
import type { Command } from "@/lib/sync/entry";
import { submitCommand } from "@/lib/sync/submit";

type Input<Name extends CommandName> = Name extends "createProfile"
  ? Omit<CommandInput<Name>, "ownerId">
  : CommandInput<Name>;

/** The one way to write, online and offline. See `submitCommand`. */
export async function submit<Name extends CommandName>(name: Name, input: Input<Name>) {
  const owner = name === "createProfile" && { ownerId: session.getState().account?.user.id };
  // Done offline, it is still done now.
  const moment = name === "completeReminder" && { completedAt: new Date().toISOString() };
  await submitCommand(currentSync(), { name, input: { ...owner, ...moment, ...input } } as Command);
}

export const switchProfile = (id: string) => currentSync().switchProfile(id);

/** Sends what waits and fetches everything again. */
export const syncNow = () => currentSync().refresh();
