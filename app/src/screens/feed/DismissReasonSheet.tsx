import { type Recommendation, recommendationPatchSchema } from "@networking/core";
import { useState } from "react";
import { Button } from "@/components/Button";
import { ChipChoice } from "@/components/Chip";
import { Field } from "@/components/Field";
import { Sheet } from "@/components/Sheet";
import { errorsOf } from "@/logic/form-errors";
import { updateCard } from "@/stores/cards";

const COMMON_REASONS = ["Not relevant", "Already in touch", "Details are out of date"];

export function DismissReasonSheet({ card, onClose }: { card: Recommendation; onClose: () => void }) {
  const [reason, setReason] = useState("");
  const [error, setError] = useState<string>();

  function save() {
    const parsed = recommendationPatchSchema.safeParse({ status: "dismissed", dismissReason: reason });
    if (!parsed.success) return setError(errorsOf(parsed.error).dismissReason);
    if (parsed.data.dismissReason) updateCard(card, parsed.data);
    onClose();
  }

  return (
    <Sheet title={`Why not ${card.person.fullName}?`} onClose={onClose}>
      <ChipChoice
        wrap
        label="Common reasons"
        options={COMMON_REASONS.map((label) => ({ value: label, label }))}
        value={reason}
        onChange={setReason}
      />
      <Field
        label="Reason"
        value={reason}
        error={error}
        returnKeyType="done"
        onChangeText={setReason}
        onSubmitEditing={save}
      />
      <Button label="Save reason" onPress={save} />
    </Sheet>
  );
}
