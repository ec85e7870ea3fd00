import { createDocumentSearch } from "@lab-tracker/core";
import { DOCUMENT_TYPE_LABELS } from "./labels";

export const searchDocuments = createDocumentSearch(({ type }) => (type ? DOCUMENT_TYPE_LABELS[type].label : ""));
