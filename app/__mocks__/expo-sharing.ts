import type * as Real from "expo-sharing";
import { phone } from "../testing/phone";

export const shareAsync: typeof Real.shareAsync = async (url) => {
  const text = phone.files.get(url);
  if (text === undefined) throw new Error("Only local files can be shared");
  phone.shared.push(text);
};
