import type { ContactMethod } from "@networking/core";
import { outreachLink } from "@/logic/outreach-link";
import type { IconName } from "@/theme";
import { Button } from "./Button";
import { Card } from "./Card";
import { Column, Row } from "./Layout";
import { Tag } from "./Tag";
import { Words } from "./Words";

const WAYS: Record<ContactMethod["type"], { label: string; icon: IconName }> = {
  email: { label: "Mail", icon: "mail" },
  phone: { label: "Call", icon: "phone" },
  profile_url: { label: "Open profile", icon: "external-link" },
};

interface Props {
  methods: ContactMethod[];
  onOpen: (method: ContactMethod) => void;
  onCopy: (value: string) => void;
}

export function ContactMethods({ methods, onOpen, onCopy }: Props) {
  if (methods.length === 0) return <Words tone="quiet">No email, phone number or profile is known.</Words>;
  return methods.map((method) => {
    const { id, type, value, verified } = method;
    const { label, icon } = WAYS[type];
    return (
      <Card key={id}>
        <Row>
          <Column gap="xs" fill>
            <Words tone={verified ? "text" : "quiet"} selectable>
              {value.replace(/^https?:\/\/(www\.)?/, "")}
            </Words>
            {verified && (
              <Row>
                <Tag label="Verified" icon="badge-check" tone="good" />
              </Row>
            )}
          </Column>
          <Button variant="quiet" iconOnly icon="copy" label={`Copy ${value}`} onPress={() => onCopy(value)} />
          {outreachLink(method) && (
            <Button
              variant="secondary"
              iconOnly
              icon={icon}
              label={`${label} ${value}`}
              onPress={() => onOpen(method)}
            />
          )}
        </Row>
      </Card>
    );
  });
}
