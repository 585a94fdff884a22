import type { ServerInfo } from "@networking/core";
import type { JWTVerifyGetKey } from "jose";
import type { Logger } from "pino";
import type { Db } from "./db/connection";
import type { Matching } from "./matching/types";
import type { ProfileProvider } from "./providers/types";

export type JobName = "batches" | "enrichment" | "housekeeping";

/** Everything outside the services' own logic. Tests swap its parts. */
export interface Context {
  now(): Date;
  db: Db;
  matching: Matching;
  provider: ProfileProvider;
  google: { clientIds: ServerInfo["googleClientIds"]; keys: JWTVerifyGetKey };
  /** What `/health` and `/info` tell about this server. */
  about: { directoryProfiles: number; demo?: ServerInfo["demo"] };
  /** Never give it tokens, contacts or goals. */
  log: Logger;
  /** Runs a background job now, rather than at its next turn. */
  wake(job: JobName): void;
}
