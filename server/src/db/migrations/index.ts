import { createAccounts } from "./001-accounts";
import type { Migration } from "./parts";

/** Applied in this order, each once. */
export const migrations: Record<string, Migration> = {
  "001-accounts": createAccounts,
};
