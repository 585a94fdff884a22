// The real backend with fixed scores, in a process of its own, since Jest's React Native sandbox can't load it.
import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from "jose";
import type { ProviderProfile } from "../../server/src/providers/types";
import { fixedProvider } from "../../server/testing/fixed-provider";
import { startTestServer, type TestServer } from "../../server/testing/server";

const { publicKey, privateKey } = await generateKeyPair("RS256");
const google = {
  clientIds: { ios: "ios-client", android: "android-client" },
  keys: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),
};
const profiles: ProviderProfile[] = [];
let server: TestServer;

const commands = {
  async start() {
    profiles.length = 0;
    server = await startTestServer({ now: new Date().toISOString(), provider: fixedProvider(profiles), google });
    return server.listen();
  },
  stop() {
    server.app.server.closeAllConnections();
    return server.close();
  },
  setProfiles: (known: ProviderProfile[]) => void profiles.splice(0, profiles.length, ...known),
  async advance(ms: number) {
    server.clock.advance(ms);
    await server.runJobs();
  },
  googleIdToken: (audience: string) =>
    new SignJWT({ email: "grace@example.com", email_verified: true, name: "Grace Okoro" })
      .setProtectedHeader({ alg: "RS256" })
      .setIssuer("https://accounts.google.com")
      .setSubject("google-user-1")
      .setAudience(audience)
      .setIssuedAt(server.context.now())
      .setExpirationTime("1h")
      .sign(privateKey),
};

// The clock creeps forward, so that what is made later sorts later.
setInterval(() => server?.clock.advance(1), 1);

process.on("message", async ([name, argument]: [keyof typeof commands, never]) => {
  process.send?.({ result: await commands[name](argument) });
});
process.on("disconnect", () => process.exit());
process.send?.({});
