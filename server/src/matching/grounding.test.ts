import { describe, expect, it } from "vitest";
import { profileOf } from "../../testing/profiles";
import { emptyCriteria } from "./goal/chips";
import { groundedReasons } from "./grounding";

const profile = profileOf("General Partner", "Northbeam Ventures", {
  experience: [
    {
      title: "Head of Product",
      company: "Tillwright",
      start: "2012-03",
      end: "2018-09",
      summary: "Grew the team to 40",
    },
  ],
  sources: { currentRole: "device" },
});
const goal = { description: "Raising $2M for a fintech app in Berlin", criteria: emptyCriteria() };
const reason = (text, quote = "General Partner", field = "currentRole") => ({
  kind: "experience",
  basis: "stated",
  criterion: "Investor",
  text,
  evidence: [{ field, quote, source: "provider" }],
});
const survives = (one) => groundedReasons([one], profile, goal).length === 1;

describe("the grounding check", () => {
  it.each([
    "Leads deals as General Partner, so can decide on your $2M round in Berlin.",
    "Spent six years running product at Tillwright and grew the team to 40.",
    "Is an investor at Northbeam Ventures.",
  ])("keeps: %s", (text) => {
    expect(survives(reason(text))).toBe(true);
  });

  it.each([
    "Worked at Goldman Sachs, so knows finance.",
    "Zorblatt trained this investor.",
    "Apple is a past employer.",
    "Was CFO before investing.",
    "Worked as a lawyer before investing.",
    "Has backed 25 startups.",
    "Spent nine years at Tillwright.",
    "Says “always lead the round”.",
    `Leads deals${" and more".repeat(20)}.`,
  ])("removes: %s", (text) => {
    expect(survives(reason(text))).toBe(false);
  });

  it.each([
    ["Managing Partner", "currentRole"],
    ["eneral Part", "currentRole"],
    ["General Partner", "company.name"],
    ["device", "sources.currentRole"],
    ["Object", "constructor.name"],
    ["", "currentRole"],
  ])("removes a reason that quotes “%s” from %s", (quote, field) => {
    expect(survives(reason("Leads deals.", quote, field))).toBe(false);
  });

  it("removes a reason with no evidence", () => {
    expect(survives({ ...reason("Leads deals."), evidence: [] })).toBe(false);
  });

  it("names the source that the profile has, not the one that a Scorer claims", () => {
    expect(groundedReasons([reason("Leads deals.")], profile, goal)[0].evidence[0].source).toBe("device");
  });
});
