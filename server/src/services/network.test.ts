import { expect, test, vi } from "vitest";
import { addressBook, csvOf, DANA, DANAS_CARD } from "../../testing/address-book";
import { DAY } from "../time";
import { loadNetwork } from "./network";

test("the network is read once, and again only as far as people or the reader change", async () => {
  const book = await addressBook();
  const { context } = book.server;
  const read = vi.spyOn(context.matching.reader, "read");
  const load = () => loadNetwork(context, book.user.id);
  const titlesRead = () =>
    read.mock.calls.splice(0).flatMap(([profiles]) => profiles.map(({ currentRole }) => currentRole));
  book.useDirectory();
  await book.importFile(csvOf("Ann Lee,Acme,Nurse", "Bob Ray,Acme,Pilot"));
  expect(titlesRead().sort()).toEqual(["Nurse", "Pilot"]);

  const first = await load();
  await book.after(7 * DAY);
  expect(await load()).toBe(first);
  expect(titlesRead()).toEqual([]);

  await book.importFile(csvOf("Ann Lee,Acme,Matron"));
  expect(await load()).toMatchObject([{ profile: { currentRole: "Matron" } }, { profile: { currentRole: "Pilot" } }]);
  expect(titlesRead()).toEqual(["Matron"]);

  context.matching.reader.version = "newer";
  await load();
  expect(titlesRead()).toEqual(["Matron", "Pilot"]);

  await book.call("DELETE", "/me/data");
  expect(await load()).toEqual([]);
});

test("a profile says who gave its title and company, derived values included", async () => {
  const book = await addressBook();
  book.useDirectory(DANA);
  await book.sync([{ fullName: "Ann Lee", emails: ["ann@acme.example"] }, DANAS_CARD]);
  await book.importFile(csvOf("Ann Lee,,Nurse,,,", "Cy,Globex,Pilot"));
  expect((await loadNetwork(book.server.context, book.user.id)).map(({ profile }) => profile.sources)).toEqual([
    { company: "device" },
    { currentRole: "file" },
    { currentRole: "file", company: "file" },
    { currentRole: "provider", company: "provider" },
  ]);
});
