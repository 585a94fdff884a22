import type * as Real from "expo-background-fetch";
import { phone } from "../testing/phone";

export const { BackgroundFetchResult } = jest.requireActual(
  "../../node_modules/expo-background-fetch/src/BackgroundFetch.types",
);

export const registerTaskAsync: typeof Real.registerTaskAsync = async (name) => {
  if (!require("expo-task-manager").definedTasks.has(name)) throw new Error(`Task '${name}' is not defined`);
  phone.tasks.add(name);
};

export const unregisterTaskAsync: typeof Real.unregisterTaskAsync = async (name) => {
  if (!phone.tasks.delete(name)) throw new Error(`Task '${name}' not found`);
};
