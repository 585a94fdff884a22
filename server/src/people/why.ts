import type { Reason } from "@networking/core";
import type { Profile } from "../matching/types";
import { isSameValue } from "./changes";
import type { Change } from "./person";

type Type = Change["type"];

const MOMENTS: Record<Type, string> = {
  role: "a new role is a natural time to reconnect, while priorities are still being set",
  company: "a move is a natural time to reconnect, as people new to a company tend to want new conversations",
  funding_news: "a new funding stage usually brings new plans and budgets, so now is a good time to reconnect",
  activity: "a new post gives you something specific to open with, so now is a good time to reconnect",
};

/** The profile field that a change of each type is in. */
const FIELDS: Record<Type, string> = {
  role: "currentRole",
  company: "company",
  funding_news: "company",
  activity: "activity",
};

/** False once a later change has overtaken this one. */
export function stillHolds({ type, newValue }: Pick<Change, "type" | "newValue">, profile: Profile): boolean {
  const { currentRole, company } = profile;
  const now = { role: currentRole, company: company?.name, funding_news: company?.fundingStage, activity: newValue }[
    type
  ];
  return now !== undefined && isSameValue(type, now, newValue);
}

/** Why now, then why this person: the reason that quotes what has changed, else the best. No reason, no line. */
export function whyLine(type: Type, goalTitle: string, reasons: Reason[]): string | undefined {
  const reason =
    reasons.find(({ evidence }) => evidence.some(({ field }) => field.startsWith(FIELDS[type]))) ?? reasons[0];
  return reason && `For “${goalTitle}”, ${MOMENTS[type]}. ${reason.text}`;
}
