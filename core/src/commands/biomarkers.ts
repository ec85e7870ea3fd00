import { describeBiomarker, normalizeName, type PrintedTest } from "../names";
import { findBiomarker, type Biomarker, type Records } from "../records";
import type { BiomarkerCreate, BiomarkerEdit } from "../schemas";
import { edited, found, idsOf, Refusal, type Changes, type CommandContext, type WithId } from "./changes";

type BiomarkerRecords = Pick<Records, "biomarkers" | "results" | "reminders">;

const union = (...lists: string[][]) => [...new Set(lists.flat())];

export function newBiomarker(id: string, profileId: string, test: PrintedTest, createdAt: string): Biomarker {
  return { ...describeBiomarker(test), id, profileId, defaultUnit: test.unit ?? "", formerIds: [], createdAt };
}

/** The other biomarker that cannot exist beside this one. */
export function twinOf(biomarker: Biomarker, biomarkers: Biomarker[]) {
  const identity = ["profileId", "normalizedName", "specimen", "quantity"] as const;
  return biomarkers.find(
    (other) => other.id !== biomarker.id && identity.every((field) => other[field] === biomarker[field]),
  );
}

export function withAliases(biomarker: Biomarker, aliases: string[]): Biomarker {
  return { ...biomarker, aliases: union(biomarker.aliases, aliases).filter((alias) => alias !== biomarker.name) };
}

export function withFormerIds(biomarker: Biomarker, ids: string[]): Biomarker {
  return { ...biomarker, formerIds: union(biomarker.formerIds, ids) };
}

export function createBiomarker(
  { biomarkers }: Pick<Records, "biomarkers">,
  { id, profileId, name, defaultUnit = "", specimen = "blood", aliases = [] }: WithId<BiomarkerCreate>,
  { now, wasDeleted }: CommandContext,
): Changes {
  if (findBiomarker(biomarkers, id) || wasDeleted(id)) return {};
  const created = newBiomarker(id, profileId, { name, unit: defaultUnit || null, specimen }, now);
  const twin = twinOf(created, biomarkers);
  return { put: { biomarkers: [withAliases(twin ? withFormerIds(twin, [id]) : created, aliases)] } };
}

export function editBiomarker(
  { biomarkers }: Pick<Records, "biomarkers">,
  { id, aliases = [], ...edit }: WithId<BiomarkerEdit>,
): Changes {
  const before = found(findBiomarker(biomarkers, id), "biomarker");
  const after = edited(before, edit);
  if (after.name !== before.name) after.normalizedName = normalizeName(after.name);
  const twin = twinOf(after, biomarkers);
  if (twin) {
    const message = `There is already a biomarker named ${twin.name}. Merge the two instead.`;
    throw new Refusal("conflict", message, { name: message });
  }
  // Reports go on printing the old name.
  return { put: { biomarkers: [withAliases(after, [before.name, ...aliases])] } };
}

export function mergeBiomarkers(records: BiomarkerRecords, { id, intoId }: { id: string; intoId: string }): Changes {
  const source = found(findBiomarker(records.biomarkers, id), "biomarker");
  const target = found(findBiomarker(records.biomarkers, intoId), "biomarker");
  if (source.id === target.id) return {};
  if (source.profileId !== target.profileId) throw new Refusal("invalid", "Only one profile's biomarkers can merge.");

  const merged = withFormerIds(withAliases(target, [source.name, ...source.aliases]), [source.id, ...source.formerIds]);
  return {
    put: {
      biomarkers: [merged],
      results: resultsOf(records, source).map((result) => ({ ...result, biomarkerId: target.id })),
      reminders: remindersOf(records, source).map((reminder) => ({ ...reminder, linkedBiomarkerId: target.id })),
    },
    remove: { biomarkers: [source.id] },
  };
}

/** Deletes its results too. A former id is not followed: that would delete a history the user never saw under it. */
export function deleteBiomarker(records: BiomarkerRecords, { id }: { id: string }): Changes {
  const biomarker = findBiomarker(records.biomarkers, id);
  if (!biomarker) return {};
  if (biomarker.id !== id) {
    throw new Refusal("conflict", `This biomarker is now part of ${biomarker.name}. Open that one to delete it.`);
  }
  return {
    put: { reminders: remindersOf(records, biomarker).map((reminder) => ({ ...reminder, linkedBiomarkerId: null })) },
    remove: { biomarkers: [id, ...biomarker.formerIds], results: idsOf(resultsOf(records, biomarker)) },
  };
}

function resultsOf({ results }: BiomarkerRecords, { id }: Biomarker) {
  return results.filter((result) => result.biomarkerId === id);
}

function remindersOf({ reminders }: BiomarkerRecords, { id }: Biomarker) {
  return reminders.filter((reminder) => reminder.linkedBiomarkerId === id);
}
