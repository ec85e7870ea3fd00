import { measurementFaults, toMeasurement } from "../measurement";
import type { Measurement, Records, Result } from "../records";
import type { ResultCreate, ResultEdit } from "../schemas";
import { rangeStatus } from "../status";
import { edited, found, Refusal, withId, type Changes, type CommandContext, type WithId } from "./changes";
import { biomarkerLink, documentLink } from "./links";

/** The measurement with its status, or a refusal that names the field under `path`. */
export function checkedMeasurement(
  input: Parameters<typeof toMeasurement>[0],
  path = "",
): Measurement & Pick<Result, "status"> {
  const measurement = toMeasurement(input);
  const [fault] = Object.entries(measurementFaults(measurement));
  if (fault) throw new Refusal("invalid", fault[1], { [path + fault[0]]: fault[1] });
  return { ...measurement, status: rangeStatus(measurement) };
}

export function createResult(
  records: Pick<Records, "documents" | "biomarkers" | "results">,
  input: WithId<ResultCreate>,
  context: CommandContext,
): Changes {
  const { id, profileId, takenOn } = input;
  if (withId(records.results, id) || context.wasDeleted(id)) return {};
  const biomarker = found(biomarkerLink(records, profileId, input.biomarkerId, context) ?? undefined, "biomarker");
  const result: Result = {
    ...checkedMeasurement(input),
    id,
    profileId,
    biomarkerId: biomarker.id,
    documentId: documentLink(records, profileId, input.documentId ?? null, context)?.id ?? null,
    takenOn,
    editedByUser: true,
    page: null,
    box: null,
    createdAt: context.now,
  };
  return { put: { results: [result] } };
}

export function editResult({ results }: Pick<Records, "results">, { id, unit, ...edit }: WithId<ResultEdit>): Changes {
  const before = found(withId(results, id), "result");
  // A new number replaces a text, and the other way round.
  const cleared = edit.value != null || edit.valueText != null ? { ...before, value: null, valueText: null } : before;
  const after = edited(cleared, { ...edit, unit: unit === null ? "" : unit });
  const changed = (Object.keys(before) as (keyof Result)[]).some((field) => after[field] !== before[field]);
  return {
    put: { results: [{ ...after, ...checkedMeasurement(after), editedByUser: before.editedByUser || changed }] },
  };
}

export function deleteResult(_records: unknown, { id }: { id: string }): Changes {
  return { remove: { results: [id] } };
}
