import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform } from "react-native";
import { clockTimeOf, dateLabel, dayOf, noonOf, today, todayAt } from "@/utils/calendar";
import { Button } from "./Button";
import { Sheet } from "./Sheet";

export interface WhenPickerProps {
  label: string;
  mode: "date" | "time";
  /** YYYY-MM-DD or HH:mm. */
  value?: string;
  onChange: (value: string | undefined) => void;
}

export function WhenPicker({ label, mode, value, onChange }: WhenPickerProps) {
  const [spinning, setSpinning] = useState<Date>();
  const current = mode === "time" && value ? todayAt(value) : noonOf(value ?? today());
  const shown = value ? dateLabel(value) : `Pick a ${mode}`;

  function choose(date: Date) {
    setSpinning(undefined);
    onChange(mode === "time" ? clockTimeOf(date) : dayOf(date));
  }

  function open() {
    if (Platform.OS !== "android") return setSpinning(current);
    DateTimePickerAndroid.open({ mode, value: current, onValueChange: (_, date) => choose(date) });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={mode === "time" ? "clock" : "calendar"}
        label={shown}
        spoken={`${label}: ${shown}`}
        onPress={open}
      />
      {spinning && (
        <Sheet title={label} onClose={() => setSpinning(undefined)}>
          <DateTimePicker
            mode={mode}
            display="spinner"
            themeVariant="dark"
            value={spinning}
            onValueChange={(_, date) => setSpinning(date)}
            style={{ alignSelf: "center" }}
          />
          <Button label="Done" onPress={() => choose(spinning)} />
        </Sheet>
      )}
    </>
  );
}
