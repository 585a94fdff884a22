import type { Recommendation } from "@networking/core";
import { counted, joined } from "@/utils/words";
import { type Action, ActionBar } from "./ActionBar";
import { Card } from "./Card";
import { FitBadge } from "./FitScore";
import { Identity } from "./Identity";
import { Row } from "./Layout";
import { Tag } from "./Tag";
import { Words } from "./Words";

interface Props {
  card: Recommendation;
  onOpen: () => void;
  onSave: () => void;
  onDismiss: () => void;
  onContacted: () => void;
}

export function SourceTag({ isContact }: { isContact: boolean }) {
  return isContact ? <Tag label="In your contacts" /> : <Tag label="New" tone="attention" />;
}

export function RecommendationCard({ card, onOpen, onSave, onDismiss, onContacted }: Props) {
  const { person, reasons, gaps, status } = card;
  const name = person.fullName;
  const actions: Action[] = [
    status === "saved"
      ? { label: "Saved", spoken: `Saved: ${name}. Unsave`, icon: "bookmark-check", tone: "good", onPress: onSave }
      : { label: "Save", spoken: `Save ${name}`, icon: "bookmark", onPress: onSave },
    { label: "Dismiss", spoken: `Dismiss ${name}`, icon: "x", onPress: onDismiss },
    status === "contacted"
      ? {
          label: "Contacted",
          spoken: `Contacted: ${name}. Unmark`,
          icon: "circle-check",
          tone: "good",
          onPress: onContacted,
        }
      : { label: "Mark contacted", spoken: `Mark contacted: ${name}`, icon: "check", onPress: onContacted },
    { label: "Open", spoken: `Open ${name}`, icon: "arrow-right", tone: "accent", onPress: onOpen },
  ];
  return (
    <Card testID="recommendation" silent onPress={onOpen} footer={<ActionBar actions={actions} />}>
      <Identity
        name={name}
        details={[person.currentRole, person.companyName]}
        trailing={<FitBadge fitScore={card.fitScore} />}
      />
      <Words variant="reason">{reasons[0]?.text}</Words>
      <Row spread wrap>
        <SourceTag isContact={card.source === "contact"} />
        <Words variant="note" tone="quiet">
          {joined([
            reasons.length > 1 && counted(reasons.length - 1, "more reason"),
            gaps.length > 0 && counted(gaps.length, "gap"),
          ])}
        </Words>
      </Row>
    </Card>
  );
}
