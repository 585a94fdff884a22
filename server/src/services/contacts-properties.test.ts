import fc from "fast-check";
import { expect, test } from "vitest";
import { testServer } from "../../testing";
import { type AddressBook, addressBookOn, csvOf } from "../../testing/address-book";
import { DAY } from "../time";

// Few values, so that rows often collide.
const oneOf = (...values: string[]) => fc.constantFrom("", ...values);
const rowSchema = fc.tuple(
  oneOf("Ann Lee", "A. Lee", "Lee", "Bob Lee"),
  oneOf("Acme", "ACME Inc.", "Globex", "Freelance"),
  oneOf("CFO", "Nurse", "Pilot"),
  oneOf("", "ann@example.com", "lee@example.com", "info@acme.example"),
  oneOf("", "+14155550100", "+14155550101"),
  oneOf("", "", "https://net.example/in/a", "https://net.example/in/b"),
);
const uploadSchema = fc.record({
  isFile: fc.boolean(),
  rows: fc.array(
    rowSchema.filter(([name, company, , ...methods]) => [name, company, ...methods].some(Boolean)),
    { minLength: 1, maxLength: 7, size: "max" },
  ),
});
type Upload = typeof uploadSchema extends fc.Arbitrary<infer Value> ? Value : never;

/** Each step syncs from a phone of its own: on the same one, a card's methods would be replaced as an edit. */
function send(book: AddressBook, { isFile, rows }: Upload, installationId: string) {
  if (isFile) return book.importFile(csvOf(...rows.map((row) => row.join())));
  const cards = rows.map(([fullName, company, jobTitle, email, phone, url]) => ({
    ...{ fullName, company, jobTitle },
    ...{ emails: [email], phones: [phone], urls: [url] },
  }));
  return book.sync(cards, { installationId });
}

const RUNS = { seed: 4, numRuns: 60 };

test("importing twice equals importing once", async () => {
  const server = await testServer();
  const property = fc.asyncProperty(fc.array(uploadSchema, { minLength: 1, maxLength: 3 }), async (uploads) => {
    const book = await addressBookOn(server);
    for (const upload of uploads) {
      await send(book, upload, "phone");
      const once = [await book.people(), await book.updates()];
      expect(await send(book, upload, "phone")).toMatchObject({ added: 0, updated: 0 });
      expect([await book.people(), await book.updates()]).toEqual(once);
    }
  });
  await fc.assert(property, RUNS);
});

test("no merge loses a note, an exclusion or a contact method", async () => {
  const server = await testServer();
  let merges = 0;
  const property = fc.asyncProperty(
    uploadSchema,
    fc.array(uploadSchema, { minLength: 1, maxLength: 2 }),
    async (first, later) => {
      const book = await addressBookOn(server);
      await send(book, first, "first");
      const before = await book.people();
      for (const { id } of before) await book.call("PATCH", `/people/${id}`, { notes: id });
      const goal = await book.call("POST", "/goals", { description: "Raising a seed round" });
      const feed = async () => (await book.call("GET", `/recommendations?goalId=${goal.id}`)).recommendations;
      const dismissed = await feed();
      for (const { id } of dismissed) await book.call("PATCH", `/recommendations/${id}`, { status: "dismissed" });

      for (const [at, upload] of later.entries()) await send(book, upload, `later ${at}`);
      server.clock.advance(DAY);
      const shown = (await feed()).map(({ personId }) => personId);
      for (const { id, contactMethods } of before) {
        const person = await book.call("GET", `/people/${id}`);
        if (person.id !== id) merges++;
        expect(person.notes).toContain(id);
        expect(person.contactMethods.map(({ value }) => value)).toEqual(
          expect.arrayContaining(contactMethods.map(({ value }) => value)),
        );
        if (dismissed.some(({ personId }) => personId === id)) expect(shown).not.toContain(person.id);
      }
      const kept = (await book.people()).flatMap(({ contactMethods }) => contactMethods.map(({ value }) => value));
      expect(kept).toEqual(
        expect.arrayContaining(later.flatMap(({ rows }) => rows.flatMap((row) => row.slice(3).filter(Boolean)))),
      );
      await book.call("DELETE", "/me");
    },
  );
  await fc.assert(property, RUNS);
  expect(merges).toBeGreaterThan(5);
});
