import { SYNC_PAGE_SIZE } from "@networking/core";
import { describe, expect, test, vi } from "vitest";
import { addressBook, addressBookOn, type Card, csvOf, DANA, DANAS_CARD } from "../../testing/address-book";

vi.mock("@networking/core", async (original) => ({ ...(await original<object>()), MAX_PEOPLE: 600 }));

const ann = (rest: Card = {}): Card => ({ fullName: "Ann Lee", ...rest });
const [PHONE, EMAIL] = [{ phones: ["+14155550100"] }, { emails: ["ann@example.com"] }];
const profile = (name: string) => ({ urls: [`https://net.example/in/${name}`] });

describe("two cards, uploaded one after the other with different ids", () => {
  test.each<[string, Card, Card, number]>([
    ["a personal email", ann(EMAIL), { fullName: "Ann Park", emails: ["ANN@example.com"] }, 1],
    ["a profile URL", ann(profile("ann")), { fullName: "Annie", urls: ["uk.net.example/in/Ann/?from=share"] }, 1],
    [
      "a number with and without its country",
      { fullName: "Ola Vik", phones: ["412 34 567"] },
      { fullName: "Ola Vik", phones: ["+4741234567"] },
      1,
    ],
    ["a number and a shorter name", ann(PHONE), { fullName: "Lee, A.", ...PHONE }, 1],
    ["a name and a company", ann({ company: "Acme, Inc." }), { fullName: "Dr. Ann B. Lee", company: "ACME" }, 1],
    ["only a number", PHONE, { phones: ["+1 (415) 555-0100"] }, 1],
    ["only a name", ann(), ann(), 2],
    ["a name, at two companies", { fullName: "Sales", company: "Acme" }, { fullName: "Sales", company: "Globex" }, 2],
    [
      "a name and being self-employed",
      ann({ company: "Self-employed" }),
      ann({ company: "Self-employed", ...EMAIL }),
      2,
    ],
    ["a switchboard", ann(PHONE), { fullName: "Bob Lee", ...PHONE }, 2],
    ["a home number and nearly a name", { fullName: "Eric Lee", ...PHONE }, { fullName: "Erica Lee", ...PHONE }, 2],
    ["info@", ann({ emails: ["info@acme.example"] }), { fullName: "Bob Ray", emails: ["info@acme.example"] }, 2],
    ["a company's site", ann({ urls: ["acme.example/london"] }), { fullName: "Bob", urls: ["acme.example/london"] }, 2],
    ["all but their profile URL", ann({ ...EMAIL, ...profile("ann") }), ann({ ...EMAIL, ...profile("ann2") }), 2],
  ])("that share %s", async (_, first, second, count) => {
    const book = await addressBook();
    await book.sync([{ ...first, deviceContactId: "a" }], { region: "NO" });
    expect(await book.sync([{ ...second, deviceContactId: "b" }], { region: "NO" })).toMatchObject({
      added: count - 1,
    });
    expect(await book.people()).toHaveLength(count);
  });
});

test("a device id counts only where the card agrees", async () => {
  const book = await addressBook();
  await book.sync([ann(EMAIL), PHONE]);
  expect(await book.names()).toEqual(["+14155550100", "Ann Lee"]);
  const edited = [ann({ emails: ["new@example.com"] }), { fullName: "Cy Young", ...PHONE }];
  expect(await book.sync(edited)).toEqual({ added: 0, updated: 2 });
  expect(await book.sync([{ fullName: "Bob Ray" }])).toEqual({ added: 1, updated: 0 });
  expect(await book.names()).toEqual(["Ann Lee", "Bob Ray", "Cy Young"]);
});

test("new ids after a reinstall change nothing", async () => {
  const book = await addressBook();
  const cards = [ann(PHONE), { fullName: "Bob Lee", ...PHONE }, { company: "Acme Taxis" }];
  await book.sync(cards);
  expect(await book.sync(cards.toReversed())).toEqual({ added: 0, updated: 0 });
  expect(await book.sync(cards, { installationId: "reinstalled" })).toEqual({ added: 0, updated: 0 });
});

