import type { Feed, Recommendation } from "@networking/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { Awaiting, EmptyState } from "@/components/EmptyState";
import { Column } from "@/components/Layout";
import { Notice } from "@/components/Notice";
import { PageList } from "@/components/Page";
import { RecommendationCard } from "@/components/RecommendationCard";
import { Words } from "@/components/Words";
import { dailyCards, lacksToday, savedCards } from "@/logic/feed-view";
import type { LocalGoal } from "@/logic/with-edits";
import { useUser } from "@/stores/account";
import { dismissCard, requestTodaysBatch, toggleContacted, toggleSaved } from "@/stores/cards";
import { useOnline } from "@/stores/connection-store";
import { useImport } from "@/stores/contacts-store";
import { useWaitingEdits } from "@/stores/queue-store";
import { keepPeopleOf } from "@/stores/resources";
import { toastFailure } from "@/stores/toast-store";
import { useResource } from "@/stores/use-resource";
import { dateLabel, today } from "@/utils/calendar";
import { counted } from "@/utils/words";
import { useTask } from "../shared/use-task";
import { DismissReasonSheet } from "./DismissReasonSheet";
import { EmptyFeedState, FeedInPreparation } from "./EmptyFeedState";

const isWaiting = ({ emptyCause }: Feed) => emptyCause === "enriching";

export function GoalFeed({ goal, showsSaved }: { goal: LocalGoal; showsSaved: boolean }) {
  const navigation = useNavigation();
  const online = useOnline();
  const edits = useWaitingEdits();
  const dailyTime = useUser()?.dailyTime;
  const [explaining, setExplaining] = useState<Recommendation>();

  // The first batch must not be made from half of an upload, nor asked for before the server has the goal.
  const isUploading = useImport().activity !== undefined && !goal.lastBatchDate;
  const enabled = !isUploading && !goal.unsynced;
  const feed = useResource("feed", { id: goal.id, enabled, pollWhile: isWaiting });
  const saved = useResource("saved", { id: goal.id, enabled: enabled && showsSaved });
  const batch = feed.data?.recommendations;
  const cards = showsSaved
    ? savedCards(saved.data?.recommendations ?? [], batch ?? [], edits)
    : dailyCards(batch ?? [], edits);
  // Contacts come first whatever their fit, so the point where the scores start again is named.
  const firstNew = !showsSaved && cards[0]?.source === "contact" && cards.find(({ source }) => source === "new");

  useEffect(() => {
    if (batch && online) keepPeopleOf(batch).catch(() => {});
  }, [batch, online]);

  const pull = useTask(async () => {
    if (showsSaved) return saved.reload();
    if (enabled && lacksToday(feed.data, today())) await requestTodaysBatch(goal.id);
    if (enabled) await feed.reload();
  }, toastFailure);

  function header() {
    if (showsSaved || !feed.data || feed.data.emptyCause) return null;
    if (feed.failure && online && cards.length > 0) {
      const retry = { label: "Try again", busy: pull.busy, onPress: pull.run };
      return <Notice icon="circle-alert" tone="danger" text={feed.failure.message} actions={[retry]} />;
    }
    if (!lacksToday(feed.data, today())) {
      if (cards.length === 0) return null;
      return <Words variant="section" tone="quiet">{`Today · ${counted(cards.length, "person", "people")}`}</Words>;
    }
    return (
      <Notice
        icon="clock"
        text={`These are from ${dateLabel(feed.data.batchDate)}. New ones arrive daily at ${dailyTime}.`}
        actions={[online && { label: "Get today's now", busy: pull.busy, onPress: pull.run }]}
      />
    );
  }

  function empty() {
    if (showsSaved) {
      if (!saved.data && enabled)
        return <Awaiting what="your saved cards" failure={saved.failure} onRetry={saved.reload} />;
      return <EmptyState title="Nothing saved yet" body="Save a recommendation to keep it here for later." />;
    }
    if (isUploading) return <FeedInPreparation />;
    if (!online && (!feed.data || feed.data.emptyCause)) {
      return (
        <EmptyState title="Needs connection" body="Recommendations for this goal arrive when you're back online." />
      );
    }
    if (feed.data && !feed.failure) return <EmptyFeedState feed={feed.data} goalId={goal.id} />;
    return <Awaiting what="your recommendations" failure={feed.failure} onRetry={feed.reload} />;
  }

  return (
    <>
      <PageList
        testID="feed"
        data={cards}
        pull={pull}
        ListHeaderComponent={header()}
        ListEmptyComponent={empty()}
        renderItem={({ item: card }) => (
          <Column>
            {card === firstNew && (
              <Words variant="section" tone="quiet">
                Beyond your contacts
              </Words>
            )}
            <RecommendationCard
              card={card}
              onOpen={() => navigation.navigate("Person", { personId: card.personId, goalId: goal.id })}
              onSave={() => toggleSaved(card)}
              onDismiss={() => dismissCard(card, () => setExplaining(card))}
              onContacted={() => toggleContacted(card)}
            />
          </Column>
        )}
      />
      {explaining && <DismissReasonSheet card={explaining} onClose={() => setExplaining(undefined)} />}
    </>
  );
}
