import { type Contact, MAX_METHODS } from "../importers/contact";
import type { ProviderProfile } from "../providers/types";
import {
  announce,
  changesBetween,
  isSameValue,
  MAX_REMEMBERED,
  movesBetween,
  positionAfter,
  type Revision,
} from "./changes";
import { cardKey } from "./keys";
import {
  type DeviceCard,
  type Facts,
  type FileCard,
  type FromDevice,
  type StoredPerson,
  TEXT_FIELDS,
  type TextField,
} from "./person";

const MAX_KEPT_METHODS = 2 * MAX_METHODS;

function union<Item>(items: Item[], keyOf: (item: Item) => string, most: number): Item[] {
  const keys = items.map(keyOf);
  return items.filter((item, at) => keys.indexOf(keyOf(item)) === at).slice(0, most);
}

const latest = (texts: string[]) => [...new Set(texts)].slice(-MAX_REMEMBERED);

function methodsOfBoth(one: Contact | undefined, other: Contact) {
  return {
    emails: union([...(one?.emails ?? []), ...other.emails], (email) => email.toLowerCase(), MAX_KEPT_METHODS),
    phones: union([...(one?.phones ?? []), ...other.phones], (phone) => phone.number ?? phone.value, MAX_KEPT_METHODS),
    urls: union([...(one?.urls ?? []), ...other.urls], String, MAX_KEPT_METHODS),
  };
}

export const withPrint = (facts: Facts, print?: string): Facts =>
  !print || facts.prints.includes(print) ? facts : { ...facts, prints: latest([...facts.prints, print]) };

/** Files add contact methods and never remove one, since each kind of export holds only some. */
export function withFileRow(facts: Facts, row: Contact, fileId: string): Revision {
  const { file: before } = facts;
  const isOpen = (field: TextField) => before?.givenBy[field] !== fileId;
  const fields = TEXT_FIELDS.filter((field) => row[field] && isOpen(field));
  const given: Partial<Contact> = Object.fromEntries(fields.map((field) => [field, row[field]]));
  const moves = movesBetween(before, given, { source: "file" });
  const file: FileCard = {
    fullName: given.fullName ?? before?.fullName,
    ...positionAfter(before, isOpen("title") ? given : { ...given, title: before?.title }),
    ...methodsOfBoth(before, row),
    givenBy: { ...before?.givenBy, ...Object.fromEntries(fields.map((field) => [field, fileId])) },
    former: latest([...(before?.former ?? []), ...moves.flatMap(({ oldValue }) => oldValue ?? [])]),
  };
  const fresh = moves.filter(({ type, newValue }) => !before?.former.some((old) => isSameValue(type, old, newValue)));
  return announce({ ...facts, file }, fresh, "file");
}

/** A card mirrors the phone's. `isSibling` tells another card of this sync from this one under an earlier id. */
export function withDeviceCard(facts: Facts, given: DeviceCard, isSibling: (card: DeviceCard) => boolean): Revision {
  const { installationId } = given;
  const same = facts.device.find((card) => cardKey(card) === cardKey(given));
  const before = same ?? facts.device.find((card) => card.installationId === installationId && !isSibling(card));
  const card = { ...given, ...positionAfter(before, given), pagedAt: (same ?? given).pagedAt };
  if (JSON.stringify(card) === JSON.stringify(same)) return { facts, changes: [] };
  const device = [card, ...facts.device.filter((other) => other !== same)].slice(0, MAX_REMEMBERED);
  return announce(
    { ...facts, device },
    movesBetween(before, given, { source: "device", installationId }),
    cardKey(card),
  );
}

function filledIn<Fields extends object>(before: Fields | undefined, after: Fields): Fields {
  const given = Object.entries(after).filter(([, value]) => (Array.isArray(value) ? value.length > 0 : value));
  return { ...after, ...before, ...Object.fromEntries(given) };
}

/** What a refresh leaves blank is kept. A profile with another `ref` starts afresh. */
export function withProviderProfile(facts: Facts, profile: ProviderProfile, checkedAt: string): Revision {
  const before = facts.provider?.ref === profile.ref ? facts.provider : undefined;
  if (!before) return { facts: { ...facts, provider: { ...profile, checkedAt } }, changes: [] };
  const [was, now] = [before.company, profile.company];
  const hasStayed = was && now && isSameValue("company", was.name, now.name);
  const provider = {
    ...filledIn<ProviderProfile>(before, profile),
    currentRole: positionAfter(
      { title: before.currentRole, company: was?.name },
      { title: profile.currentRole, company: now?.name },
    ).title,
    company: hasStayed ? filledIn(was, now) : (now ?? was),
    checkedAt,
  };
  return announce({ ...facts, provider }, changesBetween(before, profile), "provider");
}

export function withAccess(facts: Facts, installationId: string, granted: boolean): Facts {
  const mark = <Item extends FromDevice>(item: Item): Item =>
    item.installationId === installationId ? { ...item, hidden: granted ? undefined : true } : item;
  return { ...facts, device: facts.device.map(mark), employer: facts.employer && mark(facts.employer) };
}

/** The phone now uses this card's id for someone else. */
export function withoutIdOf(facts: Facts, given: DeviceCard): Facts {
  const release = (card: DeviceCard) =>
    cardKey(card) === cardKey(given) ? { ...card, deviceContactId: undefined } : card;
  return { ...facts, device: facts.device.map(release) };
}

function mergeFiles(kept: FileCard, other: FileCard, fileId?: string): FileCard {
  const former = [...other.former, ...kept.former, other.title, other.company, kept.title, kept.company];
  const merged = { ...kept, ...methodsOfBoth(kept, other), former: latest(former.flatMap((text) => text ?? [])) };
  for (const field of TEXT_FIELDS) {
    const isNewer = other.givenBy[field] === fileId && kept.givenBy[field] !== fileId;
    if (!other[field] || (kept[field] && !isNewer)) continue;
    Object.assign(merged, { [field]: other[field], givenBy: { ...merged.givenBy, [field]: other.givenBy[field] } });
  }
  return merged;
}

/** Two records turned out to be one person. What the file being imported has given either of them wins. */
export function mergeFacts(kept: Facts, { id: otherId, facts: other }: StoredPerson, fileId?: string): Facts {
  return {
    device: [...kept.device, ...other.device].slice(0, MAX_REMEMBERED),
    file: kept.file && other.file ? mergeFiles(kept.file, other.file, fileId) : (kept.file ?? other.file),
    provider: kept.provider ?? other.provider,
    employer: kept.employer ?? other.employer,
    prints: latest([...other.prints, ...kept.prints]),
    announced: [...other.announced, ...kept.announced].slice(-MAX_REMEMBERED),
    formerIds: latest([...kept.formerIds, ...other.formerIds, otherId]),
  };
}
