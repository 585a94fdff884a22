import { useEffect, useState } from "react";
import { type Action, ActionBar } from "@/components/ActionBar";
import { Button, NEEDS_CONNECTION } from "@/components/Button";
import { Card } from "@/components/Card";
import { EnrichmentProgress, isEnriching } from "@/components/EnrichmentProgress";
import { Column } from "@/components/Layout";
import { Sheet } from "@/components/Sheet";
import { Words } from "@/components/Words";
import { hasPhoneBook } from "@/services/phone-book";
import { refreshScreens, useOnline } from "@/stores/connection-store";
import { enrichMissing, importFile, syncPhoneBook, useAccess, useImport } from "@/stores/contacts-store";
import { toastFailure } from "@/stores/toast-store";
import { useResource } from "@/stores/use-resource";
import { AccessNotice, WHAT_IS_UPLOADED } from "../shared/AccessNotice";
import { ImportStatus } from "../shared/ImportStatus";
import { useTask } from "../shared/use-task";

/** Bringing contacts in and enriching them, with the progress of both. */
export function ContactTools() {
  const online = useOnline();
  const { access } = useAccess();
  const { activity } = useImport();
  const { data: progress } = useResource("progress", { pollWhile: isEnriching });
  const [isExplaining, setExplaining] = useState(false);
  const enrich = useTask(enrichMissing, toastFailure);
  const isRunning = progress !== undefined && isEnriching(progress);

  // The list is fetched again when the enrichment ends.
  useEffect(() => (isRunning ? refreshScreens : undefined), [isRunning]);

  function sync() {
    setExplaining(false);
    syncPhoneBook().catch(toastFailure);
  }

  const common = { tone: "accent", disabled: !online || activity !== undefined || enrich.busy } as const;
  const resync: Action = {
    ...common,
    label: "Re-sync contacts",
    icon: "refresh-cw",
    onPress: access === "unasked" || access === "denied" ? () => setExplaining(true) : sync,
  };
  const actions: Action[] = [
    { ...common, label: "Import a file", icon: "file-up", onPress: () => importFile().catch(toastFailure) },
    ...(hasPhoneBook ? [resync] : []),
    { ...common, label: "Enrich all missing", icon: "scan-search", onPress: enrich.run },
  ];

  return (
    <Column>
      <Card footer={<ActionBar divided={false} actions={actions} />} />
      {!online && (
        <Words variant="note" tone="caution">{`${NEEDS_CONNECTION} to import, enrich or search everyone.`}</Words>
      )}
      <AccessNotice whenDenied="Details from this phone's contacts are hidden until you turn it on." />
      <ImportStatus closable />
      {isRunning && <EnrichmentProgress progress={progress} />}
      {isExplaining && (
        <Sheet title="Use your phone's contacts" onClose={() => setExplaining(false)}>
          <Words>{WHAT_IS_UPLOADED}</Words>
          <Button label="Allow contacts access" onPress={sync} />
        </Sheet>
      )}
    </Column>
  );
}
