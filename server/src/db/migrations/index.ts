import { createAccounts } from "./001-accounts";
import { createPeople } from "./002-people";
import { createFeed } from "./003-feed";
import type { Migration } from "./parts";

/** Applied in this order, each once. */
export const migrations: Record<string, Migration> = {
  "001-accounts": createAccounts,
  "002-people": createPeople,
  "003-feed": createFeed,
};
