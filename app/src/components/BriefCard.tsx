import type { Brief } from "@networking/core";
import { briefHeading, NO_COMPANY_UPDATES } from "@/logic/brief-text";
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

export function BriefCard({ brief, actions }: { brief: Brief; actions: Action[] }) {
  return (
    <Card testID="brief" footer={<ActionBar actions={actions} />}>
      <Words role="heading" aria-level={2} variant="heading">
        {briefHeading(brief)}
      </Words>
      <Words testID="brief-summary" selectable>
        {brief.summary}
      </Words>
      <Section title="Talking points">
        <Bullets lines={brief.talkingPoints} />
      </Section>
      <Section title="Company updates">
        {brief.companyUpdates.length > 0 ? (
          <Bullets lines={brief.companyUpdates} />
        ) : (
          <Words tone="quiet">{NO_COMPANY_UPDATES}</Words>
        )}
      </Section>
    </Card>
  );
}
