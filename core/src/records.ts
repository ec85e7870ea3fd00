import type { LineBox, ReadRow, Specimen } from "./reading";
import type { QuantityKind } from "./units";

// Calendar dates are "YYYY-MM-DD" strings and moments are ISO 8601 strings in UTC, from end to end.

export const PROFILE_KINDS = ["self", "family", "child", "pet"] as const;
export const SEXES = ["female", "male", "other", "unknown"] as const;
export const DOCUMENT_TYPES = ["lab", "visit", "report", "prescription", "referral", "hospital", "other"] as const;
export const EXTRACTION_STATUSES = ["none", "queued", "processing", "review", "done", "failed"] as const;
export const RESULT_STATUSES = ["low", "normal", "high", "unknown"] as const;
export const REMINDER_CATEGORIES = ["blood_test", "exam", "appointment", "medication", "follow_up", "other"] as const;
export const REPEATS = ["none", "weekly", "monthly", "months_n"] as const;
export const PLANS = ["free", "premium"] as const;

export type ProfileKind = (typeof PROFILE_KINDS)[number];
export type Sex = (typeof SEXES)[number];
export type DocumentType = (typeof DOCUMENT_TYPES)[number];
export type ExtractionStatus = (typeof EXTRACTION_STATUSES)[number];
export type ResultStatus = (typeof RESULT_STATUSES)[number];
export type ReminderCategory = (typeof REMINDER_CATEGORIES)[number];
export type Repeat = (typeof REPEATS)[number];
export type Plan = (typeof PLANS)[number];

export interface User {
  id: string;
  email: string;
  createdAt: string;
  disclaimerAcceptedAt: string | null;
}

export interface Subscription {
  userId: string;
  plan: Plan;
  extractionsThisMonth: number;
  periodStart: string;
  /** Null on a plan without a limit. */
  extractionsLeft: number | null;
  resetsOn: string;
}

export interface Account extends User {
  subscription: Subscription;
}

export interface Profile {
  id: string;
  ownerId: string;
  name: string;
  kind: ProfileKind;
  birthDate: string | null;
  sex: Sex | null;
  species: string | null;
  createdAt: string;
}

/** An upright picture of one page. Its key is fetched as a file's is. */
export interface DocumentPage {
  key: string;
  width: number;
  height: number;
}

export interface HealthDocument {
  id: string;
  profileId: string;
  /** A document without a type or a date is a draft that still needs details. */
  type: DocumentType | null;
  title: string;
  eventDate: string | null;
  uploadedAt: string;
  note: string | null;
  fileKeys: string[];
  mimeType: string | null;
  pageCount: number;
  sizeBytes: number;
  /** Empty until the server has made the pictures, shortly after the upload. */
  pages: DocumentPage[];
  /** Equal for documents whose files hold the same bytes. */
  contentHash: string | null;
  /** A PDF that waits for its password. */
  locked: boolean;
  extractionStatus: ExtractionStatus;
  extractionError: string | null;
  pagesRead: number;
  unreadPages: number[];
  /** The date and patient that the report itself names. */
  reportDate: string | null;
  reportDateDoubt: string | null;
  patientName: string | null;
  /** When results were first saved from it. */
  savedAt: string | null;
}

export interface ExtractedRow extends ReadRow {
  id: string;
  documentId: string;
  matchedBiomarkerId: string | null;
  include: boolean;
}

export interface DocumentWithRows extends HealthDocument {
  rows: ExtractedRow[];
}

export interface Biomarker {
  id: string;
  profileId: string;
  name: string;
  normalizedName: string;
  aliases: string[];
  specimen: Specimen;
  quantity: QuantityKind;
  /** Empty for a test without a unit. */
  defaultUnit: string;
  loincCode: string | null;
  /** Ids that lead here: those of merged biomarkers, and of the same one made on another device. */
  formerIds: string[];
  createdAt: string;
}

/** A number or a text, never both, with the unit and range that were printed beside it. */
export interface Measurement {
  value: number | null;
  valueText: string | null;
  unit: string;
  refLow: number | null;
  refHigh: number | null;
}

export interface Result extends Measurement {
  id: string;
  profileId: string;
  biomarkerId: string;
  documentId: string | null;
  takenOn: string;
  status: ResultStatus;
  editedByUser: boolean;
  /** Where its line stands in the document. */
  page: number | null;
  box: LineBox | null;
  createdAt: string;
}

export interface Reminder {
  id: string;
  profileId: string;
  title: string;
  category: ReminderCategory;
  dueAt: string;
  repeat: Repeat;
  repeatMonths: number | null;
  linkedDocumentId: string | null;
  linkedBiomarkerId: string | null;
  completedAt: string | null;
  seriesId: string;
  /** Counts from 0 within the series. */
  occurrence: number;
  /** The due time that the user last chose. Later occurrences keep its day of month and clock time in `timeZone`. */
  anchorAt: string;
  timeZone: string;
  createdAt: string;
}

export interface RecordTypes {
  profiles: Profile;
  documents: HealthDocument;
  biomarkers: Biomarker;
  results: Result;
  reminders: Reminder;
}

export type Collection = keyof RecordTypes;
export type Records = { [C in Collection]: RecordTypes[C][] };

export const COLLECTIONS = ["profiles", "documents", "biomarkers", "results", "reminders"] as const;

export function needsDetails(document: Pick<HealthDocument, "type" | "eventDate">) {
  return document.type === null || document.eventDate === null;
}

export function findBiomarker<B extends Pick<Biomarker, "id" | "formerIds">>(biomarkers: B[], id: string) {
  return biomarkers.find((biomarker) => biomarker.id === id || biomarker.formerIds.includes(id));
}
