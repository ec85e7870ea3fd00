import { biomarkerIdForRow, resultIdForRow } from "../ids";
import { createMatcher, normalizeName } from "../names";
import { findBiomarker, type Biomarker, type Records, type Result } from "../records";
import type { Save, SavedRow } from "../schemas";
import { newBiomarker, twinOf, withAliases, withFormerIds } from "./biomarkers";
import { idsOf, type Changes, type CommandContext } from "./changes";
import { biomarkerLink, documentLink } from "./links";
import { checkedMeasurement } from "./results";

/** Finds or makes each row's biomarker, and keeps what that taught about their names. */
class Filing {
  readonly written = new Map<string, Biomarker>();
  private match;

  constructor(
    private biomarkers: Biomarker[],
    private readonly profileId: string,
    private readonly context: CommandContext,
  ) {
    this.match = createMatcher(biomarkers);
  }

  biomarkerIdFor(row: SavedRow): string {
    const test = { name: row.name, unit: row.unit || null, specimen: row.specimen ?? "blood" };
    const matched = this.match(test);
    const chosen = row.biomarkerId ? findBiomarker(this.biomarkers, row.biomarkerId) : undefined;
    if (chosen) {
      if (chosen.id !== matched?.id) this.rememberCorrection(row.name, chosen, matched);
      return chosen.id;
    }

    const freshId = row.biomarkerId && !this.context.wasDeleted(row.biomarkerId) ? row.biomarkerId : undefined;
    const created = newBiomarker(freshId ?? biomarkerIdForRow(row.id), this.profileId, test, this.context.now);
    const existing = (row.asNew ? undefined : matched) ?? twinOf(created, this.biomarkers);
    if (!existing) this.write(created);
    else if (freshId) this.write(withFormerIds(existing, [freshId]));
    return (existing ?? created).id;
  }

  private rememberCorrection(name: string, chosen: Biomarker, mistaken: Biomarker | undefined) {
    this.write(withAliases(chosen, [name]));
    if (!mistaken) return;
    const aliases = mistaken.aliases.filter((alias) => normalizeName(alias) !== normalizeName(name));
    this.write({ ...mistaken, aliases });
  }

  private write(biomarker: Biomarker) {
    this.written.set(biomarker.id, biomarker);
    this.biomarkers = [...this.biomarkers.filter(({ id }) => id !== biomarker.id), biomarker];
    this.match = createMatcher(this.biomarkers);
  }
}

/** Turns checked rows into results, all or none. A row that was saved before is passed over. */
export function saveResults(
  records: Pick<Records, "documents" | "biomarkers" | "results">,
  { profileId, documentId = null, eventDate, rows }: Save,
  context: CommandContext,
): Changes {
  const document = documentLink(records, profileId, documentId, context);
  for (const { biomarkerId } of rows) {
    // An unknown id is a fresh one, but another profile's must not be taken for one.
    if (biomarkerId && findBiomarker(records.biomarkers, biomarkerId)) {
      biomarkerLink(records, profileId, biomarkerId, context);
    }
  }
  const ownBiomarkers = records.biomarkers.filter((biomarker) => biomarker.profileId === profileId);
  const filing = new Filing(ownBiomarkers, profileId, context);
  const savedIds = new Set(idsOf(records.results));

  const results = rows.flatMap((row, index): Result[] => {
    const id = resultIdForRow(row.id);
    if (savedIds.has(id) || context.wasDeleted(id)) return [];
    savedIds.add(id);
    return [
      {
        ...checkedMeasurement(row, `rows[${index}].`),
        id,
        profileId,
        biomarkerId: filing.biomarkerIdFor(row),
        documentId: document?.id ?? null,
        takenOn: row.takenOn,
        editedByUser: row.editedByUser ?? true,
        page: (document && row.page) ?? null,
        box: (document && row.box) ?? null,
        createdAt: context.now,
      },
    ];
  });

  const documents: Records["documents"] = [];
  if (document && results.length > 0) {
    const isBeingRead = document.extractionStatus === "queued" || document.extractionStatus === "processing";
    documents.push({
      ...document,
      eventDate: eventDate ?? document.eventDate,
      extractionStatus: isBeingRead ? document.extractionStatus : "done",
      savedAt: document.savedAt ?? context.now,
    });
  }
  return { put: { documents, biomarkers: [...filing.written.values()], results } };
}
