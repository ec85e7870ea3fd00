import type { ReaderErrorCode } from "../errors";
import type { tasks } from "./tasks";

export type Tasks = typeof tasks;

export interface Request<Task extends keyof Tasks = keyof Tasks> {
  task: Task;
  args: Parameters<Tasks[Task]>;
}

export type Reply =
  | { progress: [pagesRead: number, pageCount: number] }
  | { result: unknown; memoryBytes: number }
  | { error: { code: ReaderErrorCode; message: string } };

/** What a process prints as it ends itself for using too much memory. */
export const OVER_MEMORY = "over-memory";
