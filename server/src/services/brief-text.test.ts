import { meetingTypeSchema } from "@networking/core";
import fc from "fast-check";
import { expect, test } from "vitest";
import { writeBrief } from "./brief-text";

const NOTHING_KNOWN = { experience: [], activity: [], sources: {} };
const MIRA = {
  currentRole: "General Partner",
  location: "Lisbon",
  company: {
    name: "Tagus Capital",
    industry: "Venture capital",
    sizeRange: "11-50",
    description: "Backs seed-stage payments companies",
    news: [
      { date: "2026-02-01", title: "Opens a Porto office", summary: "" },
      { date: "2026-11-03", title: "Closes its second fund", summary: "The fund is €80M." },
    ],
  },
  experience: [
    { title: "General Partner", company: "Tagus Capital", start: "2021-01", summary: "Leads seed deals." },
    { title: "VP Product", company: "Ledgerly", start: "2015-03", end: "2020-12" },
  ],
  activity: [{ date: "2027-01-02", text: "Open banking is just getting started" }],
  sources: {},
};
const brief = (profile, fields = {}) =>
  writeBrief({ fullName: "Mira Sousa", profile, meetingType: "investor", edition: 0, ...fields });

test("a full profile gives a summary, a point on each topic, and the news newest first", () => {
  expect(brief(MIRA)).toEqual({
    summary:
      "Mira Sousa has been General Partner at Tagus Capital since 2021, based in Lisbon. " +
      "Earlier work includes time as VP Product at Ledgerly (2015–2020). " +
      "Tagus Capital is in venture capital and has 11-50 people.",
    talkingPoints: [
      "On the General Partner role, the profile says “Leads seed deals.” Ask: What part",
      "On Tagus Capital, the profile says “Backs seed-stage payments companies”. Ask: Which stages",
      "On the time at Ledgerly, ask: What has that taught you",
      "In the news on 3 Nov 2026: “Closes its second fund”. Ask: Does that change",
      "Posted on 2 Jan 2027: “Open banking is just getting started”. Ask: How does that",
    ].map((start) => expect.stringContaining(start)),
    companyUpdates: ["3 Nov 2026: Closes its second fund. The fund is €80M.", "1 Feb 2026: Opens a Porto office."],
  });
});

test("the best reason for the goal is in the summary only, and the others lead talking points", () => {
  const reasons = [
    { kind: "responsibility", text: "Can decide on your round." },
    { kind: "experience", text: "Knows fintech first-hand." },
  ];
  const { summary, talkingPoints } = brief(MIRA, { goal: { title: "Seed round", reasons } });
  expect(summary).toMatch(/\nWhat matters for your goal “Seed round”: Can decide on your round\.$/);
  expect(talkingPoints[0]).toMatch(/^On the General Partner role, ask: /);
  expect(talkingPoints[2]).toMatch(/^Knows fintech first-hand\. Ask: /);
});

test("with nothing known it says so, and only asks questions", () => {
  expect(brief(NOTHING_KNOWN)).toEqual({
    summary: "No role or company is known for Mira Sousa. No company updates are known.",
    talkingPoints: Array(3).fill(expect.stringMatching(/^[^.]+\?$/)),
    companyUpdates: [],
  });
});

test.each([MIRA, NOTHING_KNOWN])("no two meeting types share a talking point", (profile) => {
  const points = meetingTypeSchema.options.flatMap((meetingType) => brief(profile, { meetingType }).talkingPoints);
  expect(new Set(points).size).toBe(points.length);
});

test("however long the facts, the summary starts with the role and has at most 150 words", () => {
  const text = fc.lorem({ maxCount: 300, size: "max" });
  const optional = (value) => fc.option(value, { nil: undefined });
  const profiles = fc.record({
    currentRole: text,
    headline: optional(text),
    location: optional(text),
    company: optional(fc.record({ name: text, industry: optional(text), description: text, news: fc.constant([]) })),
    experience: fc.array(fc.record({ title: text, company: text, end: optional(fc.constant("2020-01")) })),
    activity: fc.array(fc.record({ date: fc.constant("2027-01-01"), text })),
  });
  const property = fc.property(profiles, text, fc.nat(9), (profile, fullName, edition) => {
    const { summary, talkingPoints } = brief(profile, { fullName, edition });
    expect(summary.split(/\s+/).length).toBeLessThanOrEqual(150);
    expect(summary.split(". ")[0]).toContain(profile.currentRole.split(" ")[0]);
    expect([3, 4, 5]).toContain(talkingPoints.length);
  });
  fc.assert(property, { seed: 2027 });
});
