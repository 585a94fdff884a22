import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { fileURLToPath } from "node:url";
import { onTestFinished } from "vitest";

const CLI = fileURLToPath(new URL("../src/cli.ts", import.meta.url));

/** Runs the real command line with only these settings, so that none is inherited from the developer's shell. */
export function runCli(args: string[], settings: object, input = "") {
  const env = { PATH: process.env.PATH, SENTENCE_MODEL: "off", PORT: "0", ...settings };
  const child = spawn(process.execPath, ["--import", "tsx", CLI, ...args], { env });
  child.stdin.end(input);
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
  const ended = once(child, "close").then(([code]) => ({ code, output }));
  const signal = (name: NodeJS.Signals) => {
    child.kill(name);
    return ended;
  };
  onTestFinished(async () => void (await signal("SIGKILL")));
  return { ended, signal, stdout: child.stdout, output: () => output };
}

export async function serve(settings: object) {
  const { ended, signal, stdout, output } = runCli(["serve"], settings);
  const url = await new Promise<string>((resolve, reject) => {
    stdout.on("data", () => {
      const [, address] = output().match(/Ready at (\S+)\n/) ?? [];
      if (address) resolve(address);
    });
    void ended.then(() => reject(new Error(`The server ended: ${output()}`)));
  });

  async function send(method: string, path: string, { token = "", body }: { token?: string; body?: object } = {}) {
    const isFile = Buffer.isBuffer(body);
    const type = isFile ? "application/octet-stream" : "application/json";
    const headers = { authorization: `Bearer ${token}`, ...(body && { "content-type": type }) };
    const reply = await fetch(url + path, { method, headers, body: isFile ? body : JSON.stringify(body) });
    return { status: reply.status, body: JSON.parse((await reply.text()) || "null") };
  }
  async function register() {
    const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
    const { token } = (await send("POST", "/auth/register", { body: credentials })).body;
    return { token: String(token), credentials };
  }
  return { signal, send, register, output };
}

/** A JSON service on loopback, to stand where an operator's provider or language model would. Gives its address. */
export async function localService(answer: (path: string, body: unknown) => Promise<object>): Promise<string> {
  const server = createServer(async (request, response) => {
    const reply = await answer(request.url ?? "", await json(request).catch(() => ({})));
    response.setHeader("content-type", "application/json").end(JSON.stringify(reply));
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
