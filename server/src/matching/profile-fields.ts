import type { Evidence } from "@networking/core";
import type { Profile } from "./types";

/** The text at a path such as `company.description` or `experience.1.summary`. */
export function fieldText(profile: Profile, field: string): string | undefined {
  const value = field
    .split(".")
    .reduce<unknown>(
      (at, key) => (at instanceof Object && Object.hasOwn(at, key) ? Reflect.get(at, key) : undefined),
      profile,
    );
  return typeof value === "string" && !field.startsWith("sources") ? value : undefined;
}

export function sourceOfField({ sources }: Profile, field: string): Evidence["source"] {
  return (field === "currentRole" ? sources.currentRole : field === "company.name" && sources.company) || "provider";
}

/** Every text of the profile, by its path. */
export function allFields({ sources: _, ...facts }: Profile): [field: string, text: string][] {
  const walk = (value: unknown, path: string): [string, string][] =>
    typeof value === "string"
      ? [[path, value]]
      : Object.entries(value ?? {}).flatMap(([key, inner]) => walk(inner, path ? `${path}.${key}` : key));
  return walk(facts, "");
}

/** The position of the current job in the career history, or -1. */
export function currentJobIndex({ experience, company }: Profile): number {
  return experience.findIndex((job) => !job.end && (!company || job.company === company.name));
}
