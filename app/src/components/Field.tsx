import { type Ref, useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { colors, inputStyle, space } from "@/theme";
import { Column, Row } from "./Layout";
import { useSpoken } from "./use-spoken";
import { MAX_FONT_SCALE, Words } from "./Words";

interface Props extends TextInputProps {
  label: string;
  /** The label is spoken but not shown, as for a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shows a count. Text past the limit is kept and refused, never cut. */
  limit?: number;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, hint, error, limit, ...input }: Props) {
  const [focused, setFocused] = useState(false);
  const length = input.value?.trim().length ?? 0;
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Row spread aria-hidden>
          <Words variant="label" tone="quiet">
            {label}
          </Words>
          {limit !== undefined && length > 0 && (
            <Words variant="note" tone={length > limit ? "danger" : "quiet"}>{`${length}/${limit}`}</Words>
          )}
        </Row>
      )}
      <TextInput
        accessibilityLabel={label}
        placeholderTextColor={colors.quiet}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, input.multiline && styles.multiline, focused && styles.focused, !!error && styles.wrong]}
        {...input}
      />
      <ErrorText message={error} />
      {hint && !error && (
        <Words variant="note" tone="quiet">
          {hint}
        </Words>
      )}
    </Column>
  );
}

export function ErrorText({ message }: { message?: string }) {
  useSpoken(message);
  if (!message) return null;
  return (
    <Words role="alert" aria-live="assertive" variant="label" tone="danger">
      {message}
    </Words>
  );
}

const styles = StyleSheet.create({
  // The border shows focus, in place of the browser's ring.
  input: { ...inputStyle, outlineWidth: 0, outlineStyle: "solid" },
  multiline: { minHeight: 116, maxHeight: 220, paddingTop: space.md, lineHeight: 22, textAlignVertical: "top" },
  focused: { borderColor: colors.accent },
  wrong: { borderColor: colors.danger },
});
