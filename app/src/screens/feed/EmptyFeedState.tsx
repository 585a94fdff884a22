import type { Feed } from "@networking/core";
import { useNavigation } from "@react-navigation/native";
import type { ButtonProps } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { EnrichmentProgress, isEnriching } from "@/components/EnrichmentProgress";
import { Column } from "@/components/Layout";
import { emptyFeedOf, type FeedRemedy } from "@/logic/feed-view";
import { importFile, useImport } from "@/stores/contacts-store";
import { toastFailure } from "@/stores/toast-store";
import { useResource } from "@/stores/use-resource";
import { ImportStatus } from "../shared/ImportStatus";

export function FeedInPreparation() {
  const { data: progress } = useResource("progress", { pollWhile: isEnriching });
  const isUploading = useImport().activity !== undefined;
  return (
    <Column gap="none">
      <EmptyState title="Getting to know your contacts" body="Your recommendations appear as soon as this is done." />
      {isUploading || !progress?.total ? <ImportStatus /> : <EnrichmentProgress progress={progress} />}
    </Column>
  );
}

export function EmptyFeedState({ feed, goalId }: { feed: Feed; goalId: string }) {
  const navigation = useNavigation();
  const empty = emptyFeedOf(feed);
  if (!empty) return <FeedInPreparation />;

  const showContacts = () => navigation.navigate("Tabs", { screen: "Contacts" });
  const remedies: Record<FeedRemedy, ButtonProps> = {
    editGoal: { label: "Edit goal", onPress: () => navigation.navigate("GoalEditor", { goalId }) },
    contacts: { label: "Bring in contacts", onPress: showContacts },
    importFile: {
      label: "Import a file",
      onPress: () => importFile().then((started) => started && showContacts(), toastFailure),
    },
  };
  return <EmptyState title={empty.title} body={empty.body} action={empty.remedy && remedies[empty.remedy]} />;
}
