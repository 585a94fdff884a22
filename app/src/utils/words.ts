export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString("en-US")} ${count === 1 ? one : many}`;

/** Joins the parts that are known. */
export const joined = (parts: (string | false | undefined)[], separator = " · "): string =>
  parts.filter(Boolean).join(separator);

/** Empty for a name with no letters, such as a phone number. */
export function initialsOf(name: string): string {
  const letters = (name.split(",")[0] ?? "").split(/\s+/).flatMap((word) => /^\p{L}/u.exec(word)?.[0] ?? []);
  return joined([letters[0], letters.length > 1 && letters.at(-1)], "").toUpperCase();
}

/** The same choice for the same text, every time. */
export function stableChoice<T>(text: string, choices: readonly T[]): T | undefined {
  const sum = [...text].reduce((total, letter) => (total * 33 + (letter.codePointAt(0) ?? 0)) % 65_521, 0);
  return choices[sum % choices.length];
}

export const withoutAccents = (text: string): string =>
  text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
