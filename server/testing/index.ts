import { onTestFinished } from "vitest";
import { startTestServer, type TestOptions, type TestServer } from "./server";

export * from "./fixed-matching";
export * from "./fixed-provider";
export type { TestServer, TestUser } from "./server";

/** A server that closes when the current Vitest test ends. */
export async function testServer(options?: TestOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}
