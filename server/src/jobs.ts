import type { BackgroundJob } from "./scheduler";
import { dailyBatchJob } from "./services/daily-batches";
import { enrichmentJob } from "./services/enrichment";
import { housekeepingJob } from "./services/housekeeping";

export const backgroundJobs: readonly BackgroundJob[] = [enrichmentJob, dailyBatchJob, housekeepingJob];
