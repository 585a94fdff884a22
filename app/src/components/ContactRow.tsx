import type { EnrichmentState, PersonSummary } from "@networking/core";
import { memo } from "react";
import { joined } from "@/utils/words";
import { Card } from "./Card";
import { Identity } from "./Identity";
import { Tag, type TagProps } from "./Tag";

export const ENRICHMENT_TAGS: Record<EnrichmentState, TagProps> = {
  none: { label: "Not enriched" },
  pending: { label: "Pending", tone: "caution" },
  enriched: { label: "Enriched", tone: "good" },
  not_found: { label: "Not found" },
  failed: { label: "Failed", tone: "attention" },
};

interface Props {
  person: PersonSummary;
  onOpen: (personId: string) => void;
}

export const ContactRow = memo(function ContactRow({ person, onOpen }: Props) {
  const { id, fullName, currentRole, companyName, enrichment } = person;
  const tag = ENRICHMENT_TAGS[enrichment];
  return (
    <Card aria-label={joined([fullName, currentRole, companyName, tag.label], ", ")} onPress={() => onOpen(id)}>
      <Identity name={fullName} details={[currentRole, companyName]} lines={1} trailing={<Tag {...tag} />} />
    </Card>
  );
});
