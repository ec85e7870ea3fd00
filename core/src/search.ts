import { foldText } from "./names";
import type { Biomarker, HealthDocument, Reminder } from "./records";

interface Searchable {
  title: string;
  /** Matched anywhere, as the title is. */
  details?: (string | null)[];
  /** Matched at the start of a word only, since there are many and the user does not see them. */
  aliases?: string[];
}

const wordsOf = (text: string) => foldText(text).match(/[\p{L}\p{M}\p{N}%#]+/gu) ?? [];
const plain = (text: string) => wordsOf(text).join(" ");

function fold({ title, details = [], aliases = [] }: Searchable) {
  const name = plain(title);
  return { name, text: `${name} ${plain(details.join(" "))}`, aliases: `| ${aliases.map(plain).join(" | ")} |` };
}

/**
 * Makes a search for the items that hold every word of a query, whatever their case, accents or punctuation.
 * Whole names come first, then names that start with the query; otherwise the order stays.
 */
function searchOver<Item extends object>(describe: (item: Item) => Searchable) {
  const folded = new WeakMap<Item, ReturnType<typeof fold>>();

  return (items: Item[], query: string): Item[] => {
    const words = wordsOf(query);
    if (words.length === 0) return [];
    const phrase = words.join(" ");
    const [whole, starting, others]: [Item[], Item[], Item[]] = [[], [], []];
    for (const item of items) {
      const entry = folded.get(item) ?? fold(describe(item));
      folded.set(item, entry);
      const { name, text, aliases } = entry;
      if (!words.every((word) => text.includes(word) || aliases.includes(` ${word}`))) continue;
      if (name === phrase || aliases.includes(`| ${phrase} |`)) whole.push(item);
      else (name.startsWith(phrase) ? starting : others).push(item);
    }
    return [...whole, ...starting, ...others];
  };
}

export const searchBiomarkers = searchOver<Biomarker>(({ name, aliases }) => ({ title: name, aliases }));
export const searchReminders = searchOver<Reminder>(({ title }) => ({ title }));

/** `typeLabel` gives a document's type in the words that the user sees. */
export function createDocumentSearch(typeLabel: (document: HealthDocument) => string) {
  return searchOver<HealthDocument>((document) => ({
    title: document.title,
    details: [document.note, typeLabel(document)],
  }));
}
