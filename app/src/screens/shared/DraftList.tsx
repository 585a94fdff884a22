import { useState } from "react";
import { Column } from "@/components/Layout";
import { Notice } from "@/components/Notice";
import { Words } from "@/components/Words";
import { type Draft, describeEdit, REMEDY_LABELS, remedyFor } from "@/logic/drafts";
import { remedyDraft } from "@/stores/goals";
import { removeEntries } from "@/stores/queue-store";
import { GoalLimitSheet } from "../goals/GoalLimitSheet";
import { Confirm } from "./Confirm";

function DraftNotice({ draft }: { draft: Draft }) {
  const [asking, setAsking] = useState<"archive" | "discard">();
  const remedy = remedyFor(draft);
  const content = describeEdit(draft.edit);
  const close = () => setAsking(undefined);
  const applyRemedy = () => remedyDraft(draft);
  return (
    <Notice
      icon="circle-alert"
      tone="attention"
      title={content === draft.subject ? "Draft: new goal" : `Draft: ${draft.subject}`}
      text={draft.refusal.message}
      actions={[
        remedy && {
          label: REMEDY_LABELS[remedy],
          onPress: remedy === "archive" ? () => setAsking(remedy) : applyRemedy,
        },
        { label: "Discard", onPress: () => setAsking("discard") },
      ]}
    >
      <Words tone="quiet" selectable>
        {content}
      </Words>
      {asking === "archive" && <GoalLimitSheet onArchived={applyRemedy} onClose={close} />}
      {asking === "discard" && (
        <Confirm
          title="Discard this draft?"
          body="It was never saved, so it can't be brought back."
          confirmLabel="Discard draft"
          action={() => removeEntries([draft])}
          onClose={close}
        />
      )}
    </Notice>
  );
}

/** Edits that the server refused, each with its reason and its way out. */
export function DraftList({ drafts }: { drafts: Draft[] }) {
  if (drafts.length === 0) return null;
  return (
    <Column>
      {drafts.map((draft) => (
        <DraftNotice key={draft.key} draft={draft} />
      ))}
    </Column>
  );
}
