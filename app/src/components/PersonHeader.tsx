import type { PersonSummary } from "@networking/core";
import { ENRICHMENT_TAGS } from "./ContactRow";
import { Avatar } from "./Identity";
import { Column, Row } from "./Layout";
import { SourceTag } from "./RecommendationCard";
import { Tag } from "./Tag";
import { Words } from "./Words";

/** A card knows less of a person than their profile does, and stands in until that has loaded. */
export function PersonHeader({ person }: { person: Partial<PersonSummary> & Pick<PersonSummary, "fullName"> }) {
  const { fullName, headline, currentRole, companyName, location, isContact, enrichment } = person;
  const showsRole = currentRole && !headline?.includes(currentRole);
  return (
    <Column>
      <Row gap="md" align="flex-start">
        <Avatar name={fullName} />
        <Column gap="none" fill>
          <Words role="heading" variant="title" selectable>
            {fullName}
          </Words>
          {!!showsRole && <Words>{currentRole}</Words>}
          {!!headline && <Words tone={showsRole ? "quiet" : "text"}>{headline}</Words>}
        </Column>
      </Row>
      <Row wrap>
        {!!companyName && <Tag icon="building-2" tone="text" label={companyName} />}
        {!!location && <Tag icon="map-pin" label={location} />}
        {isContact !== undefined && <SourceTag isContact={isContact} />}
        {enrichment && enrichment !== "enriched" && <Tag icon="scan-search" {...ENRICHMENT_TAGS[enrichment]} />}
      </Row>
    </Column>
  );
}
