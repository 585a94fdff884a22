import { fitScoreOf } from "@networking/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { fillPlaces, queueForPlaces } from "./selection";

const person = (id: string, fit: number, ask = 0) => ({
  candidate: { id },
  scores: { role: fit / 100, experience: fit / 100, company: fit / 100 },
  ask,
});
const people = (prefix: string, count: number, fit: number, ask = 0) =>
  Array.from({ length: count }, (_, n) => person(`${prefix}${n}`, fit, ask));
const ids = (matches) => matches.map((match) => match.candidate.id);
const NOBODY_SHOWN = new Map();

test("strong fits come first; within a group the unshown, best first, then those shown longest ago", () => {
  const matches = [
    person("yesterday", 99),
    person("last week", 61),
    person("fresh", 60),
    person("fresh and best", 80),
    person("weak, shown", 59),
    person("weak, fresh", 41),
  ];
  const lastShown = new Map([
    ["yesterday", "2027-03-08"],
    ["last week", "2027-03-02"],
    ["weak, shown", "2027-03-01"],
  ]);
  const order = ["fresh and best", "fresh", "last week", "yesterday", "weak, fresh", "weak, shown"];
  expect(ids(queueForPlaces(matches, lastShown))).toEqual(order);
});

test("equal fits keep the scorer's order", () => {
  const matches = [person("z", 70, 1), person("y", 70, 1), person("a", 70)];
  expect(ids(fillPlaces(matches, [], NOBODY_SHOWN).contacts)).toEqual(["z", "y", "a"]);
});

test("two asks share the places, and one that runs out leaves its places to the other", () => {
  const count = (designers: number) => {
    const { contacts } = fillPlaces([...people("i", 20, 90), ...people("d", designers, 65, 1)], [], NOBODY_SHOWN);
    return [0, 1].map((ask) => contacts.filter((match) => match.ask === ask).length);
  };
  expect(count(20)).toEqual([5, 5]);
  expect(count(2)).toEqual([8, 2]);
});

test.each([
  { strong: 5, weak: 0, newFit: 95, cards: [5, 0] },
  { strong: 4, weak: 0, newFit: 45, cards: [4, 6] },
  { strong: 4, weak: 20, newFit: 95, cards: [5, 5] },
  { strong: 0, weak: 20, newFit: 95, cards: [5, 5] },
  { strong: 0, weak: 7, newFit: 95, cards: [5, 5] },
  { strong: 0, weak: 1, newFit: 95, cards: [1, 9] },
  { strong: 0, weak: 7, newFit: 45, cards: [7, 3] },
  { strong: 0, weak: 20, newFit: 50, cards: [10, 0] },
  { strong: 0, weak: 0, newFit: 45, cards: [0, 10] },
])("$strong strong and $weak weak contacts, with new people at $newFit, give $cards", (row) => {
  const contacts = [...people("s", row.strong, 70), ...people("w", row.weak, 50)];
  const places = fillPlaces(contacts, people("n", 20, row.newFit), NOBODY_SHOWN);
  expect([places.contacts.length, places.newPeople.length]).toEqual(row.cards);
});

test("whoever matches, the places are full, listed by fit, and never pass from a strong contact to a new person", () => {
  const group = fc.array(fc.record({ fit: fc.integer({ min: 40, max: 75 }), ask: fc.nat(2), shown: fc.nat(3) }), {
    maxLength: 18,
  });
  const property = fc.property(group, group, (contactRows, newRows) => {
    const lastShown = new Map();
    const [contacts, newPeople] = [contactRows, newRows].map((rows, side) =>
      rows.map(({ fit, ask, shown }, n) => {
        if (shown) lastShown.set(`${side}-${n}`, `2027-03-0${shown}`);
        return person(`${side}-${n}`, fit, ask);
      }),
    );
    const places = fillPlaces(contacts, newPeople, lastShown);
    const fits = (matches) => matches.map(({ scores }) => fitScoreOf(scores));
    const strong = (matches) => fits(matches).filter((fit) => fit >= 60).length;
    const available = contacts.length + (strong(contacts) < 5 ? newPeople.length : 0);

    expect(places.contacts.length + places.newPeople.length).toBe(Math.min(10, available));
    expect(strong(places.contacts)).toBe(Math.min(10, strong(contacts)));
    expect(Math.min(10, contacts.length) - places.contacts.length).toBeLessThanOrEqual(5);
    for (const list of Object.values(places)) expect(fits(list)).toEqual(fits(list).sort((a, b) => b - a));
  });
  fc.assert(property, { seed: 2027, numRuns: 500 });
});
