import { hasCriteria } from "@networking/core";
import { useNavigation } from "@react-navigation/native";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Layout";
import { Section } from "@/components/Page";
import { Tag } from "@/components/Tag";
import { Words } from "@/components/Words";
import { chipsOf, NOT_UNDERSTOOD } from "@/logic/chips";
import { activeGoals, goalTitle } from "@/logic/goal-form";
import { useGoals } from "@/stores/goals";

/** Shows how the first goal was understood, before its first batch is made. */
export function GoalSummary() {
  const navigation = useNavigation();
  const goal = activeGoals(useGoals().data ?? [])[0];
  if (!goal || goal.unsynced) return null;
  return (
    <Section title="Looking for">
      <Card onPress={() => navigation.navigate("GoalEditor", { goalId: goal.id })}>
        <Row spread>
          <Words variant="row">{goalTitle(goal)}</Words>
          <Row gap="xs">
            <Icon name="pencil" tone="accent" size={14} />
            <Words variant="label" tone="accent">
              Edit
            </Words>
          </Row>
        </Row>
        <Row wrap>
          {chipsOf(goal.criteria).map(({ kind, text }) => (
            <Tag key={kind + text} tone="text" label={kind === "exclude" ? `Not: ${text}` : text} />
          ))}
          {!hasCriteria(goal.criteria) && <Words tone="caution">{NOT_UNDERSTOOD}</Words>}
        </Row>
      </Card>
    </Section>
  );
}
