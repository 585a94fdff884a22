import { Busy } from "@/components/EmptyState";
import { Notice } from "@/components/Notice";
import { Words } from "@/components/Words";
import { importSummary, skippedLines } from "@/logic/contact-list";
import { clearImport, useImport } from "@/stores/contacts-store";

/** The running import, or how the last one ended. */
export function ImportStatus({ closable }: { closable?: boolean }) {
  const { activity, report, error, unconfirmed, retry } = useImport();
  const actions = [
    retry && { label: "Import again", onPress: retry },
    closable && { label: "Close", spoken: "Close the import report", onPress: clearImport },
  ];
  if (activity) return <Busy label={activity} />;
  if (error) return <Notice icon="circle-alert" tone="danger" title="Couldn't import" text={error} actions={actions} />;
  if (unconfirmed) {
    const text = "Some contacts may be missing. Importing again is safe: it finishes the job and adds nobody twice.";
    return <Notice icon="clock" tone="caution" title="The import wasn't confirmed" text={text} actions={actions} />;
  }
  if (!report) return null;
  return (
    <Notice icon="circle-check" tone="good" text={importSummary(report)} actions={actions}>
      {skippedLines(report).map((line) => (
        <Words key={line} variant="note" tone="quiet">
          {line}
        </Words>
      ))}
    </Notice>
  );
}
