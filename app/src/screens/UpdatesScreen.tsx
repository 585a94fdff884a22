import type { ChangeEvent } from "@networking/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { ChangeCard } from "@/components/ChangeCard";
import { ContactMethods } from "@/components/ContactMethods";
import { Awaiting, EmptyState } from "@/components/EmptyState";
import { Page, PageList } from "@/components/Page";
import { Sheet } from "@/components/Sheet";
import { changeWithEdits } from "@/logic/with-edits";
import { copyAndSay, reachOut, usePerson } from "@/stores/people";
import { useWaitingEdits } from "@/stores/queue-store";
import { submitQuietly } from "@/stores/replay";
import { loadMore } from "@/stores/resources";
import { useResource } from "@/stores/use-resource";
import { useTask } from "./shared/use-task";

const mark = ({ id, personName }: ChangeEvent, read: boolean) =>
  submitQuietly({ call: "markUpdate", id, body: { read } }, personName);

function ReconnectSheet({ change, onClose }: { change: ChangeEvent; onClose: () => void }) {
  const { data: person, failure, reload } = usePerson(change.personId);

  /** Acting on an update shows that it has been read. */
  function finish(action: Promise<void>) {
    onClose();
    if (!change.read) void action.then(() => mark(change, true));
  }

  return (
    <Sheet title={`Reconnect with ${change.personName}`} onClose={onClose}>
      {person ? (
        <ContactMethods
          methods={person.contactMethods}
          onOpen={(method) => finish(reachOut(person, method))}
          onCopy={(value) => finish(copyAndSay(value))}
        />
      ) : (
        <Awaiting what="contact details" failure={failure} onRetry={reload} />
      )}
    </Sheet>
  );
}

export function UpdatesScreen() {
  const navigation = useNavigation();
  const { data, failure, reload } = useResource("updates");
  const edits = useWaitingEdits();
  const more = useTask(() => loadMore("updates", ""));
  const [reconnecting, setReconnecting] = useState<ChangeEvent>();

  return (
    <Page title="Updates">
      <PageList
        data={data?.updates.map((change) => changeWithEdits(change, edits))}
        pull={useTask(reload)}
        renderItem={({ item: change }) => (
          <ChangeCard
            change={change}
            onOpen={() => navigation.navigate("Person", { personId: change.personId })}
            onReconnect={() => setReconnecting(change)}
            onToggleRead={() => mark(change, !change.read)}
          />
        )}
        onEndReached={() => data?.nextCursor && more.run()}
        ListEmptyComponent={
          data ? (
            <EmptyState
              title="No updates yet"
              body="When a contact changes role or company, raises money or posts, it shows here. Importing a newer export finds changes too."
            />
          ) : (
            <Awaiting what="your updates" failure={failure} onRetry={reload} />
          )
        }
        ListFooterComponent={
          data?.nextCursor ? <Awaiting what="older updates" failure={more.failure} onRetry={more.run} /> : null
        }
      />
      {reconnecting && <ReconnectSheet change={reconnecting} onClose={() => setReconnecting(undefined)} />}
    </Page>
  );
}