test("people who swap device ids keep their own details, and a move is still seen", async () => {
  const book = await addressBook();
  const bob = { fullName: "Bob Ray", jobTitle: "Pilot", emails: ["bob@example.com"], ...PHONE };
  await book.sync([ann({ ...EMAIL, ...PHONE, jobTitle: "Nurse" }), bob]);
  await book.sync([ann({ ...EMAIL, ...PHONE, jobTitle: "Matron" }), bob].toReversed());
  expect(await book.people()).toMatchObject([
    { fullName: "Ann Lee", currentRole: "Matron", deviceContactId: "1" },
    { fullName: "Bob Ray", currentRole: "Pilot", deviceContactId: "0" },
  ]);
  expect(await book.alerts()).toEqual(["role: Nurse → Matron"]);
});

test("namesakes in one file stay apart, and a later file tells them apart", async () => {
  const book = await addressBook();
  expect(await book.importFile(csvOf("Alex Kim,Acme,Engineer", "Alex Kim,Acme,Lawyer"))).toMatchObject({ added: 2 });
  const later = csvOf("Alex Kim,Acme,General Counsel", "Alex Kim,Acme,Engineer,alex@acme.example");
  expect(await book.importFile(later)).toMatchObject({ added: 0, updated: 2 });
  expect(await book.alerts()).toEqual(["role: Lawyer → General Counsel"]);
});

test("namesakes on two pages of one sync stay apart", async () => {
  const book = await addressBook();
  const others = Array.from({ length: SYNC_PAGE_SIZE - 1 }, (_, at) => ({ fullName: `Person ${at}` }));
  await book.upload([ann({ company: "Acme", jobTitle: "Engineer" }), ...others]);
  const next = ann({ deviceContactId: "next", company: "Acme", jobTitle: "Lawyer" });
  expect(await book.upload([next])).toEqual({ added: 1, updated: 0 });
});

test("a row that fits two people at a switchboard does not join them", async () => {
  const book = await addressBook();
  await book.sync([ann(PHONE), { fullName: "Bob Lee", ...PHONE }]);
  await book.importFile(csvOf("Lee,,,,+14155550100"));
  expect(await book.people()).toHaveLength(2);
});

test("a row that shows two records to be one person joins them, and both ids still work", async () => {
  const book = await addressBook();
  await book.sync([ann(EMAIL)]);
  await book.importFile(csvOf("Ann Lee,Acme,CFO,,,https://net.example/in/ann"));
  const both = await book.people();
  for (const [at, { id }] of both.entries()) await book.call("PATCH", `/people/${id}`, { notes: `Note ${at}` });

  expect(await book.importFile(csvOf("Ann Lee,Acme,,ann@example.com"))).toMatchObject({ added: 0, updated: 1 });
  const person = await book.onlyPerson();
  expect(person).toMatchObject({ currentRole: "CFO", notes: "Note 0\n\nNote 1" });
  for (const { id } of both) expect(await book.call("GET", `/people/${id}`)).toEqual(person);
});

test("a file's numbers belong to the phone's country", async () => {
  const book = await addressBook();
  await book.sync([{ fullName: "Ola Vik", phones: ["+4741234567"] }], { region: "no" });
  expect(await book.importFile(csvOf("Ola Vik,,,,412 34 567"))).toMatchObject({ added: 0 });
});

test("many people at one switchboard all come in, once", async () => {
  const book = await addressBook();
  const file = csvOf(...Array.from({ length: 120 }, (_, at) => `Person ${at},,,info@acme.example,+14155550100`));
  expect(await book.importFile(file)).toMatchObject({ added: 120 });
  expect(await book.importFile(file)).toMatchObject({ added: 0, updated: 0 });
});

