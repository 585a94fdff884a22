import type { BackgroundJob } from "./scheduler";

export const backgroundJobs: readonly BackgroundJob[] = [];
