import { type Criteria, MAX_CHIP_LENGTH, MAX_CHIPS_PER_KIND } from "@networking/core";
import { capitalize, phraseKey } from "../text/words";

export const CHIP_LISTS = [
  "roles",
  "industries",
  "seniority",
  "regions",
  "companies",
  "background",
  "exclude",
] as const;

export const emptyCriteria = (): Criteria => ({
  roles: [],
  industries: [],
  seniority: [],
  regions: [],
  companies: [],
  background: [],
  exclude: [],
});

export const toChip = (label: string): string =>
  capitalize(label.replace(/\s+/g, " ")).slice(0, MAX_CHIP_LENGTH).trim();
export const hasChip = (chips: readonly string[], chip: string): boolean =>
  chips.some((other) => phraseKey(other) === phraseKey(chip));

export function addChips(chips: string[], labels: readonly string[]): void {
  for (const chip of labels.map(toChip)) {
    if (chip && chips.length < MAX_CHIPS_PER_KIND && !hasChip(chips, chip)) chips.push(chip);
  }
}

export function mergeCriteria(asks: readonly { criteria: Criteria }[]): Criteria {
  const merged = emptyCriteria();
  for (const { criteria } of asks) {
    for (const list of CHIP_LISTS) addChips(merged[list], criteria[list]);
    if (criteria.stage) merged.stage ??= criteria.stage;
  }
  return merged;
}