test("a fault at the end of a file imports none of it", async () => {
  const book = await addressBook();
  const file = csvOf(...Array.from({ length: 200 }, (_, at) => `Person ${at},Acme`), '"Cut off,Acme');
  expect(await book.send("POST", "/contacts/import", Buffer.from(file))).toMatchObject({ status: 422 });
  expect(await book.names()).toEqual([]);
});

test("an upload that would pass the limit is refused whole, and known people take no room", async () => {
  const book = await addressBook();
  const rows = (count: number, name = "Person") => Array.from({ length: count }, (_, at) => `${name} ${at},Acme`);
  await book.importFile(csvOf(...rows(590)));
  const tooMany = await book.send("POST", "/contacts/import", Buffer.from(csvOf(...rows(11, "Other"))));
  expect(tooMany).toMatchObject({ status: 413, body: { error: { code: "too_large" } } });
  expect(await book.importFile(csvOf(...rows(600)))).toMatchObject({ added: 10 });
});

test("two uploads at once add each person once", async () => {
  const book = await addressBook();
  const file = csvOf(...Array.from({ length: 200 }, (_, at) => `Person ${at},,,p${at}@example.com`));
  await Promise.all([book.importFile(file), book.importFile(file)]);
  expect(await book.progress()).toMatchObject({ total: 200 });
});

test("after a deletion, a background sync is refused until the user imports again", async () => {
  const book = await addressBook();
  await book.sync([ann()], { background: true });
  await book.call("DELETE", "/me/data");
  await expect(book.sync([ann()], { background: true })).rejects.toThrow("data_deleted");
  await book.sync([]);
  expect(await book.sync([ann()], { background: true })).toMatchObject({ added: 1 });
});

describe("revoked access", () => {
  test("hides what the phone gave, keeps the provider's and a file's, and loses nothing", async () => {
    const book = await addressBook();
    book.useDirectory(DANA);
    await book.importFile(csvOf("Ann Lee,,,ann@example.com"));
    const dana = { ...DANAS_CARD, fullName: "Climbing Dana", ...PHONE };
    await book.sync([dana, ann({ ...EMAIL, jobTitle: "Nurse" }), { fullName: "Bob Ray" }]);
    await book.sync([dana, ann({ ...EMAIL, jobTitle: "Matron" }), { fullName: "Bob Ray" }]);
    const before = await book.people();

    await book.setAccess(false);
    expect(await book.names()).toEqual(["Ann Lee", "Dana Reyes"]);
    expect(JSON.stringify([await book.people(), await book.updates()])).not.toMatch(/Matron|Climbing|555|device/);
    for (const query of ["q=climbing", "q=matron", "q=4155550100", "filter=changed_recently"]) {
      expect(await book.names(query)).toEqual([]);
    }
    expect(await book.send("GET", `/people/${before[1]?.id}`)).toMatchObject({ status: 404 });

    await book.setAccess(true);
    expect(await book.people()).toEqual(before);
    expect(await book.alerts()).toEqual(["role: Nurse → Matron"]);
  });

  test("hides a company that was worked out from a colleague's card", async () => {
    const book = await addressBook();
    await book.sync([{ fullName: "Bob Ray", company: "Acme", emails: ["bob@acme.example"] }]);
    await book.importFile(csvOf("Ann Lee,,,ann@acme.example"));
    expect((await book.people())[0]).toMatchObject({ companyName: "Acme" });
    await book.setAccess(false);
    expect((await book.onlyPerson()).companyName).toBeUndefined();
  });

  test("concerns one phone of one user", async () => {
    const book = await addressBook();
    const other = await addressBookOn(book.server);
    await book.sync([ann()], { installationId: "tablet" });
    await other.sync([ann()]);
    await book.setAccess(false);
    expect([await book.names(), await other.names()]).toEqual([["Ann Lee"], ["Ann Lee"]]);
  });
});
