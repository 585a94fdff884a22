import { hasCriteria, MAX_GOAL_TITLE } from "@networking/core";
import { type NavigationAction, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Keyboard } from "react-native";
import { Button } from "@/components/Button";
import { CriteriaEditor } from "@/components/CriteriaEditor";
import { Awaiting, EmptyState } from "@/components/EmptyState";
import { ErrorText, Field } from "@/components/Field";
import { GoalDescriptionField } from "@/components/GoalDescriptionField";
import { Column, Row } from "@/components/Layout";
import { Notice } from "@/components/Notice";
import { Page, PageScroll, Section } from "@/components/Page";
import { ToggleRow } from "@/components/SettingRow";
import { Confirmation } from "@/components/Sheet";
import { NOT_UNDERSTOOD } from "@/logic/chips";
import { savedMessage } from "@/logic/goal-form";
import type { ScreenProps } from "@/navigation/routes";
import { useUser } from "@/stores/account";
import { chooseGoal } from "@/stores/goals";
import { showToast } from "@/stores/toast-store";
import { today } from "@/utils/calendar";
import { GoalLimitSheet } from "./GoalLimitSheet";
import { useGoalActions } from "./use-goal-actions";
import { useGoalForm } from "./use-goal-form";

export function GoalEditorScreen({ navigation, route }: ScreenProps<"GoalEditor">) {
  const goalId = route.params?.goalId;
  const user = useUser();
  const form = useGoalForm(goalId, (outcome) => {
    Keyboard.dismiss();
    showToast(savedMessage(outcome, form.saved?.lastBatchDate === today()));
  });
  const { saved, values, errors, change, isDirty } = form;
  const [isDeleted, setDeleted] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction>();
  const { toggleArchived, askToDelete, sheets } = useGoalActions(() => setDeleted(true));

  usePreventRemove(isDirty && !isDeleted, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  function showFeed(id: string) {
    chooseGoal(id);
    navigation.popTo("Tabs", { screen: "Feed" });
  }

  if (goalId && !saved && !isDirty) {
    const { data, failure, reload } = form.goals;
    return (
      <Page title="Goal" onBack={navigation.goBack}>
        <PageScroll>
          {data ? (
            <EmptyState title="This goal is gone" body="It has been deleted." />
          ) : (
            <Awaiting what="this goal" failure={failure} onRetry={reload} />
          )}
        </PageScroll>
        {sheets}
      </Page>
    );
  }

  const canShowFeed = saved?.status === "active" && !isDirty && user?.onboardingDone && hasCriteria(saved.criteria);
  const mainAction = canShowFeed ? (
    <Button label="See recommendations" onPress={() => showFeed(saved.id)} />
  ) : (
    <Button label="Save goal" busy={form.save.busy} disabled={saved && !isDirty} onPress={form.save.run} />
  );

  return (
    <Page
      title={saved ? "Edit goal" : "New goal"}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorText message={errors.form} />
          {mainAction}
        </>
      }
    >
      <PageScroll>
        <Column>
          <GoalDescriptionField
            value={values.description}
            error={errors.description}
            onChange={(description) => change({ description })}
          />
          <Field
            label="Title (optional)"
            placeholder="Written for you if left blank"
            limit={MAX_GOAL_TITLE}
            value={values.title}
            error={errors.title}
            onChangeText={(title) => change({ title })}
          />
        </Column>
        {saved && (
          <Section title="Looking for">
            {saved.unparsed && !form.save.busy && (
              <Notice
                icon="wifi-off"
                tone="caution"
                text="Needs connection. Your words become chips once this goal has synced."
              />
            )}
            {!saved.unparsed && !hasCriteria(values.criteria) && <Notice tone="caution" text={NOT_UNDERSTOOD} />}
            {/* A chip added before the first parse would replace all that the parse finds. */}
            {(!saved.unparsed || hasCriteria(saved.criteria)) && (
              <CriteriaEditor criteria={values.criteria} onChange={(criteria) => change({ criteria })} />
            )}
          </Section>
        )}
        <ToggleRow
          label="Include new people"
          helper={
            user?.includeNewPeople
              ? "Suggests people you don't know yet, when few of your contacts fit."
              : "New people are turned off for all goals in Settings."
          }
          value={values.includeNewPeople}
          onChange={(includeNewPeople) => change({ includeNewPeople })}
        />
        {saved && (
          <Row wrap>
            <Button
              grow
              variant="secondary"
              label={saved.status === "active" ? "Archive goal" : "Restore goal"}
              onPress={() => toggleArchived(saved)}
            />
            <Button grow variant="danger" label="Delete goal" onPress={() => askToDelete(saved)} />
          </Row>
        )}
      </PageScroll>
      {sheets}
      {form.atLimit && <GoalLimitSheet onArchived={form.save.run} onClose={() => form.setAtLimit(false)} />}
      {leaving && (
        <Confirmation
          title="Discard your changes?"
          body="What you changed here isn't saved yet."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          onConfirm={() => {
            setLeaving(undefined);
            navigation.dispatch(leaving);
          }}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </Page>
  );
}
