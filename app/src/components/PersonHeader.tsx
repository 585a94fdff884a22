import type { PersonSummary } from "@networking/core";
import { ENRICHMENT_TAGS } from "./ContactRow";
import { IconLine } from "./IconLine";
import { Avatar } from "./Identity";
import { Column, Row } from "./Layout";
import { SourceTag } from "./RecommendationCard";
import { Tag } from "./Tag";
import { Words } from "./Words";

const LONG_NAME = 36;

/** A card knows less of a person than their profile does, and stands in until that has loaded. */
export function PersonHeader({ person }: { person: Partial<PersonSummary> & Pick<PersonSummary, "fullName"> }) {
  const { fullName, headline, currentRole, companyName, location } = person;
  const showsRole = currentRole && !headline?.includes(currentRole);
  const showsCompany = companyName && !headline?.includes(companyName);
  return (
    <Column>
      <Row gap="md" align="flex-start">
        <Avatar name={fullName} />
        <Column gap="none" fill>
          <Words role="heading" variant={fullName.length > LONG_NAME ? "heading" : "title"} selectable>
            {fullName}
          </Words>
          {!!showsRole && <Words>{currentRole}</Words>}
          {!!headline && <Words tone={showsRole ? "quiet" : "text"}>{headline}</Words>}
        </Column>
      </Row>
      {!!(showsCompany || location) && (
        <Column gap="xs">
          {!!showsCompany && <IconLine icon="building-2" tone="quiet" text={companyName} />}
          {!!location && <IconLine icon="map-pin" tone="quiet" text={location} />}
        </Column>
      )}
    </Column>
  );
}

export function PersonTags({ person: { isContact, enrichment } }: { person: PersonSummary }) {
  return (
    <Row wrap style={{ flexShrink: 1 }}>
      {enrichment !== "enriched" && <Tag icon="scan-search" {...ENRICHMENT_TAGS[enrichment]} />}
      <SourceTag isContact={isContact} />
    </Row>
  );
}
