// Letters that Unicode does not decompose into a base and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: "ss",
  ł: "l",
  ı: "i",
  ø: "o",
  đ: "d",
  ð: "d",
  þ: "th",
  æ: "ae",
  œ: "oe",
  ς: "σ",
};

/** Lower case without accents, in any script, for comparing and searching. */
export function foldText(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|\u00ad|[\u200b-\u200d]|\ufeff/g, "")
    .replace(/[ßłıøđðþæœς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .normalize("NFC");
}
