import { notesPatchSchema, type Person } from "@networking/core";
import { useState } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { Section } from "@/components/Page";
import { Sheet } from "@/components/Sheet";
import { Words } from "@/components/Words";
import { errorsOf } from "@/logic/form-errors";
import { saveNotes } from "@/stores/people";
import { useDrafts } from "@/stores/queue-store";
import { load } from "@/stores/resources";
import { DraftList } from "../shared/DraftList";
import { useTask } from "../shared/use-task";

export function NotesSheet({ person, onClose }: { person: Person; onClose: () => void }) {
  const [base, setBase] = useState(person.notes ?? "");
  const [notes, setNotes] = useState(base);
  const [error, setError] = useState<string>();
  const [isLeaving, setLeaving] = useState(false);

  const save = useTask(
    async () => {
      const parsed = notesPatchSchema.safeParse({ notes });
      if (!parsed.success) return setError(errorsOf(parsed.error).notes);
      await saveNotes(person, notes, base);
      onClose();
    },
    async ({ code, message }) => {
      const newer = code === "edit_clash" && (await load("person", person.id).catch(() => undefined));
      if (!newer) return setError(message);
      setBase(newer.notes ?? "");
      setError(`Another device changed these notes to “${newer.notes ?? ""}”. Save again to keep your version.`);
    },
  );

  return (
    <Sheet title={`Notes on ${person.fullName}`} onClose={notes === base ? onClose : () => setLeaving(true)}>
      <Field
        label="Notes"
        hideLabel
        multiline
        autoFocus
        hint="Only you see these. They stay out of matching and briefs."
        value={notes}
        error={error}
        onChangeText={setNotes}
      />
      {isLeaving && <Words role="alert">Your changes aren't saved yet.</Words>}
      <Row wrap>
        {isLeaving && <Button grow variant="danger" label="Discard changes" onPress={onClose} />}
        <Button grow label="Save notes" busy={save.busy} onPress={save.run} />
      </Row>
    </Sheet>
  );
}

export function Notes({ person }: { person: Person }) {
  const drafts = useDrafts().filter(({ edit }) => edit.call === "updateNotes" && edit.id === person.id);
  if (!person.notes && drafts.length === 0) return null;
  return (
    <Section title="Your notes">
      <DraftList drafts={drafts} />
      {!!person.notes && (
        <Card>
          <Words selectable>{person.notes}</Words>
        </Card>
      )}
    </Section>
  );
}
