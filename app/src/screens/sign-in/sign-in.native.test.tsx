import { createHash } from "node:crypto";
import { Platform } from "react-native";
import { fill, idle, launch, missing, network, see, signIn, storedText, tap } from "../../../testing/app";
import { backend, createAccount } from "../../../testing/backend";
import { phone } from "../../../testing/phone";

/** Plays Google's two endpoints, holding the app to its PKCE challenge. */
function playGoogle(idToken: string) {
  let asked: URLSearchParams;
  phone.browse = (url) => {
    asked = new URL(url).searchParams;
    return `${asked.get("redirect_uri")}?code=one-time&state=${asked.get("state")}`;
  };
  network.intercept = (url, { body }) => {
    if (!url.startsWith("https://oauth2.googleapis.com/token")) return undefined;
    const verifier = new URLSearchParams(String(body)).get("code_verifier") ?? "";
    const isProven = createHash("sha256").update(verifier).digest("base64url") === asked.get("code_challenge");
    return Promise.resolve(
      Response.json(isProven ? { access_token: "a", id_token: idToken } : { error: "invalid_grant" }),
    );
  };
}

test("a wrong password shows inline, and the token is kept in the keychain alone", async () => {
  await createAccount();
  await launch();
  await fill("Email", "ada@example.com");
  await fill("Password", "not the password");
  await tap("Sign in");
  await see("Wrong email or password");

  await signIn();
  await see("No goal yet, add one");
  const [token] = phone.keychain.values();
  expect(token).toBeTruthy();
  expect(storedText()).not.toContain(token);
});

test("a token that outlived a reinstall signs nobody in", async () => {
  await createAccount();
  await launch();
  await signIn();
  await see("No goal yet, add one");
  await idle();
  phone.storage.clear();
  await launch();
  await see("Create an account");
});

test("Google sign-in trades its code for an ID token, which the backend accepts", async () => {
  playGoogle(await backend.googleIdToken(`${Platform.OS}-client`));
  await launch();
  await tap("Continue with Google");
  await see("Step 1 of 3");
});

test("backing out of Google shows no error, and a token for another app shows one", async () => {
  await launch();
  await tap("Continue with Google");
  await idle();
  await missing(/Try again/);
  playGoogle(await backend.googleIdToken("another-app"));
  await tap("Continue with Google");
  await see(/^Google couldn't confirm/);
});
