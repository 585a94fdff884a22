import { useEffect, useState } from "react";
import { inputStyle } from "@/theme";
import type { WhenPickerProps } from "./WhenPicker";

const { paddingHorizontal, paddingVertical, ...box } = inputStyle;

export function WhenPicker({ label, mode, value = "", onChange }: WhenPickerProps) {
  // A half-typed value is empty, and must not be snapped back while the user is typing.
  const [typed, setTyped] = useState(value);
  useEffect(() => setTyped(value), [value]);
  return (
    <input
      type={mode}
      aria-label={label}
      value={typed}
      max={mode === "date" ? "9999-12-31" : undefined}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(target.value || undefined);
      }}
      onBlur={() => setTyped(value)}
      style={{
        ...box,
        paddingInline: paddingHorizontal,
        paddingBlock: paddingVertical,
        flexShrink: 0,
        borderStyle: "solid",
        boxSizing: "border-box",
        colorScheme: "dark",
      }}
    />
  );
}
