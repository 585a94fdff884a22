import { expect, test, vi } from "vitest";
import { Scheduler } from "./scheduler";
import { DAY } from "./time";

function start(run, everyMs = DAY) {
  const scheduler = new Scheduler();
  const log = { error: vi.fn() };
  scheduler.start({ log }, [{ name: "batches", everyMs, run }]);
  return { scheduler, log };
}

test("a job runs until it has nothing to do, and again when woken", async () => {
  const run = vi.fn().mockResolvedValue(false).mockResolvedValueOnce(true);
  const { scheduler } = start(run);
  await vi.waitFor(() => expect(run).toHaveBeenCalledTimes(2));
  scheduler.wake("batches");
  await vi.waitFor(() => expect(run).toHaveBeenCalledTimes(3));
  await scheduler.stop();
  expect(run).toHaveBeenCalledTimes(3);
});

test("a wake-up during a turn is not missed", async () => {
  const run = vi.fn().mockResolvedValue(false);
  const { scheduler } = start(run);
  scheduler.wake("batches");
  await vi.waitFor(() => expect(run).toHaveBeenCalledTimes(2));
  await scheduler.stop();
});

test("a failure is logged and the job runs again after its pause", async () => {
  const run = vi.fn().mockResolvedValue(false).mockRejectedValueOnce(new Error("down"));
  const { scheduler, log } = start(run, 1);
  await vi.waitFor(() => expect(run.mock.calls.length).toBeGreaterThan(1));
  await scheduler.stop();
  expect(log.error).toHaveBeenCalledOnce();
});

test("stopping tells the running turn, and waits for it", async () => {
  let ended = false;
  const { scheduler } = start(async (_, stopping: AbortSignal) => {
    await new Promise((resolve) => stopping.addEventListener("abort", () => setImmediate(resolve)));
    ended = true;
    return true;
  });
  await scheduler.stop();
  expect(ended).toBe(true);
});
