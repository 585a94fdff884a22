import { useFonts } from "expo-font";
import { fonts } from "@/theme";

/** True once the fonts have loaded or failed to: the system's font is better than no app. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts({
    [fonts.regular]: require("../../assets/fonts/Inter_400Regular.ttf"),
    [fonts.semibold]: require("../../assets/fonts/Inter_600SemiBold.ttf"),
    [fonts.bold]: require("../../assets/fonts/Inter_700Bold.ttf"),
    [fonts.icons]: require("../../assets/fonts/lucide.ttf"),
  });
  return loaded || error !== null;
}
