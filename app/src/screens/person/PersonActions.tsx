import type { Person } from "@networking/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { Button } from "@/components/Button";
import { ErrorText } from "@/components/Field";
import { Column, Row } from "@/components/Layout";
import { useOnline } from "@/stores/connection-store";
import { addToMyContacts } from "@/stores/contacts-store";
import { showToast } from "@/stores/toast-store";
import { useResource } from "@/stores/use-resource";
import { counted } from "@/utils/words";
import { OPEN_SETTINGS } from "../shared/AccessNotice";
import { useTask } from "../shared/use-task";
import { NotesSheet } from "./Notes";

export function PersonActions({ person, goalId }: { person: Person; goalId?: string }) {
  const navigation = useNavigation();
  const online = useOnline();
  const briefCount = useResource("briefs", { id: person.id }).data?.briefs.length ?? 0;
  const [isEditingNotes, setEditingNotes] = useState(false);
  const openBrief = () => navigation.navigate("Brief", { personId: person.id, goalId });

  const add = useTask(async () => {
    if (await addToMyContacts(person)) showToast("Added to your contacts.");
    else showToast("Contacts access is off.", OPEN_SETTINGS);
  });

  return (
    <Column gap="sm">
      <Row wrap align="stretch">
        <Button grow label="Prepare brief" offline={!online} onPress={openBrief} />
        <Button grow variant="secondary" label="Edit notes" onPress={() => setEditingNotes(true)} />
      </Row>
      {!person.isContact && (
        <Button variant="secondary" icon="user-plus" label="Add to my contacts" busy={add.busy} onPress={add.run} />
      )}
      <ErrorText message={add.failure?.message} />
      {briefCount > 0 && (
        <Button
          variant="quiet"
          icon="history"
          label={`Read ${counted(briefCount, "past brief")}`}
          onPress={openBrief}
        />
      )}
      {isEditingNotes && <NotesSheet person={person} onClose={() => setEditingNotes(false)} />}
    </Column>
  );
}
