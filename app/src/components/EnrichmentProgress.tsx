import type { Progress } from "@networking/core";
import { counted } from "@/utils/words";
import { Bar } from "./Bar";
import { Card } from "./Card";
import { Column } from "./Layout";
import { Words } from "./Words";

export const isEnriching = ({ settled, total }: Progress): boolean => settled < total;

export function EnrichmentProgress({ progress }: { progress: Progress }) {
  const { settled, total, found } = progress;
  const label = `${settled} of ${total} enriched`;
  return (
    <Card>
      <Column
        gap="sm"
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={settled}
      >
        <Words variant="row">{label}</Words>
        <Bar share={total > 0 ? settled / total : 0} tone={isEnriching(progress) ? "accent" : "good"} />
      </Column>
      <Words variant="note" tone="quiet">{`Found a role or company for ${counted(found, "contact")}.`}</Words>
    </Card>
  );
}
