import type { ChangeEvent } from "@networking/core";
import { instantLabel } from "@/utils/calendar";
import { joined } from "@/utils/words";
import { type Action, ActionBar } from "./ActionBar";
import { Card } from "./Card";
import { IconLine } from "./IconLine";
import { Identity } from "./Identity";
import { Tag } from "./Tag";
import { Words } from "./Words";

const TYPES: Record<ChangeEvent["type"], string> = {
  role: "Role change",
  company: "Company change",
  funding_news: "Funding news",
  activity: "New post",
};

interface Props {
  change: ChangeEvent;
  onOpen: () => void;
  onReconnect: () => void;
  onToggleRead: () => void;
}

export function ChangeCard({ change, onOpen, onReconnect, onToggleRead }: Props) {
  const { personName, type, oldValue, newValue, news, relevance, read } = change;
  const marking = read ? "Mark as unread" : "Mark as read";
  const actions: Action[] = [
    { label: "Reconnect", spoken: `Reconnect with ${personName}`, icon: "mail", tone: "accent", onPress: onReconnect },
    { label: marking, spoken: `${marking}: ${personName}`, icon: "check", onPress: onToggleRead },
    { label: "Open", spoken: `Open ${personName}`, icon: "arrow-right", onPress: onOpen },
  ];
  return (
    <Card silent onPress={onOpen} footer={<ActionBar actions={actions} />}>
      <Identity
        name={personName}
        details={[joined([TYPES[type], instantLabel(change.detectedAt)])]}
        trailing={!read && <Tag label="Unread" tone="accent" />}
      />
      {type === "activity" ? (
        <Words variant="reason">{`“${newValue}”`}</Words>
      ) : (
        <Words variant="row">{joined([oldValue, newValue], " → ")}</Words>
      )}
      {type === "activity" && !!oldValue && (
        <Words variant="note" tone="quiet" numberOfLines={2}>{`Before: “${oldValue}”`}</Words>
      )}
      {!!news && <Words tone="quiet">{news}</Words>}
      {relevance.map(({ goalId, why }) => (
        <IconLine key={goalId} icon="target" iconTone="accent" text={why} />
      ))}
    </Card>
  );
}
