import type * as Real from "expo-web-browser";
import { phone } from "../testing/phone";

export const maybeCompleteAuthSession: typeof Real.maybeCompleteAuthSession = () => ({
  type: "failed",
  message: "Not supported on this platform",
});

export const openAuthSessionAsync: typeof Real.openAuthSessionAsync = async (address) => {
  const url = phone.browse(address);
  return url ? { type: "success", url } : { type: "cancel" as Real.WebBrowserResultType };
};
