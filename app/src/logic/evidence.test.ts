import { expect, test } from "vitest";
import { quotationOf } from "./evidence";

const person = {
  company: { description: "A fund that backs seed-stage financial infrastructure in Europe." },
  experience: [{ title: "VP Product", company: "Tillwright", summary: `${"Earlier words. ".repeat(9)}Ran payments.` }],
};
const quote = (field, words, source = "provider", known = person) =>
  quotationOf({ field, quote: words, source }, known);

test("a quote is set among the words around it, with its field and source", () => {
  expect(quote("company.description", "seed-stage")).toEqual({
    before: "A fund that backs ",
    quote: "seed-stage",
    after: " financial infrastructure in Europe.",
    origin: "Company's description, from the profile directory",
  });
});

test("long surroundings are cut between words, and a job is named", () => {
  const { before, origin } = quote("experience.0.summary", "Ran payments");
  expect(before).toMatch(/^…(Earlier|words\.) /);
  expect(before.length).toBeLessThanOrEqual(81);
  expect(origin).toBe("VP Product at Tillwright, from the profile directory");
});

test("a quote that the profile no longer holds stands alone, and is pinned on no job", () => {
  expect(quote("experience.0.summary", "Led design", "file")).toEqual({
    before: "",
    quote: "Led design",
    after: "",
    origin: "Career history, from your contacts file",
  });
});
