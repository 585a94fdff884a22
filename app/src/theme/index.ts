import type { TextStyle } from "react-native";
import colors from "./colors.json";
import glyphs from "./glyphs.json";

export { colors, glyphs };
export type Tone = keyof typeof colors;
export type IconName = keyof typeof glyphs;

/** Each keeps white initials at 4.5:1. */
export const avatarFills = ["#596AB4", "#437777", "#7E61A0", "#90644B", "#457851", "#A45571", "#707041", "#4B7190"];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { control: 8, card: 10, sheet: 12, round: 999 } as const;
export const size = { touch: 44, avatar: 48, addButton: 56, column: 480 } as const;

export const fonts = { regular: "Inter-Regular", semibold: "Inter-SemiBold", bold: "Inter-Bold", icons: "lucide" };

export const typography = {
  figure: { fontFamily: fonts.bold, fontSize: 36, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  row: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  reason: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  note: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  section: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18, letterSpacing: 0.8, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;

export const inputStyle = {
  minHeight: size.touch,
  paddingHorizontal: space.md,
  paddingVertical: space.sm,
  borderWidth: 1,
  borderRadius: radius.control,
  borderColor: colors.strongOutline,
  backgroundColor: colors.card,
  color: colors.text,
  fontFamily: fonts.regular,
  // Under 16, Safari zooms the page when the field takes focus.
  fontSize: 16,
} satisfies TextStyle;
