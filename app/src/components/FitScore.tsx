import type { Recommendation, Scores } from "@networking/core";
import { StyleSheet } from "react-native";
import { isStrongFit } from "@/logic/feed-view";
import { colors, radius, size, space } from "@/theme";
import { Bar } from "./Bar";
import { Card } from "./Card";
import { Column, Row } from "./Layout";
import { Words } from "./Words";

const PARTS: [keyof Scores, string][] = [
  ["role", "Role"],
  ["experience", "Experience"],
  ["company", "Company"],
];

const toneOf = (fitScore: number) => (isStrongFit(fitScore) ? "good" : "caution");

export function FitBadge({ fitScore }: { fitScore: number }) {
  return (
    <Column gap="none" accessible role="img" aria-label={`Fit ${fitScore} of 100`} style={styles.badge}>
      <Words variant="heading" tone={toneOf(fitScore)}>
        {fitScore}
      </Words>
      <Words variant="note" tone="quiet" style={styles.unit}>
        fit
      </Words>
    </Column>
  );
}

/** The fit score beside its three parts. */
export function FitBreakdown({ fitScore, scores }: Pick<Recommendation, "fitScore" | "scores">) {
  const tone = toneOf(fitScore);
  const verdict = isStrongFit(fitScore) ? "Strong fit" : "Partial fit";
  return (
    <Card>
      <Row gap="lg">
        <Column gap="none" accessible role="img" aria-label={`${verdict}, ${fitScore} of 100`} style={styles.total}>
          <Words variant="figure" tone={tone}>
            {fitScore}
          </Words>
          <Words variant="label" tone="quiet">
            {verdict}
          </Words>
        </Column>
        <Column gap="sm" fill>
          {PARTS.map(([part, label]) => {
            const percent = `${Math.round(scores[part] * 100)}%`;
            return (
              <Column key={part} gap="xs" accessible role="img" aria-label={`${label} match ${percent}`}>
                <Row spread>
                  <Words variant="label">{label}</Words>
                  <Words variant="note" tone="quiet">
                    {percent}
                  </Words>
                </Row>
                <Bar share={scores[part]} tone={tone} />
              </Column>
            );
          })}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    minWidth: size.avatar,
    padding: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  unit: { marginTop: -3 },
  total: { alignItems: "center", minWidth: 80 },
});
