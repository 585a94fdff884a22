import type * as Real from "expo-font";

export const useFonts: typeof Real.useFonts = () => [true, null];
