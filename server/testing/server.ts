import { randomUUID } from "node:crypto";
import type { User } from "@networking/core";
import type { InjectOptions } from "fastify";
import { createLocalJWKSet } from "jose";
import { type AppOptions, buildApp } from "../src/app";
import type { Context } from "../src/context";
import { openDatabase } from "../src/db/connection";
import { backgroundJobs } from "../src/jobs";
import { createLog } from "../src/log";
import { Scheduler } from "../src/scheduler";
import { createUser } from "../src/services/accounts";
import { openSession } from "../src/services/sessions";
import { createStorage, type Isolation } from "./database";
import { fixedMatching } from "./fixed-matching";
import { fixedProvider } from "./fixed-provider";

export interface TestOptions extends AppOptions, Partial<Pick<Context, "matching" | "provider" | "google" | "about">> {
  /** Where the clock stands until a test moves it. */
  now?: string;
  isolation?: Isolation;
}

type Method = NonNullable<InjectOptions["method"]>;
const UNLIMITED = { callsPerUser: 1e9, signInsPerAddress: 1e9 };

/** The real server on a real, empty database. Background jobs run only in `runJobs`, or after `listen`. */
export async function startTestServer(options: TestOptions = {}) {
  let time = Date.parse(options.now ?? "2027-03-01T12:00:00Z");
  const logLines: string[] = [];
  const storage = await createStorage(options.isolation);
  const scheduler = new Scheduler();
  const context: Context = {
    now: () => new Date(time),
    db: await openDatabase(storage.settings),
    matching: options.matching ?? fixedMatching(),
    provider: options.provider ?? fixedProvider(),
    google: options.google ?? { clientIds: {}, keys: createLocalJWKSet({ keys: [] }) },
    about: options.about ?? { directoryProfiles: 0 },
    log: createLog("info", { write: (line) => logLines.push(line) }),
    wake: (job) => scheduler.wake(job),
  };
  const app = await buildApp(context, { perMinute: UNLIMITED, ...options });

  /** `send` gives the status and the body. `call` gives the body, and throws on a refusal. A Buffer goes as a file. */
  function client(token?: string) {
    async function send(method: Method, url: string, payload?: object, extraHeaders?: Record<string, string>) {
      const headers = {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(Buffer.isBuffer(payload) && { "content-type": "application/octet-stream" }),
        ...extraHeaders,
      };
      const reply = await app.inject({ method, url, payload, headers });
      return { status: reply.statusCode, body: reply.body ? reply.json() : undefined };
    }
    async function call(method: Method, url: string, payload?: object) {
      const { status, body } = await send(method, url, payload);
      if (status < 300) return body;
      throw new Error(`${method} ${url}: ${status} ${JSON.stringify(body)}\n${logLines.join("")}`);
    }
    return { send, call };
  }

  return {
    app,
    context,
    settings: storage.settings,
    logLines,
    client,
    clock: {
      set: (instant: string) => {
        time = Date.parse(instant);
      },
      advance: (ms: number) => {
        time += ms;
      },
    },

    /** A signed-in user, made without the cost of a password. */
    async signUp(fields: Partial<Pick<User, "timeZone">> = {}) {
      const email = `${randomUUID()}@example.com`;
      const user = await createUser(context, { email, ...fields }, { googleSubject: email });
      if (!user) throw new Error("The test user was not created");
      const session = await openSession(context, user);
      return { ...session, ...client(session.token) };
    },

    /** Does all the background work that is due. */
    async runJobs(): Promise<void> {
      const { signal } = new AbortController();
      for (const job of backgroundJobs) while (await job.run(context, signal));
    },

    /** Serves on loopback with the scheduler running, and gives the address. */
    listen(port = 0): Promise<string> {
      scheduler.start(context, backgroundJobs);
      return app.listen({ host: "127.0.0.1", port });
    },

    async close(): Promise<void> {
      await Promise.all([app.close(), scheduler.stop()]);
      await context.db.destroy();
      await storage.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer["signUp"]>>;
