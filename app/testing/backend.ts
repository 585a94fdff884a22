import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { phone } from "./phone";

export const PASSWORD = "violet tram 4410";
export const DAY_MS = 24 * 60 * 60 * 1000;
export const realFetch = globalThis.fetch;

let child: ChildProcess;
let exited: Promise<never>;

const answer = async () => (await Promise.race([once(child, "message"), exited]))[0].result;

function command(name: string, argument?: unknown) {
  child.send([name, argument]);
  return answer();
}

export const backend = {
  async boot() {
    child = fork(join(__dirname, "backend-process.mts"), { execArgv: ["--import", "tsx"] });
    exited = once(child, "exit").then(() => Promise.reject(new Error("The test backend has stopped")));
    await answer();
  },
  shutDown: () => child.disconnect(),
  async start() {
    phone.apiPort = Number(new URL(await command("start")).port);
  },
  stop: () => command("stop"),
  /** Whom the profile provider knows, by email. They are also its new people. */
  setProfiles: (profiles: object[]) => command("setProfiles", profiles),
  /** Moves the server's clock, and does the work that falls due. */
  advance: (ms: number) => command("advance", ms),
  googleIdToken: (audience: string): Promise<string> => command("googleIdToken", audience),
};

export function clientWith(token?: string) {
  return async (method: string, path: string, body?: object) => {
    const response = await realFetch(`http://127.0.0.1:${phone.apiPort}${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { "content-type": "application/json" }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
    return text && JSON.parse(text);
  };
}

/** Makes an account that is past onboarding, and gives the API as that user's other phone would call it. */
export async function createAccount(email = "ada@example.com") {
  const timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const { token } = await clientWith()("POST", "/auth/register", { email, password: PASSWORD, timeZone });
  const otherPhone = clientWith(token);
  await otherPhone("PATCH", "/me", { onboardingDone: true });
  return otherPhone;
}
