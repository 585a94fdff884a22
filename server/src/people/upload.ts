import { v7 as timeOrderedId } from "uuid";
import { type Contact, methodsIn } from "../importers/contact";
import { instantAfter, MINUTE } from "../time";
import { isSameValue } from "./changes";
import { digestOf } from "./digest";
import { identityOf } from "./identity";
import { cardKey, printKey } from "./keys";
import { withOwnFacts } from "./lookups";
import { type DeviceCard, type Facts, NO_FACTS, type StoredPerson, TEXT_FIELDS } from "./person";
import { canMerge, hasSameName, placeOf, type Row } from "./placement";
import { ownCardsOf } from "./profile";
import { withDeviceCard, withFileRow, withoutIdOf, withPrint } from "./revisions";
import type { Roster } from "./roster";

/** The pages of one sync come within this time of each other. */
const SYNC_SPAN = 10 * MINUTE;

export type UploadContent = { fileId: string; contacts: Contact[] } | { fileId?: undefined; contacts: DeviceCard[] };

/** What the user's own cards say, to tell an update from a repeat. */
function contentOf(facts: Facts): string {
  const cards = ownCardsOf(facts);
  const texts = TEXT_FIELDS.map((field) => [...new Set(cards.flatMap((card) => card[field] ?? []))]);
  return JSON.stringify([texts, [...new Set(cards.flatMap(methodsIn))].sort()]);
}

const hasTitleOf = ({ contact: { title } }: Row, { facts }: StoredPerson) =>
  ownCardsOf(facts).some((card) => card.title && title && isSameValue("role", card.title, title));

function releaseId(card: DeviceCard, owner: StoredPerson, roster: Roster): void {
  for (const other of roster.holdersOf([cardKey(card)])) {
    if (other.id !== owner.id) roster.put({ ...other, facts: withoutIdOf(other.facts, card) });
  }
}

/** One file, or one page of a phone's contacts, being matched to the user's people. */
export class Upload {
  /** Those who have had a row of this upload. */
  private readonly outcomes = new Map<string, "added" | "updated" | "same">();
  private readonly timesSeen = new Map<string, number>();
  private readonly cardsById: Map<string, DeviceCard>;
  private readonly pagedSince: string;
  private readonly waiting = { sameTitle: [] as Row[], others: [] as Row[] };

  constructor(
    readonly userId: string,
    readonly content: UploadContent,
    private readonly now: Date,
  ) {
    this.cardsById = new Map(content.fileId === undefined ? content.contacts.map((card) => [cardKey(card), card]) : []);
    this.pagedSince = instantAfter(now, -SYNC_SPAN);
  }

  /** Call once for each contact, in order. */
  rowOf(contact: Contact | DeviceCard): Row {
    const card = "installationId" in contact ? contact : undefined;
    const methods = methodsIn(contact);
    const digest = digestOf(JSON.stringify([!card, contact.fullName, contact.title, contact.company, methods]));
    // Equal rows may be namesakes, so each has a print of its own.
    const times = this.timesSeen.get(digest) ?? 0;
    this.timesSeen.set(digest, times + 1);
    const identity = identityOf([contact]);
    const order = identity.name.join(" ").slice(0, 12);
    const isBareCard = card && !contact.company && methods.length === 0;
    const print = isBareCard ? undefined : `${order} ${digest}${times || ""}`;
    const keys = [...identity.keys, ...(print ? [printKey(print)] : []), ...(card ? [cardKey(card)] : [])];
    return { contact, card, order, identity, print, keys };
  }

  /** A row that has namesakes waits, since a later row may have a better claim to them. */
  offer(row: Row, roster: Roster): void {
    const { same, namesakes } = this.match(row, roster);
    if (namesakes.length === 0) this.apply(row, same, roster);
    else this.waiting[namesakes.some((person) => hasTitleOf(row, person)) ? "sameTitle" : "others"].push(row);
  }

  waitingRows(): Row[] {
    return [...this.waiting.sameTitle, ...this.waiting.others];
  }

  /** Joins a waiting row to its namesake, where it is clear which one. */
  settle(row: Row, roster: Roster): void {
    const { same, namesakes } = this.match(row, roster);
    const chosen = namesakes.length === 1 ? namesakes[0] : namesakes.find((person) => hasTitleOf(row, person));
    this.apply(row, chosen ? [...same, chosen] : same, roster);
  }

  report(): { added: number; updated: number } {
    const count = (wanted: string) => [...this.outcomes.values()].filter((outcome) => outcome === wanted).length;
    return { added: count("added"), updated: count("updated") };
  }

  private isOfThisSync(card: DeviceCard, row: Row): boolean {
    const isRecentPage = card.installationId === row.card?.installationId && (card.pagedAt ?? "") > this.pagedSince;
    const sent = this.cardsById.get(cardKey(card));
    return isRecentPage || (sent !== undefined && hasSameName(card, sent));
  }

  /** Within one upload, a name and a company never make one person. */
  private match(row: Row, roster: Roster): ReturnType<typeof placeOf> {
    const { same, namesakes } = placeOf(row, roster.holdersOf(row.keys));
    const isFree = ({ id, facts }: StoredPerson) =>
      !this.outcomes.has(id) && !facts.device.some((card) => this.isOfThisSync(card, row));
    return { same, namesakes: namesakes.filter(isFree) };
  }

  private apply(row: Row, [first = this.newPerson(), ...others]: StoredPerson[], roster: Roster): void {
    const wasContact = ({ id, isContact }: StoredPerson) => isContact && this.outcomes.get(id) !== "added";
    let person = first;
    let isKnown = wasContact(first);
    for (const other of others) {
      if (!canMerge(row, person, other)) continue;
      isKnown ||= wasContact(other);
      this.outcomes.delete(other.id);
      person = roster.merge(person, other, this.content.fileId);
    }
    if (row.card) releaseId(row.card, person, roster);
    const known = withPrint(person.facts, row.print);
    const { facts, changes } = row.card
      ? withDeviceCard(known, row.card, (card) => this.isOfThisSync(card, row))
      : withFileRow(known, row.contact, this.content.fileId ?? "");
    roster.put(withOwnFacts(person, facts, this.now), changes);

    const isUpdated = this.outcomes.get(person.id) === "updated" || contentOf(facts) !== contentOf(first.facts);
    this.outcomes.set(person.id, isKnown ? (isUpdated ? "updated" : "same") : "added");
  }

  private newPerson(): StoredPerson {
    const { userId } = this;
    return { id: timeOrderedId(), userId, isContact: false, facts: NO_FACTS, enrichment: "none", failures: 0 };
  }
}
