import { criteriaSchema, hasCriteria, MAX_GOAL_TITLE } from "@networking/core";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { asksOf } from "./asks";
import { mergeCriteria } from "./chips";
import { readGoal } from "./drafts";
import { titleFor } from "./title";

const criteriaOf = (text) => mergeCriteria(readGoal(text));

describe("reading a goal", () => {
  it.each([
    ["Raising a seed round for a fintech app", { roles: ["Investor"], industries: ["Fintech"], stage: "Seed round" }],
    ["I'm a CTO at a bank looking for a lawyer", { roles: ["Lawyer"], industries: [] }],
    ["I want to talk to a hydrologist", { roles: ["Hydrologist"] }],
    ["looking for a dendrochronologist", { roles: ["Dendrochronologist"] }],
    ["need an acountant in Leeds", { roles: ["Accountant"], regions: ["Leeds"] }],
    [
      "hospital CIOs in Texas, not insurers",
      { roles: ["CIOs"], industries: ["Hospital"], regions: ["Texas"], exclude: ["Insurers"] },
    ],
    ["We sell forklifts to breweries", { roles: ["Decision maker"], industries: ["Breweries"] }],
    ["anybody at Siemens or Zorblatt", { roles: [], companies: ["Siemens", "Zorblatt"] }],
    ["We have no CFO and need one auditor", { roles: ["Auditor"], exclude: [] }],
    ["a plumber in Portland, Maine", { regions: ["Portland, Maine"] }],
    ["German distributors for our chairs", { roles: ["Distributors"], regions: ["Germany"] }],
    ["an Italian teacher for my daughter", { regions: [] }],
    ["HR directors at companies with 500+ employees", { stage: "500+ employees" }],
    ["interviewing teachers who quit", { roles: ["Former teachers"] }],
    ["a CFO who has taken a company public", { roles: ["CFO"], background: [expect.stringMatching(/public/i)] }],
  ])("%s", (text, expected) => {
    expect(criteriaOf(text)).toMatchObject(expected);
  });

  it.each([
    ["need a loan to buy a second van", "borrow"],
    ["Hiring a welder", "hire"],
    ["nurse looking for a job in Perth", "job"],
    ["journalists who cover rail", "press"],
    ["suppliers of glass bottles", "supply"],
    ["thinking of selling my dental practice", "exit"],
  ])("knows why: %s", (text, kind) => {
    expect(readGoal(text).map((draft) => draft.kind)).toEqual([kind]);
  });

  it("keeps two asks apart", () => {
    const drafts = readGoal("intros to CFOs at hotels, and also a graphic designer");
    expect(drafts.map(({ criteria }) => [criteria.roles, criteria.industries])).toEqual([
      [["CFOs"], ["Hotels"]],
      [["Graphic designer"], []],
    ]);
  });

  it.each([
    "grow my network",
    "I want to meet interesting people",
    "I'm a nurse and want to grow my network",
    "looking for new opportunities this year",
    "Busco inversores para mi empresa de software",
    "Ich suche einen Anwalt für meine Firma",
    "Je cherche un comptable pour mon restaurant",
    "スタートアップの投資家を探しています",
    "asdfgh qwerty zxcvbn",
  ])("invents no chips for: %s", (text) => {
    expect(hasCriteria(criteriaOf(text))).toBe(false);
  });

  it("gives valid chips and a title for any text", async () => {
    const words =
      "need not a the who at in for and or also CFO of head VP seed series B ex- Google Texas 50 people ( ) , . / + & 🌱 \n sell to our".split(
        " ",
      );
    const texts = fc.oneof(
      fc.string({ unit: "grapheme", maxLength: 250 }),
      fc.array(fc.constantFrom(...words), { maxLength: 120 }).map((some) => some.join(" ")),
    );
    const holds = async (description) => {
      const criteria = criteriaSchema.parse(criteriaOf(description));
      expect(titleFor(description, criteria).length).toBeLessThanOrEqual(MAX_GOAL_TITLE);
      await asksOf({ description, criteria });
    };
    await fc.assert(fc.asyncProperty(texts, holds), { seed: 7, numRuns: 1500 });
  });
});
