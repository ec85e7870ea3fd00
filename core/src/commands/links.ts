import { findBiomarker, type Records } from "../records";
import { found, withId, type CommandContext } from "./changes";

// A link never crosses profiles. One to a record that was deleted meanwhile is dropped, so that the write is kept.

export function documentLink(
  { documents }: Pick<Records, "documents">,
  profileId: string,
  id: string | null,
  { wasDeleted }: CommandContext,
) {
  if (id === null || wasDeleted(id)) return null;
  const document = withId(documents, id);
  return found(document?.profileId === profileId ? document : undefined, "document");
}

export function biomarkerLink(
  { biomarkers }: Pick<Records, "biomarkers">,
  profileId: string,
  id: string | null,
  { wasDeleted }: CommandContext,
) {
  if (id === null) return null;
  const biomarker = findBiomarker(biomarkers, id);
  if (!biomarker && wasDeleted(id)) return null;
  return found(biomarker?.profileId === profileId ? biomarker : undefined, "biomarker");
}
