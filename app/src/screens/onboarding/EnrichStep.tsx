import { Button } from "@/components/Button";
import { EnrichmentProgress, isEnriching } from "@/components/EnrichmentProgress";
import { Column } from "@/components/Layout";
import { changeSettings } from "@/stores/account";
import { requestAlerts } from "@/stores/alerts-store";
import { importFile, useImport } from "@/stores/contacts-store";
import { toastFailure } from "@/stores/toast-store";
import { useResource } from "@/stores/use-resource";
import { AccessNotice } from "../shared/AccessNotice";
import { ImportStatus } from "../shared/ImportStatus";
import { Step } from "./Step";

function finish() {
  void changeSettings({ onboardingDone: true });
  // Asked this once, as the daily feed begins. After that, only from Settings.
  void requestAlerts();
}

export function EnrichStep() {
  const { data: progress } = useResource("progress", { pollWhile: isEnriching });
  const { activity } = useImport();
  const hasContacts = progress !== undefined && progress.total > 0;
  const isWorking = activity !== undefined || (hasContacts && isEnriching(progress));
  const [title, body] = isWorking
    ? ["Filling in the details", "We're looking up roles and companies. This carries on if you go to your feed."]
    : hasContacts
      ? ["Your contacts are in", "We'll keep their details fresh, and tell you of changes that matter to your goals."]
      : [
          "No contacts yet",
          "Until you bring some in, only new people can be suggested. You can do it later, in Contacts.",
        ];
  return (
    <Step
      number={3}
      title={title}
      body={body}
      onSkip={finish}
      footer={<Button label="Go to my feed" onPress={finish} />}
    >
      <Column>
        <ImportStatus />
        {hasContacts && <EnrichmentProgress progress={progress} />}
        <AccessNotice />
        {!activity && (
          <Button
            variant="secondary"
            icon="file-up"
            label="Import a file"
            onPress={() => importFile().catch(toastFailure)}
          />
        )}
      </Column>
    </Step>
  );
}
