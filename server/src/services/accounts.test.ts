import { describe, expect, test } from "vitest";
import { testServer } from "../../testing";
import { DAY, MINUTE } from "../time";
import { resetPassword } from "./passwords";

const ANN = { email: "ann@example.com", password: "plum-harbour-41" };

async function withAnn() {
  const server = await testServer();
  const visitor = server.client();
  const { token, user } = await visitor.call("POST", "/auth/register", { ...ANN, timeZone: "Europe/Oslo" });
  const logIn = (changes = {}) => visitor.send("POST", "/auth/login", { ...ANN, ...changes });
  return { server, visitor, token, user, logIn, ann: server.client(token) };
}

describe("creating an account", () => {
  test("signs the user in with the default settings", async () => {
    const { ann, user } = await withAnn();
    expect(user).toMatchObject({
      email: ANN.email,
      dailyTime: "08:00",
      timeZone: "Europe/Oslo",
      onboardingDone: false,
    });
    expect(await ann.call("GET", "/me")).toEqual(user);
  });

  test("stores the password as Argon2id and the token as a hash", async () => {
    const { server, token } = await withAnn();
    const [row] = await server.context.db.selectFrom("users").selectAll().execute();
    const sessions = await server.context.db.selectFrom("sessions").selectAll().execute();
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
    expect(JSON.stringify(sessions)).not.toContain(token);
  });

  test.each([
    [{ email: " ANN@example.com " }, "email"],
    [{ email: "not an address" }, "email"],
    [{ password: "short" }, "password"],
    [{ password: "x7".repeat(129) }, "password"],
    [{ password: "Password123" }, "password"],
    [{ password: "aaaaaaaa" }, "password"],
    [{ password: "abcdefgh" }, "password"],
    [{ timeZone: "Mars/Olympus" }, "timeZone"],
  ])("refuses %j, naming the field", async (change, field) => {
    const { visitor } = await withAnn();
    const reply = await visitor.send("POST", "/auth/register", { ...ANN, email: "bo@example.com", ...change });
    expect(reply).toMatchObject({ status: 422, body: { error: { code: "invalid", field } } });
  });

  test("lets one of two racing requests through", async () => {
    const visitor = (await testServer()).client();
    const replies = await Promise.all([1, 2].map(() => visitor.send("POST", "/auth/register", ANN)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  });
});

describe("signing in", () => {
  test("ignores the email's case and follows the device's time zone", async () => {
    const { logIn, user } = await withAnn();
    const { body } = await logIn({ email: "Ann@Example.com", timeZone: "Asia/Tokyo" });
    expect(body.user).toEqual({ ...user, timeZone: "Asia/Tokyo" });
  });

  test("answers a wrong password and an unknown email alike", async () => {
    const { logIn } = await withAnn();
    const wrong = await logIn({ password: "something else" });
    expect(wrong).toMatchObject({ status: 401, body: { error: { message: "Wrong email or password" } } });
    expect(await logIn({ email: "bo@example.com" })).toEqual(wrong);
  });

  test("allows ten wrong passwords in 15 minutes, however fast they come", async () => {
    const { server, logIn } = await withAnn();
    const guesses = await Promise.all(Array.from({ length: 14 }, (_, n) => logIn({ password: `guess ${n}` })));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10);
    server.clock.advance(14 * MINUTE);
    expect((await logIn()).status).toBe(429);
    server.clock.advance(MINUTE);
    expect((await logIn()).status).toBe(200);
  });

  test("does not count right passwords", async () => {
    const { logIn } = await withAnn();
    for (let n = 0; n < 12; n++) expect((await logIn()).status).toBe(200);
  });
});

describe("a session", () => {
  test("ends at sign-out, and leaves the user's other phone signed in", async () => {
    const { server, ann, logIn } = await withAnn();
    const otherPhone = server.client((await logIn()).body.token);
    expect((await ann.send("POST", "/auth/logout")).status).toBe(204);
    expect(await ann.send("GET", "/me")).toMatchObject({ status: 401, body: { error: { code: "signed_out" } } });
    expect((await otherPhone.send("GET", "/me")).status).toBe(200);
  });

  test("lasts while it is used, and expires after 30 idle days", async () => {
    const { server, ann } = await withAnn();
    for (const [idleDays, status] of [
      [29, 200],
      [29, 200],
      [30, 401],
    ]) {
      server.clock.advance(idleDays * DAY);
      expect((await ann.send("GET", "/me")).status).toBe(status);
    }
  });
});

test("a password reset ends every session and lifts a lock-out", async () => {
  const { server, ann, logIn } = await withAnn();
  await Promise.all(Array.from({ length: 10 }, () => logIn({ password: "forgotten" })));
  await resetPassword(server.context.db, ANN.email, "quince-meadow-77");
  expect((await ann.send("GET", "/me")).status).toBe(401);
  expect((await logIn()).status).toBe(401);
  expect((await logIn({ password: "quince-meadow-77" })).status).toBe(200);
});

test("settings change one at a time, and a bad value changes nothing", async () => {
  const { ann, user } = await withAnn();
  await ann.call("PATCH", "/me", { dailyTime: "06:30", notificationsOn: false });
  await ann.call("PATCH", "/me", { onboardingDone: true, dataEpoch: 9, email: "bo@example.com" });
  expect((await ann.send("PATCH", "/me", { dailyTime: "25:00" })).status).toBe(422);
  expect((await ann.send("PATCH", "/me", { includeNewPeople: false, timeZone: "Nowhere" })).status).toBe(422);
  expect(await ann.call("GET", "/me")).toEqual({
    ...user,
    dailyTime: "06:30",
    notificationsOn: false,
    onboardingDone: true,
  });
});
