import type { Job } from "@networking/core";
import type { Profile } from "../src/matching/types";

type More = Partial<Omit<Profile, "company">> & {
  company?: Partial<NonNullable<Profile["company"]>>;
  experience?: Job[];
};

export function profileOf(currentRole: string, companyName: string, { company, ...more }: More = {}): Profile {
  return {
    currentRole,
    company: { name: companyName, news: [], ...company },
    experience: [],
    activity: [],
    sources: {},
    ...more,
  };
}
