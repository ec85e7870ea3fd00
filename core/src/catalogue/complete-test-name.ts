import { lazy } from "../names/lookup-table";
import { nameTokens } from "../names/normalize-name";
import type { CatalogueTest } from "./panel";
import { CATALOGUE } from "./panels";

const searchText = (name: string) => ` ${nameTokens(name).join(" ")}`;

const searchable = lazy(() =>
  CATALOGUE.map((test) => ({ test, name: searchText(test.name), aliases: test.aliases.map(searchText) })),
);

/** Tests for a name being typed: whole names first, then beginnings of names, then beginnings of later words. */
export function completeTestName(prefix: string, limit: number): CatalogueTest[] {
  const typed = searchText(prefix);
  if (typed === " ") return [];
  return searchable()
    .map(({ test, name, aliases }) => ({
      test,
      rank: [
        name === typed || aliases.includes(typed),
        name.startsWith(typed),
        aliases.some((alias) => alias.startsWith(typed)),
        name.includes(typed),
        aliases.some((alias) => alias.includes(typed)),
      ].indexOf(true),
    }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .slice(0, limit)
    .map(({ test }) => test);
}
