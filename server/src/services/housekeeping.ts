import { deleteExpiredAttempts } from "../db/password-attempts";
import { scrub } from "../db/scrub";
import type { BackgroundJob } from "../scheduler";
import { HOUR } from "../time";
import { forgetIdleSessions } from "./sessions";

export const housekeepingJob: BackgroundJob = {
  name: "housekeeping",
  everyMs: HOUR,
  async run(context) {
    await forgetIdleSessions(context);
    await deleteExpiredAttempts(context.db, context.now().toISOString());
    await scrub(context.db);
    return false;
  },
};
