import Papa from "papaparse";
import type { ProviderProfile } from "../server/src/providers/types";

/** What a professional network's connections export would say about these people. */
export function connectionsFile(people: readonly Omit<ProviderProfile, "ref">[]): Buffer {
  const fields = ["First Name", "Last Name", "URL", "Email Address", "Company", "Position", "Connected On"];
  const data = people.map(({ fullName, profileUrl, emails, company, currentRole }) => {
    const [first, ...rest] = fullName.split(" ");
    return [first, rest.join(" "), profileUrl, emails?.[0]?.value, company?.name, currentRole, "14 Mar 2024"];
  });
  return Buffer.from(Papa.unparse({ fields, data }));
}

export const directoryFile = (profiles: readonly ProviderProfile[]): string =>
  profiles.map((profile) => `${JSON.stringify(profile)}\n`).join("");
