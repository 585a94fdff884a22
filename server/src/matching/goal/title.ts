import { type Criteria, MAX_GOAL_TITLE } from "@networking/core";
import { midSentence } from "../text/casing";
import { capitalize } from "../text/words";

/** A short goal is its own best title; a long one is named by whom it needs. */
export function titleFor(description: string, { roles, companies, industries, regions, background }: Criteria): string {
  const text = description.replace(/\s+/g, " ").trim().replace(/\.$/, "");
  if (text.length <= MAX_GOAL_TITLE) return capitalize(text);
  const [field] = [...industries, ...background].map(midSentence);
  const parts = [
    roles.slice(0, 2).map(midSentence).join(" and ") || "people",
    companies[0] ? ` at ${companies[0]}` : field && ` (${field})`,
    regions[0] && ` in ${regions[0]}`,
  ].filter((part) => part);
  for (let count = parts.length; count > Number(roles.length === 0); count--) {
    const title = parts.slice(0, count).join("");
    if (title.length <= MAX_GOAL_TITLE) return capitalize(title);
  }
  return capitalize(`${text.slice(0, MAX_GOAL_TITLE - 1).replace(/\s+\S*$|\p{Surrogate}$/u, "")}…`);
}
