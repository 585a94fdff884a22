import { expect, test } from "vitest";
import { addressBook, csvOf } from "../../testing/address-book";

test("the list pages through everyone once, in name order", async () => {
  const book = await addressBook();
  await book.sync(["bob", "Émile", "Ann", "Bob", "Zed"].map((fullName) => ({ fullName })));
  const names: string[] = [];
  for (let cursor = ""; cursor !== null; ) {
    const page = await book.call("GET", `/people?limit=2&cursor=${cursor}`);
    names.push(...page.people.map(({ fullName }) => fullName.toLowerCase()));
    cursor = page.nextCursor;
  }
  expect(names).toEqual(["ann", "bob", "bob", "émile", "zed"]);
  expect(await book.send("GET", "/people?cursor=nonsense")).toMatchObject({ status: 422 });
});

test("search ignores case, accents and punctuation, and the filter finds missing details", async () => {
  const book = await addressBook();
  await book.importFile(
    csvOf("Søren O'Neil,Café Nord,Chef,soren@nord.example,+1 (415) 555-0100", "Ann Lee,Acme", "Bob,,Chef"),
  );
  for (const q of ["SOREN", "o’neil", "cafe chef", "soren@nord", "415-555", "4155550100"]) {
    expect(await book.names(`q=${encodeURIComponent(q)}`)).toEqual(["Søren O'Neil"]);
  }
  for (const q of ["%25", "_", "ann+chef"]) expect(await book.names(`q=${q}`)).toEqual([]);
  expect(await book.names("filter=missing_details")).toEqual(["Ann Lee", "Bob"]);
  expect(await book.names("filter=missing_details&q=chef")).toEqual(["Bob"]);
});

test("odd and very long values are stored without failing the upload", async () => {
  const book = await addressBook();
  const long = (seed: number) =>
    Array.from({ length: 400 }, (_, at) => String.fromCodePoint(0x20000 + at * seed)).join("");
  const emails = Array.from({ length: 100 }, (_, at) => `${long(at + 1).slice(0, 200)}@example.com`);
  const cards = [
    { fullName: long(3), company: long(5), jobTitle: long(7), emails },
    { fullName: "A\0n\ud800n" },
    { fullName: "🙂" },
  ];
  expect(await book.sync([...cards, { jobTitle: "Nobody" }])).toEqual({ added: 3, updated: 0 });
  expect(await book.sync(cards)).toEqual({ added: 0, updated: 0 });
});

test("colleagues share a company, and the self-employed do not", async () => {
  const book = await addressBook();
  await book.importFile(csvOf("A,Acme Inc.", "B,ACME", "C,Freelance", "D,Freelance"));
  const [a, b, c, d] = (await book.people()).map(({ company }) => company?.id);
  expect([a === b, c === d]).toEqual([true, false]);
});

test.each([
  ["Globex", undefined],
  ["ACME, Inc.", "CFO"],
])("a phone's title at Acme, beside a file's company %s, gives the role %s", async (company, role) => {
  const book = await addressBook();
  await book.sync([{ fullName: "Ann Lee", jobTitle: "CFO", company: "Acme", emails: ["ann@example.com"] }]);
  await book.importFile(csvOf(`Ann Lee,"${company}",,ann@example.com`));
  const { companyName, currentRole } = await book.onlyPerson();
  expect([companyName, currentRole]).toEqual([company, role]);
});

test("only the user writes notes, and an edit never silently replaces a newer one", async () => {
  const book = await addressBook();
  await book.importFile("Name,Email,Notes\nAnn,ann@example.com,From the file");
  const { id, notes } = await book.onlyPerson();
  expect(notes).toBeUndefined();
  const edit = (text: string) => book.send("PATCH", `/people/${id}`, { notes: text, baseNotes: "" });
  for (const _ of [1, 2]) expect(await edit("Met in May")).toMatchObject({ status: 200 });
  expect(await edit("Met in June")).toMatchObject({ status: 409, body: { error: { code: "edit_clash" } } });
  await book.importFile("Name,Email,Company,Notes\nAnn,ann@example.com,Acme,From the file");
  expect(await book.onlyPerson()).toMatchObject({ notes: "Met in May" });
});
