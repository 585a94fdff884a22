import { describe, expect, test, vi } from "vitest";
import { FIT_58, fixedMatching } from "../../testing";
import { addressBook, csvOf, DANA, DANAS_CARD } from "../../testing/address-book";
import type { TestOptions } from "../../testing/server";
import type { ProviderProfile } from "../providers/types";
import { DAY } from "../time";

const POST = { date: "2027-01-10", text: "We are hiring" };
const NEWS = { title: "Acme raises its Series A", date: "2027-03-02", summary: "" };
const GOAL = { title: "Seed round", description: "Raising a seed round" };
const exportWith = (title: string, company = "Acme") => csvOf(`Dana Reyes,${company},${title},dana@acme.example`);

async function afterRefresh(change: Partial<ProviderProfile>, options?: TestOptions) {
  const book = await addressBook(options);
  book.useDirectory({ ...DANA, activity: [POST] });
  await book.sync([DANAS_CARD]);
  book.useDirectory({ ...DANA, activity: [POST], ...change });
  await book.after(7 * DAY);
  return book;
}

describe("a refresh", () => {
  test.each<[string, Partial<ProviderProfile>, string[]]>([
    ["a new role", { currentRole: "CRO" }, ["role: VP Sales → CRO"]],
    [
      "a new company and address",
      { emails: [], company: { name: "Globex", fundingStage: "Public", news: [] } },
      ["company: Acme → Globex"],
    ],
    ["a new stage", { company: { ...DANA.company, fundingStage: "Series A" } }, ["funding_news: Seed → Series A"]],
    [
      "a new post",
      { activity: [POST, { date: "2027-03-03", text: "We launched" }] },
      ["activity: We are hiring → We launched"],
    ],
    ["nothing new", {}, []],
    [
      "respellings",
      { currentRole: "Vice President of Sales", company: { name: "ACME, Inc.", fundingStage: "seed", news: [] } },
      [],
    ],
    ["news with no new stage", { company: { ...DANA.company, news: [NEWS] } }, []],
    ["an old post", { activity: [{ date: "2020-01-01", text: "Hello" }] }, []],
    ["another profile at the same address", { ref: "successor", currentRole: "Intern" }, []],
  ])("with %s", async (_, change, alerts) => expect(await (await afterRefresh(change)).alerts()).toEqual(alerts));

  test("with blanks keeps what was known, and compares with it later", async () => {
    const book = await afterRefresh({ currentRole: undefined, company: undefined, activity: [] });
    expect(await book.onlyPerson()).toMatchObject({ currentRole: "VP Sales", companyName: "Acme" });
    book.useDirectory({
      ...DANA,
      activity: [POST],
      company: { ...DANA.company, fundingStage: "Series A", news: [NEWS] },
    });
    await book.after(7 * DAY);
    expect(await book.updates()).toMatchObject([{ oldValue: "Seed", newValue: "Series A", news: NEWS.title }]);
  });

  test("with a new company and no title does not carry the old title there", async () => {
    const book = await afterRefresh({ currentRole: undefined, company: { name: "Globex", news: [] } });
    expect((await book.onlyPerson()).currentRole).toBeUndefined();
  });
});

test("a newer export shows a move, and neither a blank nor an older export does", async () => {
  const book = await addressBook();
  const [older, newer] = [exportWith("VP Sales"), exportWith("CRO", "Globex")];
  for (const file of [older, exportWith("", ""), newer, older, newer]) await book.importFile(file);
  expect(await book.alerts()).toEqual(["company: Acme → Globex", "role: VP Sales → CRO"]);
});

test("sources that disagree are no change, and a move is told once", async () => {
  const book = await addressBook();
  book.useDirectory(DANA);
  await book.sync([{ ...DANAS_CARD, jobTitle: "Sales Rep" }]);
  await book.importFile(exportWith("Sales Manager"));
  expect(await book.alerts()).toEqual([]);
  await book.sync([{ ...DANAS_CARD, jobTitle: "CRO" }]);
  await book.importFile(exportWith("Chief Revenue Officer"));
  book.useDirectory({ ...DANA, currentRole: "CRO" });
  await book.after(7 * DAY);
  expect(await book.alerts()).toEqual(["role: Sales Rep → CRO"]);
});

