import { criteriaSchema } from "@networking/core";
import { expect, test, vi } from "vitest";
import { type AddressBook, addressBook, addressBookOn, type Card, DANA, DANAS_CARD } from "../../testing/address-book";
import { findNewPeople } from "./new-people";

const search = ({ server, user }: AddressBook) => findNewPeople(server.context, user.id, criteriaSchema.parse({}));

async function bookWithNewDana() {
  const book = await addressBook();
  book.useDirectory(DANA);
  const goal = await book.call("POST", "/goals", { description: "Raising a seed round" });
  const [card] = (await book.call("GET", `/recommendations?goalId=${goal.id}`)).recommendations;
  return { ...book, danaId: card.personId };
}

test("new people keep their ids, which differ by user, and the directory is read once", async () => {
  const book = await addressBook();
  const read = vi.spyOn(book.server.context.matching.reader, "read");
  book.useDirectory();
  expect(await search(book)).toBeUndefined();
  book.useDirectory(DANA);
  await book.after(0);
  expect(read).toHaveBeenCalledTimes(1);
  const [mine, again, theirs] = [
    await search(book),
    await search(book),
    await search(await addressBookOn(book.server)),
  ];
  expect(again).toEqual(mine);
  expect(theirs?.[0]?.id).not.toBe(mine?.[0]?.id);
  expect(read).toHaveBeenCalledTimes(1);
});

test.each<[Card, number]>([
  [DANAS_CARD, 0],
  [{ fullName: "Dana Reyes", company: "Acme Inc." }, 0],
  [{ fullName: "Dana", phones: ["+14155550100"] }, 0],
  [{ fullName: "Bob Ray", phones: ["+14155550100"] }, 1],
  [{ fullName: "Dana Reyes" }, 1],
])("a contact is never new, even before the provider knew them: %j", async (card, count) => {
  const book = await addressBook();
  await book.sync([card]);
  book.useDirectory({ ...DANA, phones: [{ value: "+14155550100", verified: false }] });
  expect(await search(book)).toHaveLength(count);
});

test("a search that fails leaves the batch to the contacts", async () => {
  const provider = { lookUp: async () => undefined, search: () => Promise.reject(new Error("Down")) };
  expect(await search(await addressBook({ provider }))).toEqual([]);
});

test("a new person is no contact until added, and the next sync adds nobody", async () => {
  const book = await bookWithNewDana();
  expect(await book.names()).toEqual([]);
  await book.call("POST", `/people/${book.danaId}/contact`, { installationId: "phone", deviceContactId: "0" });
  expect(await book.sync([{ fullName: "Dana Reyes" }])).toMatchObject({ added: 0 });
  expect(await book.onlyPerson()).toMatchObject({ id: book.danaId, isContact: true, enrichment: "enriched" });
  expect(await search(book)).toEqual([]);
});

test("a new person who is then imported stays one record", async () => {
  const book = await bookWithNewDana();
  expect(await book.sync([DANAS_CARD])).toMatchObject({ added: 1 });
  expect(await book.onlyPerson()).toMatchObject({ id: book.danaId, isContact: true });
});
