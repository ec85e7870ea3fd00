import { roleAt } from "../layout/columns";
import { endsInColon, isFlag, isNumeric, isTextResult, isUnit } from "../layout/kinds";
import { has, type Token } from "../layout/model";

/** Whether a token that could be a flag is one, and not a range's label, an expected result or an empty cell's dash. */
function flagsValue(token: Token, value: Token): boolean {
  if (endsInColon(token)) return false;
  if (token.cell === value.cell) return true;
  const role = roleAt(token);
  if (role === "range" || role === "previous") return false;
  if (token.text.startsWith("-")) return role === "flag" || token.bracketed;
  if (isTextResult(token) && !isNumeric(value)) return false;
  return token.cell.tokens.every((other) => isFlag(other) || isUnit(other));
}

export function flagFor(value: Token, tokens: Token[]): Token | undefined {
  const flags = tokens.filter((token) => token !== value && isFlag(token) && flagsValue(token, value));
  return flags.find(({ cell }) => cell === value.cell) ?? flags[0];
}

export function directionOf(flag: Token): "high" | "low" | undefined {
  if (has(flag, "highFlag") || /^[+↑▲⬆]/.test(flag.text)) return "high";
  return has(flag, "lowFlag") || /^[-↓▼⬇]/.test(flag.text) ? "low" : undefined;
}
