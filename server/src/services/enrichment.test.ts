import { describe, expect, test, vi } from "vitest";
import { addressBook, addressBookOn, type Card, csvOf, DANA, DANAS_CARD } from "../../testing/address-book";
import { hold } from "../../testing/scenario";
import type { ProfileProvider } from "../providers/types";
import { DAY, MINUTE } from "../time";

async function bookWith(answer: ProfileProvider["lookUp"], concurrency?: number) {
  const lookUp = vi.fn(answer);
  return { ...(await addressBook({ provider: { lookUp, concurrency } })), lookUp };
}
const failure = () => Promise.reject(new Error("Down, asking about dana@acme.example"));
const crowd = (count: number, name = "Person"): Card[] =>
  Array.from({ length: count }, (_, at) => ({ fullName: `${name} ${at}` }));

test("every contact reaches a final state, and progress counts those found", async () => {
  const book = await bookWith(async ({ fullName }) =>
    fullName === "Dana R." ? DANA : fullName === "Flo" ? failure() : undefined,
  );
  await book.upload([DANAS_CARD, { fullName: "Eve", jobTitle: "Nurse" }, { fullName: "Flo" }, { fullName: "Gus" }]);
  expect(await book.progress()).toEqual({ total: 4, settled: 0, found: 0 });
  await book.after(0);
  expect(await book.progress()).toEqual({ total: 4, settled: 4, found: 2 });
  expect((await book.people()).map(({ enrichment }) => enrichment)).toEqual([
    "enriched",
    "enriched",
    "failed",
    "not_found",
  ]);
  expect(book.server.logLines.join()).not.toContain("dana@");
});

test.each([
  ["an enriched contact is refreshed weekly", async () => DANA, [7 * DAY, 7 * DAY]],
  ["one not found is retried after 30 days", async () => undefined, [30 * DAY, 30 * DAY]],
  ["a failure is retried after a minute, ten minutes, then daily", failure, [MINUTE, 10 * MINUTE, DAY, DAY]],
])("%s", async (_, answer, waits) => {
  const book = await bookWith(answer);
  await book.sync([DANAS_CARD]);
  for (const [at, wait] of waits.entries()) {
    await book.after(wait - 1);
    expect(book.lookUp).toHaveBeenCalledTimes(at + 1);
    await book.after(1);
    expect(book.lookUp).toHaveBeenCalledTimes(at + 2);
  }
});

test("a failed or empty refresh loses nothing, and a success restarts the backoff", async () => {
  const book = await bookWith(async () => DANA);
  await book.sync([DANAS_CARD]);
  for (const answer of [failure, async () => undefined, failure]) book.lookUp.mockImplementationOnce(answer);
  for (const [wait, enrichment] of [
    [7 * DAY, "failed"],
    [MINUTE, "enriched"],
    [7 * DAY, "failed"],
    [MINUTE, "enriched"],
  ] as const) {
    await book.after(wait);
    expect(await book.onlyPerson()).toMatchObject({ enrichment, currentRole: "VP Sales", companyName: "Acme" });
  }
  expect(await book.alerts()).toEqual([]);
});

test("asking again retries those not found, but refreshes nobody early", async () => {
  const book = await bookWith(async ({ emails }) => (emails.length > 0 ? { ...DANA, company: undefined } : undefined));
  await book.sync([DANAS_CARD, { fullName: "Gus" }]);
  const personIds = (await book.people()).map(({ id }) => id);
  for (const body of [undefined, { personIds }]) {
    book.lookUp.mockClear();
    expect(await book.call("POST", "/people/enrich", body)).toMatchObject({ total: 2, settled: 1 });
    await book.after(0);
    expect(book.lookUp.mock.calls).toMatchObject([[{ fullName: "Gus" }]]);
  }
});

test("a re-sync looks up only someone not yet found who has new details", async () => {
  const book = await bookWith(async ({ emails }) => (emails.length > 0 ? DANA : undefined));
  for (const card of [
    { fullName: "Dana R." },
    { fullName: "Dana R." },
    DANAS_CARD,
    { ...DANAS_CARD, company: "Acme" },
  ]) {
    await book.sync([card]);
  }
  expect(book.lookUp).toHaveBeenCalledTimes(2);
});

test("opening a contact in state none looks them up at once", async () => {
  const book = await bookWith(async () => DANA);
  await book.upload([DANAS_CARD]);
  await book.server.context.db.updateTable("people").set({ enrichment: "none", nextLookupAt: "9999" }).execute();
  expect(await book.onlyPerson()).toMatchObject({ enrichment: "pending" });
  await book.after(0);
  expect(await book.onlyPerson()).toMatchObject({ enrichment: "enriched" });
});

