import type * as Real from "expo-clipboard";
import { phone } from "../testing/phone";

export const setStringAsync: typeof Real.setStringAsync = async (text) => {
  phone.clipboard = text;
  return true;
};
