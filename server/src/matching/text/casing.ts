import { employerNames } from "../knowledge/employers";
import { placeNames, placeOfDemonym } from "../knowledge/places";
import { isEnglishWord } from "./english";
import { tokenize } from "./words";

/** A chip as it stands inside a sentence: only names and acronyms keep their capital. */
export function midSentence(label: string): string {
  const first = tokenize(label).slice(0, 1);
  const isName =
    placeOfDemonym(first) !== undefined ||
    (!isEnglishWord(first[0]?.key ?? "") && placeNames.exact(first).length + employerNames.exact(first).length > 0);
  return isName || /^\S*.\p{Lu}|^.[-\d\s]/u.test(label) ? label : label.charAt(0).toLowerCase() + label.slice(1);
}
