import { type Criteria, criteriaSchema } from "@networking/core";

export type ChipKind = keyof Criteria;
export interface GoalChip {
  kind: ChipKind;
  text: string;
}

export const CHIP_KINDS: Record<ChipKind, { label: string; example: string }> = {
  roles: { label: "Role", example: "Angel investor" },
  industries: { label: "Industry", example: "Fintech" },
  seniority: { label: "Seniority", example: "Director" },
  stage: { label: "Stage", example: "Seed" },
  regions: { label: "Region", example: "Berlin" },
  companies: { label: "Company", example: "Stripe" },
  background: { label: "Background", example: "Has sold a company" },
  exclude: { label: "Exclude", example: "Recruiters" },
};
export const chipKinds = Object.keys(CHIP_KINDS) as ChipKind[];

export const NOT_UNDERSTOOD = "We couldn't tell whom this goal needs. Add a chip, such as a role or an industry.";

const textsOf = (criteria: Criteria, kind: ChipKind): string[] => [criteria[kind] ?? []].flat();

export const chipsOf = (criteria: Criteria): GoalChip[] =>
  chipKinds.flatMap((kind) => textsOf(criteria, kind).map((text) => ({ kind, text })));

/** A goal has one stage, so a new one replaces the old. */
const withTexts = (criteria: Criteria, kind: ChipKind, texts: string[]): Criteria => ({
  ...criteria,
  [kind]: kind === "stage" ? texts.at(-1) : texts,
});

export const withoutChip = (criteria: Criteria, { kind, text }: GoalChip): Criteria =>
  withTexts(
    criteria,
    kind,
    textsOf(criteria, kind).filter((other) => other.toLowerCase() !== text.toLowerCase()),
  );

export function withChip(criteria: Criteria, { kind, text }: GoalChip): { criteria?: Criteria; error?: string } {
  const chip = { kind, text: text.trim() };
  if (!chip.text) return { error: "Type a word or two" };
  const others = textsOf(withoutChip(criteria, chip), kind);
  const parsed = criteriaSchema.safeParse(withTexts(criteria, kind, [...others, chip.text]));
  return { criteria: parsed.data, error: parsed.error?.issues[0]?.message };
}
