import type { Brief } from "@networking/core";
import { briefHeading, splitTalkingPoint } from "@/logic/brief-text";
import { type Action, ActionBar } from "./ActionBar";
import { Card } from "./Card";
import { Column, Row } from "./Layout";
import { Section } from "./Page";
import { Words } from "./Words";

export function Bullets({ lines }: { lines: string[] }) {
  return (
    <Column gap="sm" role="list">
      {lines.map((line) => (
        <Row key={line} role="listitem" align="flex-start">
          <Words aria-hidden tone="quiet" style={{ flexShrink: 0 }}>
            •
          </Words>
          <Words selectable>{line}</Words>
        </Row>
      ))}
    </Column>
  );
}

function TalkingPoint({ point }: { point: string }) {
  const { lead, question } = splitTalkingPoint(point);
  return (
    <Column gap="none" role="listitem">
      {lead && (
        <Words selectable variant="note" tone="quiet">
          {lead}
        </Words>
      )}
      <Words selectable>{question}</Words>
    </Column>
  );
}

export function BriefCard({ brief, actions }: { brief: Brief; actions: Action[] }) {
  return (
    <Card testID="brief" footer={<ActionBar actions={actions} />}>
      <Words role="heading" aria-level={2} variant="heading">
        {briefHeading(brief)}
      </Words>
      <Column gap="sm" testID="brief-summary">
        {brief.summary.split("\n").map((paragraph) => (
          <Words key={paragraph} selectable>
            {paragraph}
          </Words>
        ))}
      </Column>
      <Section title="Talking points">
        <Column role="list">
          {brief.talkingPoints.map((point) => (
            <TalkingPoint key={point} point={point} />
          ))}
        </Column>
      </Section>
      {/* Where there are none, the summary says so. */}
      {brief.companyUpdates.length > 0 && (
        <Section title="Company updates">
          <Bullets lines={brief.companyUpdates} />
        </Section>
      )}
    </Card>
  );
}
