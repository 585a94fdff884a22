import { useRef } from "react";
import { StyleSheet } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { goalTitle } from "@/logic/goal-form";
import type { LocalGoal } from "@/logic/with-edits";
import { space } from "@/theme";
import { counted, joined } from "@/utils/words";
import { Button } from "./Button";
import { Card } from "./Card";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Tag } from "./Tag";
import { Words } from "./Words";

interface Props {
  goal: LocalGoal;
  onOpen: () => void;
  onToggleArchived: () => void;
  onDelete: () => void;
}

export function GoalRow({ goal, onOpen, onToggleArchived, onDelete }: Props) {
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiped = useRef(false);
  const isActive = goal.status === "active";
  const title = goalTitle(goal);
  const status = isActive ? "Active" : "Archived";
  const archiving = isActive ? "Archive" : "Restore";
  const today = goal.lastBatchDate ? `${counted(goal.todayCount, "recommendation")} today` : "No recommendations yet";
  const count = isActive && today;
  const sync = goal.unsynced && "Waiting to sync";

  const closingFirst = (action: () => void) => () => {
    swipeable.current?.close();
    action();
  };

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      // A mouse that has swiped the row also clicks it.
      onSwipeableOpenStartDrag={() => {
        isSwiped.current = true;
      }}
      onSwipeableClose={() => {
        isSwiped.current = false;
      }}
      renderRightActions={() => (
        <Row align="stretch" style={styles.actions}>
          <Button
            variant="secondary"
            label={archiving}
            spoken={`${archiving} ${title}`}
            onPress={closingFirst(onToggleArchived)}
          />
          <Button variant="danger" label="Delete" spoken={`Delete ${title}`} onPress={closingFirst(onDelete)} />
        </Row>
      )}
    >
      <Card aria-label={joined([title, status, count, sync], ", ")} onPress={() => isSwiped.current || onOpen()}>
        <Row>
          <Column gap="sm" fill>
            <Words variant="row" tone={isActive ? "text" : "quiet"} numberOfLines={3}>
              {title}
            </Words>
            <Row wrap>
              <Tag label={status} tone={isActive ? "good" : "quiet"} />
              {sync && <Tag label={sync} tone="caution" />}
              <Words variant="note" tone="quiet">
                {count}
              </Words>
            </Row>
          </Column>
          <Icon name="chevron-right" />
        </Row>
      </Card>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { paddingLeft: space.sm },
});
