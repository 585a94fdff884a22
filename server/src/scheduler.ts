import type { Context, JobName } from "./context";

/** Pending work lives in the database as due times, so a job only has to look for it now and then. */
export interface BackgroundJob {
  name: JobName;
  /** The pause after a turn that found nothing to do. */
  everyMs: number;
  /** Does one short slice of work. Resolves true if more may be waiting. `stopping` aborts at shutdown. */
  run(context: Context, stopping: AbortSignal): Promise<boolean>;
}

/** Takes each job's turns one after another. Different jobs run side by side. */
export class Scheduler {
  private readonly stopping = new AbortController();
  private readonly alarms = new Map<JobName, () => void>();
  private loops: Promise<void>[] = [];

  start(context: Context, jobs: readonly BackgroundJob[]): void {
    this.loops = jobs.map((job) => this.repeat(context, job));
  }

  wake(name: JobName): void {
    this.alarms.get(name)?.();
  }

  /** Resolves once the running turns have ended. */
  async stop(): Promise<void> {
    this.stopping.abort();
    for (const ring of this.alarms.values()) ring();
    await Promise.all(this.loops);
  }

  private async repeat(context: Context, job: BackgroundJob): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      // Set before the turn, so that a wake-up during it is not missed.
      const woken = new Promise<void>((ring) => this.alarms.set(job.name, ring));
      const hasMore = await job.run(context, signal).catch((err: unknown) => {
        context.log.error({ err, job: job.name }, "A background job failed and will be tried again");
        return false;
      });
      if (!hasMore) {
        const timer = setTimeout(() => this.wake(job.name), job.everyMs);
        await woken;
        clearTimeout(timer);
      }
      // SQLite answers without leaving the event loop's turn, so a busy job would otherwise starve requests.
      await new Promise(setImmediate);
    }
  }
}
