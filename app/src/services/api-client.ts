import { type Api, api, DATA_EPOCH_HEADER, type Endpoint, refusalSchema } from "@networking/core";
import type { z } from "zod";
import { Failure, unreachable } from "@/logic/failure";

const TIME_LIMIT_MS = 30_000;
/** What a proxy answers while the server behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

export type CallName = keyof Api;
export type ReplyOf<N extends CallName> = Api[N] extends { reply: infer S } ? z.output<S> : undefined;
export type InputOf<N extends CallName> = (Api[N]["path"] extends `${string}:id${string}` ? { id: string } : unknown) &
  (Api[N] extends { query: infer S } ? { query: z.output<S> } : unknown) &
  (Api[N] extends { body: infer S } ? { body: z.input<S> } : unknown) &
  (Api[N] extends { upload: true } ? { bytes: Uint8Array<ArrayBuffer> } : unknown);

interface AnyInput {
  id?: string;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  bytes?: Uint8Array<ArrayBuffer>;
}

export interface Caller {
  address: string;
  token?: string;
  dataEpoch?: number;
}

function urlOf(address: string, path: string, { id = "", query = {} }: AnyInput): string {
  const pairs = Object.entries(query).flatMap(([key, value]) => (value === undefined ? [] : [[key, String(value)]]));
  const search = new URLSearchParams(pairs).toString();
  return address + path.replace(":id", encodeURIComponent(id)) + (search && `?${search}`);
}

function headersOf({ token, dataEpoch }: Caller, { body, bytes }: AnyInput): Record<string, string> {
  return {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(dataEpoch !== undefined && { [DATA_EPOCH_HEADER]: String(dataEpoch) }),
    ...(body !== undefined && { "content-type": "application/json" }),
    ...(bytes && { "content-type": "application/octet-stream" }),
  };
}

async function exchange(url: string, request: RequestInit): Promise<{ status: number; json: unknown }> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), TIME_LIMIT_MS);
  try {
    const response = await fetch(url, { ...request, credentials: "omit", signal: abort.signal });
    const isJson = response.headers.get("content-type")?.includes("json") && response.status !== 204;
    return { status: response.status, json: isJson ? await response.json() : undefined };
  } catch {
    throw abort.signal.aborted ? new Failure("unreachable", "The server took too long. Try again.") : unreachable();
  } finally {
    clearTimeout(timer);
  }
}

/** Makes one call of the API table. Whatever goes wrong is thrown as a Failure. */
export async function request<N extends CallName>(caller: Caller, name: N, given: InputOf<N>): Promise<ReplyOf<N>> {
  const endpoint: Endpoint = api[name];
  const input = given as AnyInput;
  const { status, json } = await exchange(urlOf(caller.address, endpoint.path, input), {
    method: endpoint.method,
    headers: headersOf(caller, input),
    body: input.bytes ?? JSON.stringify(input.body),
  });

  if (status >= 400) {
    const refusal = refusalSchema.safeParse(json).data?.error;
    if (refusal) throw new Failure(refusal.code, refusal.message, refusal.field);
    if (GATEWAY_STATUSES.includes(status)) throw unreachable();
    throw new Failure("internal", `The server answered with error ${status}. Try again.`);
  }
  // A Wi-Fi sign-in page answers 200 to anything, and must not pass for an acknowledgement.
  if (json === undefined && status !== 204) throw unreachable();
  const reply = endpoint.reply?.safeParse(json);
  if (reply?.error) throw new Failure("internal", "Couldn't read the server's answer. Update the app and try again.");
  return reply?.data as ReplyOf<N>;
}
