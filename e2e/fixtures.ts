import { test as base, expect, type Page } from "@playwright/test";
import { ApiClient } from "../harness/api-client";
import { connectionsFile } from "../harness/files";
import { PHONE_BROWSER } from "../scripts/browser.mjs";
import { WEB_DIR } from "../scripts/expo.mjs";
import { loadMatching } from "../server/src/matching";
import type { Matching } from "../server/src/matching/types";
import type { ProviderProfile } from "../server/src/providers/types";
import { startTestServer, type TestOptions } from "../server/testing/server";
import { SEED_GOAL } from "./people";
import { Phone } from "./phone";

export const EMAIL = "first@example.com";
export const GOAL_TITLE = "Seed round";

interface UserOptions {
  email?: string;
  timeZone?: string;
  contacts?: ProviderProfile[];
  /** Descriptions by title. */
  goals?: Record<string, string>;
}

/** The real server and the web build, with one clock for the server and every phone. */
async function startWorld(options: TestOptions, newPage: (timeZone: string) => Promise<Page>) {
  const server = await startTestServer({ ...options, webDir: WEB_DIR });
  const url = await server.listen();
  const pages: Page[] = [];

  async function newPhone(timeZone = "UTC"): Promise<Phone> {
    const page = await newPage(timeZone);
    pages.push(page);
    await page.clock.setSystemTime(server.context.now());
    return new Phone(page, url);
  }

  /** Set up through the API, which the test can go on calling as this user. */
  async function addUser({ email = EMAIL, timeZone = "UTC", contacts = [], goals }: UserOptions = {}) {
    const api = await new ApiClient(url).signUp(email, timeZone);
    if (contacts.length > 0) await api.call("importContacts", { body: connectionsFile(contacts) });
    await api.enriched();
    for (const [title, description] of Object.entries(goals ?? { [GOAL_TITLE]: SEED_GOAL })) {
      await api.call("createGoal", { body: { title, description } });
    }
    return api;
  }

  return {
    newPhone,
    addUser,

    async close(): Promise<void> {
      // The server waits for the browsers' open connections.
      for (const page of pages) await page.context().close();
      await server.close();
    },

    async signedIn(user: UserOptions = {}) {
      const api = await addUser(user);
      const phone = await newPhone(user.timeZone);
      await phone.launch();
      await phone.signIn(user.email ?? EMAIL);
      return { api, phone };
    },

    /** Moves every clock, and lets the server do the work that has come due. */
    async travelTo(instant: string): Promise<void> {
      server.clock.set(instant);
      for (const page of pages) await page.clock.setSystemTime(instant);
      await server.runJobs();
    },
  };
}

type World = Awaited<ReturnType<typeof startWorld>>;
interface TestFixtures {
  /** A browser of its own. An uncaught error in it fails the test. */
  newPage(timeZone: string): Promise<Page>;
  /** Uses the real engine and the clock at 2027-03-01 12:00 UTC, unless told otherwise. */
  start(options?: TestOptions): Promise<World>;
}

export const test = base.extend<TestFixtures, { engine: Matching }>({
  engine: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const engine = await loadMatching({ sentenceModel: false, log: () => {} });
      await use(engine);
      await engine.close();
    },
    { scope: "worker" },
  ],

  async newPage({ browser }, use) {
    const crashes: Error[] = [];
    await use(async (timezoneId) => {
      const page = await (await browser.newContext({ ...PHONE_BROWSER, timezoneId })).newPage();
      return page.on("pageerror", (error) => crashes.push(error));
    });
    for (const context of browser.contexts()) await context.close();
    expect(crashes).toEqual([]);
  },

  async start({ engine, newPage }, use) {
    const worlds: World[] = [];
    await use(async (options) => {
      const world = await startWorld({ matching: engine, ...options }, newPage);
      worlds.push(world);
      return world;
    });
    for (const world of worlds) await world.close();
  },
});

export { expect };
