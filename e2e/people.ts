import type { ProviderProfile } from "../server/src/providers/types";

export const SEED_GOAL = "Raising a seed round for a fintech app";

function person(fullName: string, currentRole: string, name: string, email: string): ProviderProfile {
  return {
    ref: email,
    fullName,
    currentRole,
    company: { name, news: [] },
    emails: [{ value: email, verified: false }],
  };
}

export const INVESTOR = {
  ref: "renee",
  fullName: "Renée Falk",
  currentRole: "General Partner",
  headline: "Backing fintech founders early",
  location: "New York, United States",
  emails: [{ value: "renee@brightmoor.example", verified: true }],
  phones: [{ value: "+12125550150", verified: false }],
  profileUrl: "https://profiles.example/in/renee-falk",
  company: {
    name: "Brightmoor Ventures",
    domain: "brightmoor.example",
    industry: "Venture capital",
    sizeRange: "11-50",
    description: "Brightmoor Ventures backs seed-stage fintech and payments companies.",
    news: [
      { title: "Brightmoor closes its second fund", date: "2027-02-10", summary: "It will make twenty seed deals." },
    ],
  },
  experience: [
    { title: "General Partner", company: "Brightmoor Ventures", start: "2020-03", summary: "Leads seed rounds." },
    {
      title: "VP Product",
      company: "Tillgate Payments",
      start: "2013-01",
      end: "2020-02",
      summary: "Built a fintech app.",
    },
  ],
} satisfies ProviderProfile;

export const SELLER = person("Victor Hale", "VP Sales", "Corvane Software", "victor@corvane.example");
export const STRANGER = person("Uma Castell", "Seed Investor", "Dunlin Capital", "uma@dunlin.example");
