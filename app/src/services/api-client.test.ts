import { afterEach, expect, test, vi } from "vitest";
import { request } from "./api-client";

const caller = { address: "http://127.0.0.1:1", token: "t", dataEpoch: 0 };
const answerWith = (answer) => {
  const fetch = vi.fn(answer);
  vi.stubGlobal("fetch", fetch);
  return fetch;
};

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

test("a call carries the token and the epoch, and encodes its query", async () => {
  const fetch = answerWith(async () => Response.json({ people: [], nextCursor: null }));
  await request(caller, "listPeople", { query: { q: "R&D #1", cursor: undefined } });
  expect(fetch.mock.calls[0][0]).toBe("http://127.0.0.1:1/people?q=R%26D+%231");
  expect(fetch.mock.calls[0][1].headers).toEqual({ authorization: "Bearer t", "x-data-epoch": "0" });
});

test("a call gives up after 30 seconds", async () => {
  vi.useFakeTimers();
  answerWith((_, { signal }) => new Promise((_, reject) => signal.addEventListener("abort", reject)));
  const failed = vi.fn();
  request(caller, "getMe", {}).catch(failed);
  await vi.advanceTimersByTimeAsync(29_999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  expect(failed.mock.calls[0][0]).toMatchObject({
    code: "unreachable",
    message: "The server took too long. Try again.",
  });
});

test.each([
  ["a Wi-Fi sign-in page", new Response("<html>"), "unreachable"],
  ["a proxy with no server behind it", new Response("Bad gateway", { status: 502 }), "unreachable"],
  [
    "a refusal",
    Response.json({ error: { code: "goal_limit", message: "Archive one" } }, { status: 409 }),
    "goal_limit",
  ],
  ["an error in no known form", new Response("Oops", { status: 500 }), "internal"],
])("%s is no acknowledgement", async (_, response, code) => {
  answerWith(async () => response);
  await expect(request(caller, "deleteGoal", { id: "g" })).rejects.toMatchObject({ code });
});
