// No library, because of version 2.1, which Android exports. ical.js 2.2 throws on its bare parameters (`TEL;CELL:`)
// and its soft line breaks, and leaves quoted-printable text undecoded.
import { pacer } from "../pacing";
import type { Entry, FormatReader } from "./contact";
import { decodeText } from "./text";

const MAX_CARD_LENGTH = 5_000_000;
const MAX_LINES = 1000;
const MAX_LINE_LENGTH = 4000;
const PROPERTY = /^(?:[\w-]+\.)?([\w-]+)((?:;(?:"[^"]*"|[^:"])*)?):(.*)/s;

interface Property {
  name: string;
  parameters: string;
  value: string;
}

function propertiesIn(card: string): Property[] {
  const unfolded = card
    .replace(/\r?\r\n|\r/g, "\n")
    .replace(/^[^:\n]{0,200}QUOTED-PRINTABLE(?:.*=[ \t]*\n){1,1000}/gim, (lines) => lines.replace(/=[ \t]*\n/g, ""))
    .replace(/\n[ \t]/g, "");
  return unfolded.split("\n", MAX_LINES).map((line) => {
    const [, name = "", parameters = "", value = ""] = PROPERTY.exec(line.slice(0, MAX_LINE_LENGTH)) ?? [];
    return { name: name.toUpperCase(), parameters, value };
  });
}

/** Version 2.1, which Android still writes, spells what is not ASCII as quoted-printable. */
function decode({ parameters, value }: Property): string {
  if (!/QUOTED-PRINTABLE/i.test(parameters)) return value;
  const bytes = value.replace(/=([\da-f]{2})/gi, (_, hex: string) => String.fromCharCode(Number.parseInt(hex, 16)));
  return decodeText(Buffer.from(bytes, "latin1"), /CHARSET="?([\w-]+)/i.exec(parameters)?.[1]);
}

const unescaped = (text: string) => text.replace(/\\(.)/g, (_, next: string) => (/n/i.test(next) ? " " : next));
const partsOf = (text = "") => text.split(/(?<!\\);/).map(unescaped);

function readCard(card: string): Omit<Entry, "row"> {
  if (card.length > MAX_CARD_LENGTH) return { reason: "The card is over 5 MB" };
  if (!/^\s?END:VCARD/im.test(card)) return { reason: "The card is cut off" };
  const properties = propertiesIn(card).filter(({ parameters }) => !/\bFAX\b/i.test(parameters));
  const raw = (name: string) => properties.filter((one) => one.name === name && one.value.trim()).map(decode);
  const texts = (...names: string[]) => names.flatMap(raw).map(unescaped);
  if (texts("KIND", "X-ADDRESSBOOKSERVER-KIND").some((kind) => /group/i.test(kind))) return { reason: "Is a group" };
  const [family, given, middle] = partsOf(raw("N")[0]);
  return {
    contact: {
      fullName: texts("FN")[0] ?? [given, middle, family].join(" "),
      title: texts("TITLE", "ROLE")[0],
      company: partsOf(raw("ORG")[0])[0],
      emails: texts("EMAIL"),
      phones: texts("TEL"),
      urls: texts("URL", "X-SOCIALPROFILE", "SOCIALPROFILE"),
    },
  };
}

export const isVcard = (text: string): boolean => /^\s*BEGIN:VCARD/i.test(text.slice(0, 1000));

/** Reads versions 2.1, 3.0 and 4.0. A card's row is its place in the file. */
export const readVcards: FormatReader = async (text, take) => {
  const pause = pacer();
  const opening = /BEGIN:VCARD/gi;
  let start = opening.exec(text)?.index;
  for (let row = 1; start !== undefined; row++) {
    const next = opening.exec(text)?.index;
    take({ row, ...readCard(text.slice(start, next)) });
    start = next;
    await pause();
  }
};
