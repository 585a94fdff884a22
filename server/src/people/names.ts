const PLAIN_LETTERS: Record<string, string> = { ø: "o", æ: "ae", œ: "oe", ß: "ss", ł: "l", đ: "d", ı: "i" };
const HONORIFICS = new Set("mr mrs ms miss mx dr prof professor sir dame rev".split(" "));
const LETTERS_AFTER = new Set("phd md mba msc bsc cpa cfa pmp esq jd rn".split(" "));

/** Words in lower case, without accents or punctuation. */
export function wordsOf(text: string): string[] {
  const plain = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]/g, "")
    .replace(/[øæœßłđı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter);
  return plain.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

export const isHonorific = (text: string): boolean => HONORIFICS.has(wordsOf(text).join(""));

/** "Dr. Zoë Brandt, Ph.D." and "Brandt, Zoë" both give zoe and brandt. */
export function namePartsOf(fullName = ""): string[] {
  const inOrder = fullName.replace(/^([^\s,]+),(.+)/, "$2 $1");
  const words = wordsOf(inOrder.replace(/\([^()]*\)/g, " ").replace(/\bph\.d\b/i, "phd"));
  const parts = words.filter((word, at) => !(at === 0 ? HONORIFICS.has(word) : at > 1 && LETTERS_AFTER.has(word)));
  return parts.length > 0 ? parts : wordsOf(fullName);
}

/** An initial or a clear short form: Dan may be Daniel, but Daniel is not Daniela. */
const abbreviates = (short: string, long: string) =>
  long.startsWith(short) && (short.length === 1 || long.length - short.length > 2) && !/\d/.test(long);

/** True where one name could be a shorter way to write the other, in any order. */
export function areCompatibleNames(one: string[], other: string[]): boolean {
  const [fewer, unused] = one.length <= other.length ? [one, [...other]] : [other, [...one]];
  if (!fewer.some((part) => unused.includes(part))) return false;
  return fewer
    .toSorted((a, b) => b.length - a.length)
    .every((part) => {
      const same = unused.indexOf(part);
      const at = same >= 0 ? same : unused.findIndex((rest) => abbreviates(part, rest) || abbreviates(rest, part));
      return at >= 0 && unused.splice(at, 1).length > 0;
    });
}