test("the provider's values lead, the device's stay, and only the provider verifies", async () => {
  const book = await addressBook();
  book.useDirectory({ ...DANA, phones: [{ value: "+14155550100", verified: false }] });
  await book.sync([{ ...DANAS_CARD, jobTitle: "Climber", phones: ["555-0199"] }]);
  expect(await book.onlyPerson()).toMatchObject({
    fullName: "Dana Reyes",
    currentRole: "VP Sales",
    company: { industry: "Software" },
    contactMethods: [
      { value: "dana@acme.example", verified: true, source: "provider" },
      { value: "555-0199", verified: false, source: "device" },
      { value: "+14155550100", verified: false, source: "provider" },
    ],
  });
  expect(await book.names("q=climber")).toEqual(["Dana Reyes"]);
});

test("two records with one profile become one, unless they are namesakes in one upload", async () => {
  const book = await addressBook();
  const twins = await addressBookOn(book.server);
  book.useDirectory(DANA);
  await book.sync([DANAS_CARD]);
  await book.importFile(csvOf("Dana Reyes,Acme,,,+14155550100"));
  expect((await book.onlyPerson()).contactMethods).toHaveLength(2);
  await twins.importFile(csvOf("Dana Reyes,Acme,Engineer", "Dana Reyes,Acme,Lawyer"));
  expect(await twins.people()).toHaveLength(2);
});

describe("an email's domain", () => {
  const at = (domain: string, company?: string): Card => ({
    fullName: company ? "Bob" : "Ann",
    company,
    emails: [`${company ? "bob" : "ann"}@${domain}`],
  });

  test.each<[string, Card, Card[], string | undefined]>([
    ["the directory", at("mail.acme.example"), [], "Acme"],
    ["a well-known employer", at("microsoft.com"), [], "Microsoft"],
    [
      "a colleague who comes later",
      at("tillwright.example"),
      [at("tillwright.example", "Tillwright Ltd")],
      "Tillwright Ltd",
    ],
    ["nobody", at("tillwright.example"), [], undefined],
    ["someone who has since moved", at("tillwright.example"), [at("tillwright.example", "Globex")], undefined],
    ["an employee of a mail service", at("yahoo.com"), [at("yahoo.com", "Yahoo")], undefined],
  ])("named by %s", async (_, card, later, companyName) => {
    const book = await addressBook();
    book.useDirectory(DANA);
    await (await addressBookOn(book.server)).sync([at("tillwright.example", "Tillwright, of another user")]);
    await book.sync([card]);
    await book.sync(later, { installationId: "tablet" });
    const [person] = await book.people();
    expect([person?.companyName, person?.enrichment]).toEqual([companyName, companyName ? "enriched" : "not_found"]);
  });
});

describe("leases", () => {
  test("workers that share a database never look anyone up twice", async () => {
    const book = await bookWith(async () => undefined, 2);
    await book.upload(crowd(100));
    await Promise.all([book.after(0), book.after(0), book.after(0)]);
    expect(book.lookUp).toHaveBeenCalledTimes(100);
    expect(await book.progress()).toMatchObject({ settled: 100 });
  });

  test("a worker that hangs is replaced after a minute, and its late answer is dropped", async () => {
    const book = await bookWith(async () => DANA, 2);
    const stuck = { lookUp: async () => ({ ...DANA, currentRole: "Intern" }), concurrency: 2 };
    const { reached, release } = hold(stuck, "lookUp");
    const healthy = book.server.context.provider;
    book.server.context.provider = stuck;
    const first = book.sync([DANAS_CARD]);
    await reached;
    book.server.context.provider = healthy;
    await book.after(MINUTE - 1);
    expect(await book.onlyPerson()).toMatchObject({ enrichment: "pending" });
    await book.after(1);
    release();
    await first;
    expect(await book.onlyPerson()).toMatchObject({ enrichment: "enriched", currentRole: "VP Sales" });
  });

  test("an answer that arrives after a deletion brings nothing back", async () => {
    const book = await bookWith(async () => DANA);
    const { reached, release } = hold(book.server.context.provider, "lookUp");
    const running = book.sync([DANAS_CARD]);
    await reached;
    await book.call("DELETE", "/me/data");
    release();
    await running;
    expect(await book.names()).toEqual([]);
  });

  test("no more lookups run at once than the provider allows", async () => {
    let [running, most] = [0, 0];
    const book = await bookWith(async () => {
      most = Math.max(most, ++running);
      await new Promise(setImmediate);
      running--;
      return undefined;
    }, 3);
    await book.sync(crowd(30));
    expect(most).toBe(3);
  });

  test("a small import does not wait for the whole of another user's large one", async () => {
    const book = await bookWith(async () => undefined);
    await book.call(
      "POST",
      "/contacts/import",
      Buffer.from(csvOf(...crowd(1100).map(({ fullName }) => `${fullName},`))),
    );
    await (await addressBookOn(book.server)).sync([{ fullName: "Gus" }]);
    expect(book.lookUp.mock.calls.findIndex(([{ fullName }]) => fullName === "Gus")).toBeLessThan(600);
  });
});
