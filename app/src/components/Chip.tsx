import { type ComponentProps, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { colors, type IconName, radius, space } from "@/theme";
import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Touch } from "./Touch";
import { Words } from "./Words";

const MAX_WIDTH_IN_ROW = 250;
/** How much of the chip before the chosen one stays in view. */
const PEEK = 32;

interface Props extends ComponentProps<typeof Touch> {
  label: string;
  selected?: boolean;
  icon?: IconName;
  lines?: number;
}

export function Chip({ label, selected, icon, lines, style, ...press }: Props) {
  return (
    <Touch aria-label={label} style={[styles.chip, selected && styles.selected, style]} {...press}>
      <Words variant="row" tone={selected ? "page" : "text"} numberOfLines={lines} style={styles.label}>
        {label}
      </Words>
      {icon && <Icon name={icon} tone={selected ? "page" : "quiet"} size={14} />}
    </Touch>
  );
}

interface ChoiceProps<T extends string> {
  label: string;
  options: { value: T; label: string }[];
  value: T | undefined;
  onChange: (value: T) => void;
  /** Wraps onto more lines, where otherwise the row scrolls out to the screen's edges. */
  wrap?: boolean;
}

/** Chips of which one is chosen. */
export function ChipChoice<T extends string>({ label, options, value, onChange, wrap }: ChoiceProps<T>) {
  const scroller = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<T, number>>>({});
  const offset = value && offsets[value];
  useEffect(() => {
    if (typeof offset === "number") scroller.current?.scrollTo({ x: Math.max(0, offset - PEEK) });
  }, [offset]);

  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrap}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          selected={option.value === value}
          label={option.label}
          lines={1}
          style={!wrap && styles.inRow}
          onLayout={({ nativeEvent: { layout } }) => setOffsets((known) => ({ ...known, [option.value]: layout.x }))}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { fontSize: 15 },
  inRow: { maxWidth: MAX_WIDTH_IN_ROW },
  scroller: { flexGrow: 0, marginHorizontal: -space.lg },
  scrolled: { paddingHorizontal: space.lg },
});
