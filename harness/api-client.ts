import { setTimeout as sleep } from "node:timers/promises";
import { type Api, api, type Endpoint } from "@networking/core";
import type { z } from "zod";

export type CallName = keyof Api;
export type Reply<Name extends CallName> = Api[Name] extends { reply: infer Schema } ? z.output<Schema> : undefined;
export interface CallInput<Name extends CallName> {
  id?: string;
  query?: Record<string, string>;
  body?: Api[Name] extends { body: infer Schema } ? z.input<Schema> : Buffer;
}

export const PASSWORD = "heron-maple-lantern";
const POLL_MS = 100;

/** Calls a running server over HTTP, as the app does. A refusal throws; a rate limit is waited out. */
export class ApiClient {
  /** How long the last answer took, without any wait for the rate limit. */
  lastCallMs = 0;

  constructor(
    readonly url: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  async call<Name extends CallName>(name: Name, input: CallInput<Name> = {}): Promise<Reply<Name>> {
    const { method, path, upload }: Endpoint = api[name];
    const { id = "", query, body } = input;
    const started = performance.now();
    const reply = await fetch(`${this.url}${path.replace(":id", id)}?${new URLSearchParams(query)}`, {
      method,
      headers: { ...this.headers, ...(body && { "content-type": `application/${upload ? "octet-stream" : "json"}` }) },
      body: Buffer.isBuffer(body) ? new Uint8Array(body) : JSON.stringify(body),
    });
    const text = await reply.text();
    this.lastCallMs = performance.now() - started;
    const wait = Number(reply.headers.get("retry-after"));
    if (reply.status === 429 && wait > 0) return sleep(wait * 1000).then(() => this.call(name, input));
    if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${text}`);
    return text ? JSON.parse(text) : (undefined as Reply<Name>);
  }

  withToken(token: string): ApiClient {
    return new ApiClient(this.url, { ...this.headers, authorization: `Bearer ${token}` });
  }

  /** A new user who is past onboarding. */
  async signUp(email: string, timeZone?: string): Promise<ApiClient> {
    const { token } = await this.call("register", { body: { email, password: PASSWORD, timeZone } });
    const user = this.withToken(token);
    await user.call("updateMe", { body: { onboardingDone: true } });
    return user;
  }

  /** Resolves once every contact has reached a final state. */
  async enriched(): Promise<void> {
    await until("enrichment", 60 * 60, async () => {
      const { total, settled } = await this.call("getProgress");
      return settled >= total;
    });
  }
}

export async function until(what: string, seconds: number, isDone: () => Promise<boolean>): Promise<void> {
  const deadline = performance.now() + seconds * 1000;
  while (!(await isDone())) {
    if (performance.now() > deadline) throw new Error(`Gave up waiting for ${what} after ${seconds} seconds`);
    await sleep(POLL_MS);
  }
}
