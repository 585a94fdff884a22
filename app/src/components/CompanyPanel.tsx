import type { CompanyFacts } from "@networking/core";
import { dateLabel } from "@/utils/calendar";
import { joined } from "@/utils/words";
import { Card } from "./Card";
import { Column, Row } from "./Layout";
import { Tag } from "./Tag";
import { Words } from "./Words";

const NEWS_SHOWN = 5;

export function CompanyPanel({ company }: { company: CompanyFacts }) {
  const { name, industry, sizeRange, fundingStage, description } = company;
  const headcount = sizeRange && (/[\d+]$/.test(sizeRange) ? `${sizeRange} people` : sizeRange);
  const facts = [...new Set([industry, headcount, fundingStage])].flatMap((fact) => fact || []);
  const news = [...company.news].sort((a, b) => b.date.localeCompare(a.date)).slice(0, NEWS_SHOWN);
  return (
    <Card>
      <Column gap="sm">
        <Words variant="row">{name}</Words>
        {facts.length > 0 && (
          <Row wrap>
            {facts.map((fact) => (
              <Tag key={fact} label={fact} />
            ))}
          </Row>
        )}
        {!!description && <Words>{description}</Words>}
      </Column>
      {news.map(({ title, date, summary }) => (
        <Column key={date + title} gap="xs">
          <Words variant="label" tone="quiet">
            {joined(["News", dateLabel(date)])}
          </Words>
          <Words>{title}</Words>
          {!!summary && (
            <Words variant="note" tone="quiet">
              {summary}
            </Words>
          )}
        </Column>
      ))}
      {news.length === 0 && (
        <Words variant="note" tone="quiet">
          No recent news is known.
        </Words>
      )}
    </Card>
  );
}
