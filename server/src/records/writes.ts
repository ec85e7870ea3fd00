import { EDIT_AGE_HEADER, ENTRY_ID_HEADER, type CommandInput, type CommandName } from "@lab-tracker/core";
import { eq } from "drizzle-orm";
import type { FastifyRequest } from "fastify";
import type { OwnerScope } from "../db/owners";
import { entries } from "../db/schema";
import { ApiError } from "../errors";
import type { Services } from "../services";
import { carryOut } from "./commands";

export interface WriteScope extends OwnerScope {
  /** When the user made this write, in milliseconds on the server's clock. */
  editedAt: number;
  run<Name extends CommandName>(name: Name, input: CommandInput<Name>): Promise<void>;
}

interface Write<Answer> {
  /** The id that a create gives its record. A repeat is answered with the first one's. */
  recordId?: string;
  change(scope: WriteScope): Promise<unknown>;
  answer(scope: OwnerScope, recordId?: string): Promise<Answer>;
}

type Request = Pick<FastifyRequest, "ownerId" | "headers">;

function header({ headers }: Request, name: string, pattern: RegExp, expected: string) {
  const value = headers[name]?.toString();
  if (value === undefined || pattern.test(value)) return value;
  throw new ApiError(400, "bad_request", `The header ${name} must be ${expected}.`);
}

/** Makes a change and its entry id one transaction. A request with a known entry id is only answered. */
export function writeOnce<Answer>(services: Services, request: Request, { recordId, change, answer }: Write<Answer>) {
  const entryId = header(request, ENTRY_ID_HEADER, /^[!-~]{1,128}$/, "1 to 128 characters without spaces");
  // A phone whose clock was set back reports a negative age.
  const age = Math.max(0, Number(header(request, EDIT_AGE_HEADER, /^-?\d{1,15}(\.\d+)?$/, "milliseconds") ?? 0));

  return services.owners.write(request.ownerId, async (scope) => {
    if (entryId) {
      const [earlier] = await scope.db.select().from(entries).where(eq(entries.id, entryId));
      if (earlier) return answer(scope, earlier.recordId ?? recordId);
      await scope.db.insert(entries).values({ id: entryId, recordId });
    }
    await change({
      ...scope,
      editedAt: scope.now.getTime() - age,
      run: (name, input) => carryOut(services, scope, name, input),
    });
    return answer(scope, recordId);
  });
}
