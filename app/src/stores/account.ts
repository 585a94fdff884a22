import { serverInfoSchema, type User, type UserPatch } from "@networking/core";
import { userWithEdits } from "@/logic/with-edits";
import { readStored, writeStored } from "@/services/storage";
import { deviceTimeZone } from "@/utils/calendar";
import { beginSession, endSession, keepUser } from "./local-account";
import { useWaitingEdits } from "./queue-store";
import { submitQuietly } from "./replay";
import { call, watchFailures } from "./server";
import { currentUser, useSession } from "./session-store";
import { showToast } from "./toast-store";

const SERVER_INFO_KEY = "server-info";
/** How long signing out waits for the server to end the session. */
const SIGN_OUT_WAIT_MS = 3000;

export function useUser(): User | undefined {
  const user = useSession(({ session }) => session?.user);
  const edits = useWaitingEdits();
  return user && userWithEdits(user, edits);
}

export const changeSettings = (body: UserPatch) => submitQuietly({ call: "updateMe", body }, "Settings");

export async function restoreServerInfo(): Promise<void> {
  useSession.setState({ serverInfo: await readStored(SERVER_INFO_KEY, serverInfoSchema) });
}

export async function loadServerInfo(): Promise<void> {
  const serverInfo = await call("serverInfo", {});
  useSession.setState({ serverInfo });
  await writeStored(SERVER_INFO_KEY, serverInfo);
}

export async function signIn(how: "login" | "register", credentials: { email: string; password: string }) {
  await beginSession(await call(how, { body: { ...credentials, timeZone: deviceTimeZone() } }));
}

export async function signInWithGoogle(idToken: string): Promise<void> {
  await beginSession(await call("googleLogin", { body: { idToken, timeZone: deviceTimeZone() } }));
}

export async function signOut(): Promise<void> {
  await new Promise((resolve) => {
    const timer = setTimeout(resolve, SIGN_OUT_WAIT_MS);
    call("logout", {})
      .then(resolve, resolve)
      .finally(() => clearTimeout(timer));
  });
  await endSession({ expired: false });
}

export async function deleteAllData(): Promise<void> {
  await keepUser(await call("deleteData", {}));
  showToast("All your data is deleted.");
}

export async function deleteAccount(): Promise<void> {
  await call("deleteAccount", {});
  await endSession({ expired: false });
  showToast("Your account is deleted.");
}

export async function refreshUser(): Promise<void> {
  const before = currentUser();
  const user = await call("getMe", {});
  // Settings saved meanwhile are newer than this answer.
  if (currentUser() === before) await keepUser(user);
  const timeZone = deviceTimeZone();
  if (user.timeZone !== timeZone) await keepUser(await call("updateMe", { body: { timeZone } }));
}

watchFailures(({ code }) => {
  if (code === "signed_out") void endSession({ expired: true });
  if (code === "data_deleted") refreshUser().catch(() => {});
});
