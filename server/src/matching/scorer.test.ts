import { fitScoreOf, MAX_REASON_LENGTH, STRONG_FIT } from "@networking/core";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { profileOf } from "../../testing/profiles";
import { loadMatching } from ".";
import { groundedReasons } from "./grounding";
import { occupationList } from "./knowledge/occupations";
import type { Matching } from "./types";

const PEOPLE = {
  investor: profileOf("General Partner", "Northbeam Ventures"),
  lawyer: profileOf("Partner, Employment", "Harlow, Pike & Dunn LLP"),
  hospitalCio: profileOf("SVP & CIO", "St. Brigid's Hospital", { location: "Fort Worth, TX" }),
  farCio: profileOf("CIO", "Tagus Hospital", { location: "Lisbon, Portugal" }),
  nurse: profileOf("Registered Nurse", "St. Brigid's Hospital", { location: "Fort Worth, TX" }),
  assistant: profileOf("Executive Assistant to the CIO", "St. Brigid's Hospital"),
  hydrogeologist: profileOf("Senior Hydrogeologist", "Karst Partners"),
  designer: profileOf("Graphic Designer", "Freelance"),
  atStripe: profileOf("Risk Analyst", "Stripe"),
  fintechInvestor: profileOf("Partner", "Tidewater Seed", {
    company: { industry: "Venture Capital", description: "Backs seed-stage fintech and payments companies" },
    experience: [
      { title: "Partner", company: "Tidewater Seed", start: "2019-01", summary: "Lead seed rounds in fintech" },
      {
        title: "Head of Product",
        company: "Tillwright",
        start: "2012-03",
        end: "2018-09",
        summary: "Built a fintech payments product",
      },
    ],
  }),
};

describe.each([
  ["with the sentence model", true],
  ["on written knowledge alone", false],
])("the default engine %s", (_, sentenceModel) => {
  let matching: Matching;
  beforeAll(async () => {
    matching = await loadMatching({ sentenceModel, log: () => {} });
  });
  afterAll(() => matching.close());

  async function cardsFor(description, { people = PEOPLE, edit = {} } = {}) {
    const traits = await matching.reader.read(Object.values(people));
    const candidates = Object.entries(people).map(([id, profile], at) => ({ id, profile, traits: traits[at] }));
    const goal = { description, criteria: { ...(await matching.parser.parse(description)).criteria, ...edit } };
    const explained = await matching.scorer.explain(goal, await matching.scorer.score(goal, candidates));
    const cards = explained.filter(({ reasons }) => reasons.length > 0);
    for (const { reasons, candidate } of cards)
      expect(groundedReasons(reasons, candidate.profile, goal)).toEqual(reasons);
    return Object.fromEntries(cards.map((card) => [card.candidate.id, { ...card, fit: fitScoreOf(card.scores) }]));
  }

  it("finds investors for a round, the better match first, and nobody else", async () => {
    expect(Object.keys(await cardsFor("Raising a seed round for a fintech app"))).toEqual([
      "fintechInvestor",
      "investor",
    ]);
  });

  it("gives all three kinds of reason where the profile supports them", async () => {
    const { fintechInvestor } = await cardsFor("Raising a seed round for a fintech app");
    expect(fintechInvestor.reasons.map(({ kind }) => kind).sort()).toEqual(["company", "experience", "responsibility"]);
    expect(fintechInvestor.reasons.map(({ basis }) => basis)).toEqual(["stated", "stated", "stated"]);
    expect(fintechInvestor.gaps).toEqual([]);
  });

  it("words what a bare title implies as usual, and lists what is not known", async () => {
    const { investor } = await cardsFor("Raising a seed round for a fintech app");
    expect(investor.reasons[0]).toMatchObject({
      kind: "responsibility",
      basis: "typical",
      text: expect.stringMatching(/usually.*seed round/),
    });
    expect(investor.gaps).toContain("Stage not known");
  });

  it("gives a nurse nothing for her hospital, and an assistant nothing for the CIO", async () => {
    const cards = await cardsFor("hospital CIOs in Texas");
    expect(Object.keys(cards)).toEqual(["hospitalCio", "farCio"]);
    expect(cards.hospitalCio.fit).toBeGreaterThanOrEqual(STRONG_FIT);
    expect(cards.farCio.fit).toBeLessThan(STRONG_FIT);
    expect(cards.farCio.gaps).toEqual(["In Lisbon, Portugal, not Texas"]);
  });

  it("finds the same job under another title", async () => {
    const cards = await cardsFor("I want to talk to a hydrologist");
    expect(Object.keys(cards)).toEqual(["hydrogeologist"]);
    expect(cards.hydrogeologist.fit).toBeGreaterThanOrEqual(STRONG_FIT);
  });

  it("lets the open sides follow a named company", async () => {
    const { atStripe, ...others } = await cardsFor("someone at Stripe");
    expect(Math.min(...Object.values(atStripe.scores))).toBeGreaterThanOrEqual(0.6);
    expect(others).toEqual({});
  });

  it("serves both of two asks", async () => {
    const { lawyer, designer } = await cardsFor("need a lawyer and also a graphic designer");
    expect([lawyer.ask, designer.ask]).toEqual([0, 1]);
  });

  it("never shows an excluded person", async () => {
    expect(Object.keys(await cardsFor("hospital CIOs, not in Portugal"))).toEqual(["hospitalCio"]);
  });

  it("follows edited chips, not the description", async () => {
    const edit = { roles: ["Graphic designer"], industries: [], stage: undefined };
    const cards = await cardsFor("Raising a seed round for a fintech app", { edit });
    expect(Object.keys(cards)).toEqual(["designer"]);
    expect(cards.designer.reasons[0].text).not.toMatch(/round|raise|fund/);
  });

  it("serves the plainest goal for every occupation that it lists, and one that it does not", async () => {
    const missed = [];
    for (const name of [...occupationList.map((occupation) => occupation.name), "Campanologist"]) {
      const { person } = await cardsFor(`I want to talk to a ${name.toLowerCase()}`, {
        people: { person: profileOf(name, "Quorvel") },
      });
      if (!(person?.fit >= STRONG_FIT)) missed.push(`${name}: ${person?.fit}`);
    }
    expect(missed).toEqual([]);
  });

  it("keeps a reason within its limit for any title and company", async () => {
    const people = {
      long: profileOf(`Hydrologist, ${"Upper Catchment ".repeat(5)}`, `$& {aim} ${"Consolidated ".repeat(12)}`),
    };
    const { long } = await cardsFor("I want to talk to a hydrologist", { people });
    expect(long.reasons[0].text.length).toBeLessThanOrEqual(MAX_REASON_LENGTH);
  });
});

it("says so, and works on, where the sentence model can't be loaded", async () => {
  const lines = [];
  const matching = await loadMatching({ modelDir: "no-such-folder", log: (line) => lines.push(line) });
  expect(matching.sentenceModel).toBe("absent");
  expect(lines).toEqual([expect.stringContaining("could not be loaded")]);
  expect(await matching.reader.read([PEOPLE.nurse])).toHaveLength(1);
});
