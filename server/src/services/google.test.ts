import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from "jose";
import { expect, test } from "vitest";
import { testServer } from "../../testing";

const NOW = "2027-03-01T12:00:00Z";
const seconds = Date.parse(NOW) / 1000;
const [google, stranger] = await Promise.all([generateKeyPair("RS256"), generateKeyPair("RS256")]);
const CLAIMS = {
  iss: "https://accounts.google.com",
  aud: "ios-client",
  sub: "1080",
  email: "ann@example.com",
  name: "Ann Lee",
  exp: seconds + 3600,
};

const sign = (changes = {}, key = google.privateKey) =>
  new SignJWT({ ...CLAIMS, ...changes }).setProtectedHeader({ alg: "RS256" }).sign(key);

async function start(clientIds: object = { web: "web-client", ios: "ios-client" }) {
  const keys = createLocalJWKSet({ keys: [await exportJWK(google.publicKey)] });
  const visitor = (await testServer({ now: NOW, google: { clientIds, keys } })).client();
  const signIn = async (idToken: Promise<string> | string) =>
    visitor.send("POST", "/auth/google", { idToken: await idToken });
  return { visitor, signIn };
}

test("the first sign-in makes an account, and its subject finds it again under another email", async () => {
  const { signIn } = await start();
  const first = await signIn(sign());
  expect(first.body.user).toMatchObject({ email: "ann@example.com", displayName: "Ann Lee", onboardingDone: false });
  const again = await signIn(sign({ email: "lee@example.com", aud: "web-client", iss: "accounts.google.com" }));
  expect(again.body.user.id).toBe(first.body.user.id);
});

test("an equal email joins neither a password account nor another Google account", async () => {
  const { visitor, signIn } = await start();
  const credentials = { email: CLAIMS.email, password: "plum-harbour-41" };
  const { user } = await visitor.call("POST", "/auth/register", credentials);
  const others = [await signIn(sign()), await signIn(sign({ sub: "2160" }))];
  expect(new Set([user.id, ...others.map(({ body }) => body.user.id)]).size).toBe(3);
  expect((await visitor.call("POST", "/auth/login", credentials)).user.id).toBe(user.id);
});

test.each([
  ["another key's signature", () => sign({}, stranger.privateKey)],
  ["no signature", () => new UnsecuredJWT(CLAIMS).encode()],
  ["another issuer", () => sign({ iss: "https://accounts.example.com" })],
  ["another app's audience", () => sign({ aud: "other-client" })],
  ["a past expiry", () => sign({ exp: seconds - 1 })],
  ["no expiry", () => sign({ exp: undefined })],
  ["no subject", () => sign({ sub: undefined })],
  ["nothing readable", () => "not a token"],
])("a token with %s is refused", async (_, idToken) => {
  const { signIn } = await start();
  expect(await signIn(idToken())).toMatchObject({ status: 401, body: { error: { code: "wrong_credentials" } } });
});

test("with no client id, the answer says that it isn't set up", async () => {
  const { signIn } = await start({ web: undefined });
  expect((await signIn(sign())).body.error.message).toMatch(/isn't set up/);
});
