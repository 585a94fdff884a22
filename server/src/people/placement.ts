import { type Contact, methodsIn } from "../importers/contact";
import {
  areDifferentPeople,
  colleagueKeys,
  type Identity,
  identityOf,
  linkBetween,
  sharedKinds,
  sharePersonalKey,
} from "./identity";
import { cardKey, fullIdentityOf } from "./keys";
import { areCompatibleNames, namePartsOf } from "./names";
import type { DeviceCard, StoredPerson } from "./person";

/** A file's row or a phone's card, ready to be matched. */
export interface Row {
  contact: Contact;
  /** The same object as `contact`, where that came from a phone. */
  card?: DeviceCard;
  /** The start of the name. Rows stored in this order touch few pages of each index, which keeps a large import linear. */
  order: string;
  identity: Identity;
  print?: string;
  /** Everyone whom the row may be about holds one of these. */
  keys: string[];
}

const cardWithIdOf = ({ card }: Row, { facts }: StoredPerson): DeviceCard | undefined =>
  card && facts.device.find((known) => cardKey(known) === cardKey(card));

/** A contact with no name goes by their company. */
export function hasSameName(one: Contact, other: Contact): boolean {
  const [mine, theirs] = [one.fullName ?? one.company, other.fullName ?? other.company];
  return mine === theirs || areCompatibleNames(namePartsOf(one.fullName), namePartsOf(other.fullName));
}

/** Device ids are unstable, so one counts only where the card agrees too, and it yields to a surer match. */
function isEditOf(row: Row, card: DeviceCard, hasSureMatch: boolean): boolean {
  const isSameName = hasSameName(card, row.contact) && (card.fullName ?? card.company) !== undefined;
  if (hasSureMatch) return isSameName && methodsIn(card).length === 0;
  return isSameName || sharedKinds(row.identity, identityOf([card])).some((kind) => kind !== "colleague");
}

/** The people whom a row is about, best first, and any others who share only its name and company. */
export function placeOf(row: Row, holders: StoredPerson[]): { same: StoredPerson[]; namesakes: StoredPerson[] } {
  const { contact, identity, print } = row;
  const ranked = holders.toSorted((a, b) => Number(!cardWithIdOf(row, a)) - Number(!cardWithIdOf(row, b)));
  const seen = ranked.find(({ facts }) => print && facts.prints.includes(print));
  if (seen) return { same: [seen], namesakes: [] };

  const possible = ranked.filter(({ facts }) => !areDifferentPeople(identity, fullIdentityOf(facts)));
  const linkTo = ({ facts }: StoredPerson) => linkBetween(identity, fullIdentityOf(facts));
  const sure = possible.filter((person) => linkTo(person) === "sure");
  const edited = possible.find((person) => {
    const card = cardWithIdOf(row, person);
    return card && (sure.includes(person) || isEditOf(row, card, sure.length > 0));
  });
  const same = [...new Set([...(edited ? [edited] : []), ...sure])];
  // Someone who already had this name and company was kept apart from their namesakes on purpose.
  const wasKeptApart = same.some(({ facts }) =>
    colleagueKeys(contact).some((key) => fullIdentityOf(facts).keys.has(key)),
  );
  return {
    same,
    namesakes: wasKeptApart ? [] : possible.filter((one) => linkTo(one) === "company" && !same.includes(one)),
  };
}

/** A row may fit two people who don't fit each other, as "Lee" at a switchboard fits Ann Lee and Bob Lee. */
export function canMerge(row: Row, one: StoredPerson, other: StoredPerson): boolean {
  const [mine, theirs] = [fullIdentityOf(one.facts), fullIdentityOf(other.facts)];
  if (areDifferentPeople(mine, theirs)) return false;
  return (
    areCompatibleNames(mine.name, theirs.name) ||
    [mine, theirs].some((identity) => sharePersonalKey(row.identity, identity))
  );
}
