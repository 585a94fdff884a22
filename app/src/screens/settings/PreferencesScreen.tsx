import { useState } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Identity } from "@/components/Identity";
import { Page, PageScroll, Section } from "@/components/Page";
import { isGoalDraft } from "@/logic/drafts";
import { deleteAccount, deleteAllData, signOut, useUser } from "@/stores/account";
import { useOnline } from "@/stores/connection-store";
import { useDrafts, useQueue } from "@/stores/queue-store";
import { toastFailure } from "@/stores/toast-store";
import { useResource } from "@/stores/use-resource";
import { instantLabel } from "@/utils/calendar";
import { counted } from "@/utils/words";
import { Confirm } from "../shared/Confirm";
import { DraftList } from "../shared/DraftList";
import { useTask } from "../shared/use-task";
import { DailySettings } from "./DailySettings";

function useHoldings(): string {
  const goals = useResource("goals").data?.goals.length;
  const contacts = useResource("progress").data?.total;
  const known = goals !== undefined && contacts !== undefined;
  return known ? `${counted(goals, "goal")} and ${counted(contacts, "contact")}` : "goals and contacts";
}

export function PreferencesScreen() {
  const user = useUser();
  const offline = !useOnline();
  const drafts = useDrafts().filter((draft) => !isGoalDraft(draft));
  const unsynced = useQueue().queue.length;
  const holdings = useHoldings();
  const [asking, setAsking] = useState<"signOut" | "data" | "account">();
  const leave = useTask(signOut, toastFailure);
  if (!user) return null;

  const loss = `Your ${holdings}, with every recommendation, note, update and brief, will be deleted from the server and this device. Your phone's own contacts stay. This can't be undone.`;
  const questions = {
    signOut: {
      title: "Sign out and lose unsynced edits?",
      body: `${counted(unsynced, "edit")} on this device never reached the server, and will be lost.`,
      confirmLabel: "Sign out anyway",
      action: signOut,
    },
    data: { title: "Delete all your data?", body: loss, confirmLabel: "Delete everything", action: deleteAllData },
    account: { title: "Delete your account?", body: loss, confirmLabel: "Delete my account", action: deleteAccount },
  };

  return (
    <Page title="Settings">
      <PageScroll>
        <DraftList drafts={drafts} />
        <DailySettings user={user} />
        <Section title="Account">
          <Card>
            <Identity
              name={user.displayName || user.email}
              details={[user.displayName && user.email, `Joined ${instantLabel(user.createdAt)}`]}
            />
          </Card>
          <Button
            variant="secondary"
            label="Sign out"
            busy={leave.busy}
            onPress={unsynced > 0 ? () => setAsking("signOut") : leave.run}
          />
        </Section>
        <Section title="Your data">
          <Button variant="danger" label="Delete all my data" offline={offline} onPress={() => setAsking("data")} />
          <Button variant="danger" label="Delete account" offline={offline} onPress={() => setAsking("account")} />
        </Section>
      </PageScroll>
      {asking && <Confirm {...questions[asking]} onClose={() => setAsking(undefined)} />}
    </Page>
  );
}
