import type { ServerInfo } from "@networking/core";
import { exchangeCodeAsync } from "expo-auth-session";
import { discovery, useIdTokenAuthRequest } from "expo-auth-session/providers/google";
import { maybeCompleteAuthSession } from "expo-web-browser";
import { Platform } from "react-native";
import { Failure } from "@/logic/failure";

// In a browser, Google's pop-up lands on this same app, which must hand the result back and close.
maybeCompleteAuthSession();

export const googleClientIdOf = ({ googleClientIds: ids }: ServerInfo): string | undefined =>
  Platform.select({ ios: ids.ios, android: ids.android, default: ids.web });

/** Once ready, gives a function that resolves to Google's ID token, or to nothing where the user backs out. */
export function useGooglePrompt(clientId: string): (() => Promise<string | undefined>) | undefined {
  // The hook's own exchange of the code never reports a failure, which would leave the user waiting.
  const [request, , prompt] = useIdTokenAuthRequest({ clientId, selectAccount: true, shouldAutoExchangeCode: false });
  if (!request) return undefined;

  const exchange = async (code: string) => {
    const extraParams = { code_verifier: request.codeVerifier ?? "" };
    const { redirectUri } = request;
    return (await exchangeCodeAsync({ clientId, code, redirectUri, extraParams }, discovery)).idToken;
  };

  return async () => {
    const result = await prompt();
    if (result.type !== "success" && result.type !== "error") return undefined;
    const { code, id_token: given } = result.type === "success" ? result.params : {};
    const idToken = code ? await exchange(code).catch(() => undefined) : given;
    if (!idToken) throw new Failure("wrong_credentials", "Google didn't sign you in. Try again, or use your email.");
    return idToken;
  };
}
