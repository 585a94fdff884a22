import type * as Real from "expo-secure-store";
import { phone } from "../testing/phone";

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: typeof Real.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const getItemAsync: typeof Real.getItemAsync = async (key) => phone.keychain.get(key) ?? null;
export const deleteItemAsync: typeof Real.deleteItemAsync = async (key) => void phone.keychain.delete(key);

export const setItemAsync: typeof Real.setItemAsync = async (key, value) => {
  if (!/^[\w.-]+$/.test(key)) throw new Error("Invalid key provided to SecureStore");
  phone.keychain.set(key, value);
};
