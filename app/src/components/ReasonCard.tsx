import type { Person, Reason } from "@networking/core";
import { useState } from "react";
import { StyleSheet, Text } from "react-native";
import { quotationOf } from "@/logic/evidence";
import { colors, fonts, space } from "@/theme";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Tag, type TagProps } from "./Tag";
import { Words } from "./Words";

const KINDS: Record<Reason["kind"], TagProps> = {
  responsibility: { label: "Responsibility", icon: "briefcase" },
  experience: { label: "Experience", icon: "history" },
  company: { label: "Company", icon: "building-2" },
};

const BASES: Record<Reason["basis"], TagProps & { meaning: string }> = {
  stated: { label: "Stated", icon: "check", tone: "good", meaning: "Their profile says so." },
  typical: {
    label: "Typical",
    icon: "circle-dashed",
    tone: "caution",
    meaning: "Inferred from what is usual, and not confirmed for this person.",
  },
};

interface Props {
  reason: Reason;
  /** Lets each quote be shown among the words around it. */
  person?: Person;
}

function Proof({ reason, person }: Props) {
  const { meaning, ...basis } = BASES[reason.basis];
  return (
    <Column style={styles.proof}>
      {reason.evidence.map((evidence) => {
        const { before, quote, after, origin } = quotationOf(evidence, person);
        return (
          <Column key={`${evidence.field}:${quote}`} gap="xs" style={styles.quotation}>
            <Words tone="quiet" selectable>
              {before}
              <Text style={styles.quote}>{quote}</Text>
              {after}
            </Words>
            <Words variant="note" tone="quiet">
              {origin}
            </Words>
          </Column>
        );
      })}
      <Row>
        <Tag {...basis} />
        <Words variant="note" tone="quiet">
          {meaning}
        </Words>
      </Row>
      {reason.criterion !== "" && (
        <Row>
          <Tag label="You asked for" icon="target" />
          <Words variant="note">{reason.criterion}</Words>
        </Row>
      )}
    </Column>
  );
}

/** A reason, which opens to show what it rests on. */
export function ReasonCard({ reason, person }: Props) {
  const [open, setOpen] = useState(false);
  const kind = KINDS[reason.kind];
  return (
    <Card
      aria-label={`${kind.label}: ${reason.text} Evidence`}
      aria-expanded={open}
      onPress={() => setOpen(!open)}
      footer={open && <Proof reason={reason} person={person} />}
    >
      <Column gap="sm">
        <Row spread wrap>
          <Tag tone="text" {...kind} />
          <Row gap="xs">
            <Words variant="label" tone="accent">
              Evidence
            </Words>
            <Icon name={open ? "chevron-up" : "chevron-down"} tone="accent" size={16} />
          </Row>
        </Row>
        <Words variant="reason">{reason.text}</Words>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  proof: { padding: space.md, borderTopWidth: 1, borderColor: colors.outline },
  quotation: { paddingLeft: space.md, borderLeftWidth: 2, borderColor: colors.strongOutline },
  quote: { fontFamily: fonts.semibold, color: colors.text, backgroundColor: colors.marker },
});
