import type { BackgroundJob } from "./scheduler";
import { enrichmentJob } from "./services/enrichment";

export const backgroundJobs: readonly BackgroundJob[] = [enrichmentJob];
