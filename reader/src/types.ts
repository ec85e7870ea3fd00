import type { Box, ReadRow } from "@lab-tracker/core";

/** A run of text without spaces. Coordinates are in the page's straightened frame: y grows downward, lines are level. */
export interface Word {
  text: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
  /** Where the word stands on the upright page picture. */
  box: Box;
  bold?: boolean;
  /** OCR only: the recogniser's confidence in its least sure character, from 0 to 1. */
  confidence?: number;
  /** OCR only: what a second look at the word gave, where it differs from `text`. */
  secondRead?: string;
}

/** One page as positioned words, whether they come from a text layer or from OCR. */
export interface PageWords {
  /** Counts from 1 across all files of a report. */
  number: number;
  source: "text" | "ocr";
  /** The size of the frame that the words' coordinates are in. */
  width: number;
  height: number;
  words: Word[];
}

/** What the layout analysis finds in a report's words. */
export interface Findings {
  rows: ReadRow[];
  date: string | null;
  /** Why the user should check `date`, such as an ambiguous order of day and month. */
  dateDoubt: string | null;
  patientName: string | null;
}

export interface Reading extends Findings {
  pageCount: number;
  unreadPages: number[];
}

export interface ReportFacts {
  /** "application/pdf", or the first picture's type, by content. */
  mimeType: string;
  /** Each file's type, by content. */
  fileTypes: string[];
  pageCount: number;
  /** A PDF that cannot be opened without a password. Its `pageCount` is 0. */
  locked: boolean;
}

/** A page turned upright, as a JPEG. Rows' boxes refer to it. */
export interface PagePicture {
  jpeg: Uint8Array;
  width: number;
  height: number;
}

export interface ReadOptions {
  /** Settles the order of day and month where the report does not. */
  locale: string;
  onPage?: (pagesRead: number, pageCount: number) => void;
  signal?: AbortSignal;
}

/** A report is one PDF, or one picture per page. Every method rejects with a `ReaderError`. */
export interface ReportReader {
  /** Quick, and never waits behind a reading: checks type, size and pages without reading any text. */
  inspect(files: Uint8Array[]): Promise<ReportFacts>;
  /** A copy of a locked PDF that opens without the password. */
  unlock(pdf: Uint8Array, password: string): Promise<Uint8Array>;
  pictures(files: Uint8Array[]): Promise<PagePicture[]>;
  read(files: Uint8Array[], options: ReadOptions): Promise<Reading>;
  close(): Promise<void>;
}
