import type { Criteria } from "@networking/core";
import { useState } from "react";
import { CHIP_KINDS, chipKinds, chipsOf, type GoalChip, withChip, withoutChip } from "@/logic/chips";
import { Button } from "./Button";
import { Chip, ChipChoice } from "./Chip";
import { Field } from "./Field";
import { Column, Row } from "./Layout";
import { Sheet } from "./Sheet";
import { Words } from "./Words";

interface Props {
  criteria: Criteria;
  onChange: (criteria: Criteria) => void;
}

function ChipSheet({ criteria, original, onChange, onClose }: Props & { original: GoalChip; onClose: () => void }) {
  const [chip, setChip] = useState(original);
  const [error, setError] = useState<string>();
  const isNew = original.text === "";
  const others = withoutChip(criteria, original);

  function finish(next: Criteria) {
    onChange(next);
    onClose();
  }

  function apply() {
    const result = withChip(others, chip);
    if (result.criteria) finish(result.criteria);
    else setError(result.error);
  }

  return (
    <Sheet title={isNew ? "Add a chip" : "Edit chip"} onClose={onClose}>
      <ChipChoice
        wrap
        label="Kind of chip"
        options={chipKinds.map((kind) => ({ value: kind, label: CHIP_KINDS[kind].label }))}
        value={chip.kind}
        onChange={(kind) => setChip({ ...chip, kind })}
      />
      <Field
        label="Chip text"
        placeholder={`For example, ${CHIP_KINDS[chip.kind].example}`}
        value={chip.text}
        error={error}
        returnKeyType="done"
        onChangeText={(text) => setChip({ ...chip, text })}
        onSubmitEditing={apply}
      />
      <Row wrap>
        {!isNew && <Button grow variant="secondary" label="Remove chip" onPress={() => finish(others)} />}
        <Button grow label={isNew ? "Add chip" : "Keep chip"} onPress={apply} />
      </Row>
    </Sheet>
  );
}

export function CriteriaEditor({ criteria, onChange }: Props) {
  const [editing, setEditing] = useState<GoalChip>();
  const chips = chipsOf(criteria);
  return (
    <Column>
      {[...new Set(chips.map(({ kind }) => kind))].map((kind) => (
        <Column key={kind} gap="xs">
          <Words variant="label" tone="quiet">
            {CHIP_KINDS[kind].label}
          </Words>
          <Row wrap>
            {chips
              .filter((chip) => chip.kind === kind)
              .map((chip) => (
                <Chip
                  key={chip.text}
                  label={chip.text}
                  aria-label={`${CHIP_KINDS[kind].label}: ${chip.text}. Edit`}
                  icon="pencil"
                  onPress={() => setEditing(chip)}
                />
              ))}
          </Row>
        </Column>
      ))}
      <Row>
        <Button
          variant="secondary"
          icon="plus"
          label="Add a chip"
          onPress={() => setEditing({ kind: "roles", text: "" })}
        />
      </Row>
      {editing && (
        <ChipSheet criteria={criteria} original={editing} onChange={onChange} onClose={() => setEditing(undefined)} />
      )}
    </Column>
  );
}
