import type Real from "@react-native-async-storage/async-storage";
import { phone } from "../../testing/phone";

const storage: Pick<typeof Real, "getItem" | "setItem" | "getAllKeys" | "multiRemove"> = {
  getItem: async (key) => phone.storage.get(key) ?? null,
  getAllKeys: async () => [...phone.storage.keys()],
  async setItem(key, value) {
    if (phone.storageFull) throw new Error("database or disk is full");
    phone.storage.set(key, value);
  },
  async multiRemove(keys) {
    for (const key of keys) phone.storage.delete(key);
  },
};

export default storage;
