import type { ServerInfo } from "@networking/core";
import { createRemoteJWKSet } from "jose";
import { buildApp } from "./app";
import type { Context } from "./context";
import { openDatabase } from "./db/connection";
import { backgroundJobs } from "./jobs";
import { createLog } from "./log";
import { loadMatching } from "./matching";
import { loadProvider } from "./providers";
import { Scheduler } from "./scheduler";
import { GOOGLE_KEYS_URL } from "./services/google";
import type { Settings } from "./settings";
import { SECOND } from "./time";

const SHUTDOWN_LIMIT = 30 * SECOND;

export interface RunningServer {
  url: string;
  /** Lets running requests and jobs end, then closes everything. */
  stop(): Promise<void>;
}

async function loadContext(settings: Settings, scheduler: Scheduler, demo: ServerInfo["demo"]): Promise<Context> {
  const { AI_BASE_URL: baseUrl, AI_MODEL: model, AI_API_KEY: apiKey } = settings;
  const log = createLog(settings.LOG_LEVEL);
  const provider = await loadProvider(settings, log);
  return {
    now: () => new Date(),
    db: await openDatabase(settings),
    matching: await loadMatching({
      modelDir: settings.MODEL_DIR,
      sentenceModel: settings.SENTENCE_MODEL === "on",
      languageModel: baseUrl && model ? { baseUrl, model, apiKey } : undefined,
      log: (message) => log.info(message),
    }),
    provider,
    google: {
      clientIds: {
        web: settings.GOOGLE_WEB_CLIENT_ID,
        ios: settings.GOOGLE_IOS_CLIENT_ID,
        android: settings.GOOGLE_ANDROID_CLIENT_ID,
      },
      keys: createRemoteJWKSet(GOOGLE_KEYS_URL),
    },
    about: { directoryProfiles: provider.directory?.length ?? 0, demo },
    log,
    wake: (job) => scheduler.wake(job),
  };
}

/** Listens only once the directory and the model are loaded. `demo` credentials are shown to anyone who asks. */
export async function startServer(settings: Settings, demo?: ServerInfo["demo"]): Promise<RunningServer> {
  const scheduler = new Scheduler();
  const context = await loadContext(settings, scheduler, demo);
  const app = await buildApp(context, { webDir: settings.WEB_DIR, trustedProxies: settings.TRUSTED_PROXIES });
  async function stop(): Promise<void> {
    await Promise.all([app.close(), scheduler.stop()]);
    await Promise.all([context.matching.close(), context.db.destroy()]);
  }
  try {
    const url = await app.listen({ host: settings.HOST, port: settings.PORT });
    scheduler.start(context, backgroundJobs);
    return { url, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

/** Ends the process gracefully on SIGINT or SIGTERM. Work cut off at the time limit is resumed at the next start. */
export function stopOnSignal({ stop }: Pick<RunningServer, "stop">): void {
  // The listeners stay, because npm and tsx pass on a signal that the terminal has already sent to everyone.
  const signalled = new Promise((resolve) => process.on("SIGINT", resolve).on("SIGTERM", resolve));
  void signalled.then(async () => {
    setTimeout(() => process.exit(1), SHUTDOWN_LIMIT);
    await stop();
    process.exit(0);
  });
}