test("duplicates that disagree within an upload are no change, but a card under a new id can be", async () => {
  const book = await addressBook();
  const cards = ["VP Sales", "Sales Rep"].map((jobTitle) => ({ ...DANAS_CARD, jobTitle }));
  const file = `${exportWith("VP Sales")}\nDana Reyes,Acme,Sales Rep,dana@acme.example`;
  for (const _ of [1, 2]) await Promise.all([book.sync(cards), book.importFile(file)]);
  expect(await book.alerts()).toEqual([]);
  await book.sync([{ ...DANAS_CARD, deviceContactId: "new", jobTitle: "CRO" }]);
  expect(await book.alerts()).toEqual(["role: Sales Rep → CRO"]);
});

describe("the why line", () => {
  test("names an active goal, the moment and the scorer's reason, and follows the goal", async () => {
    const book = await afterRefresh({ currentRole: "CRO" });
    const explain = vi.spyOn(book.server.context.matching.scorer, "explain");
    const goal = await book.call("POST", "/goals", GOAL);
    const why = expect.stringMatching(/^For “Seed round”, a new role is .* reconnect.*\. Works as CRO/);
    for (const _ of [1, 2]) {
      expect(await book.updates()).toMatchObject([{ personName: "Dana Reyes", relevance: [{ goalId: goal.id, why }] }]);
    }
    expect(explain).toHaveBeenCalledTimes(1);
    await book.call("PATCH", `/goals/${goal.id}`, { status: "archived" });
    expect(await book.updates()).toMatchObject([{ relevance: [] }]);
  });

  test("rests on the new value while the provider lags, and ends when that is overtaken", async () => {
    const book = await afterRefresh({});
    await book.call("POST", "/goals", GOAL);
    for (const title of ["VP Sales", "CRO", "CEO"]) await book.importFile(exportWith(title));
    expect(await book.updates()).toMatchObject([
      { newValue: "CEO", relevance: [{ why: expect.stringContaining("Works as CEO") }] },
      { newValue: "CRO", relevance: [] },
    ]);
  });

  const invented = {
    kind: "company",
    text: "Runs Initech.",
    criterion: "Investor",
    basis: "stated",
    evidence: [{ field: "currentRole", quote: "Owner", source: "provider" }],
  };
  test.each([
    ["the person serves no goal", async () => []],
    ["the reason is not grounded", async (_, [match]) => [{ ...match, scores: FIT_58, reasons: [invented], gaps: [] }]],
    ["the scorer fails", () => Promise.reject(new Error("Down"))],
  ])("is left out where %s", async (_, explain) => {
    const matching = fixedMatching();
    const book = await afterRefresh(
      { currentRole: "CRO" },
      { matching: { ...matching, scorer: { ...matching.scorer, explain } } },
    );
    await book.call("POST", "/goals", GOAL);
    expect(await book.updates()).toMatchObject([{ newValue: "CRO", relevance: [] }]);
  });
});

test("updates come newest first in pages, can be marked read, and count as recent for 30 days", async () => {
  const book = await addressBook();
  const file = (title: string) =>
    csvOf(...Array.from({ length: 35 }, (_, at) => `Person ${at},,${title},p${at}@example.com`));
  for (const text of [file("Nurse"), file("Matron"), exportWith("VP Sales")]) await book.importFile(text);
  await book.after(20 * DAY);
  await book.importFile(exportWith("CRO"));

  const first = await book.call("GET", "/updates");
  const second = await book.call("GET", `/updates?cursor=${first.nextCursor}`);
  expect(new Set([...first.updates, ...second.updates].map(({ id }) => id)).size).toBe(36);
  expect([first.updates[0].newValue, second.nextCursor]).toEqual(["CRO", null]);
  await book.call("PATCH", `/updates/${first.updates[0].id}`, { read: true });
  expect((await book.updates()).filter(({ read }) => read)).toMatchObject([{ newValue: "CRO" }]);

  expect(await book.names("filter=changed_recently")).toHaveLength(36);
  await book.after(11 * DAY);
  expect(await book.names("filter=changed_recently")).toEqual(["Dana Reyes"]);
});
