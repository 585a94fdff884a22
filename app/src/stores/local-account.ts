// The device's copy of an account: opening it, keeping it current, and wiping it.
import { type Session, type User, userSchema } from "@networking/core";
import { removeBriefFile } from "@/services/files";
import { readStored, removeAllUnder, removeStored, userPrefix, writeStored } from "@/services/storage";
import { readToken, removeToken, writeToken } from "@/services/token-vault";
import { counted } from "@/utils/words";
import { cachePrefix, closeCache, openCache } from "./cache-store";
import { closeQueue, openQueue } from "./queue-store";
import { useSession } from "./session-store";
import { hideToast, showToast } from "./toast-store";

const USER_KEY = "signed-in-user";

async function open(session: Session): Promise<void> {
  const { id, dataEpoch } = session.user;
  const [damaged] = await Promise.all([openQueue(id, dataEpoch), openCache(id)]);
  useSession.setState({ session, expired: false });
  if (damaged > 0) showToast(`${counted(damaged, "unsynced edit")} couldn't be read. Check your latest changes.`);
}

async function wipe(prefix: string): Promise<void> {
  closeCache();
  closeQueue();
  hideToast();
  await removeAllUnder(prefix);
  removeBriefFile();
}

/** iOS keeps the token through a reinstall, so it counts only beside a stored user. */
export async function restoreSession(): Promise<void> {
  const [token, user] = await Promise.all([readToken(), readStored(USER_KEY, userSchema)]);
  if (token && user) await open({ token, user });
}

export async function beginSession(session: Session): Promise<void> {
  await writeToken(session.token);
  await writeStored(USER_KEY, session.user);
  await open(session);
}

/** An expired session keeps its queue, which is sent when the same user signs in again. */
export async function endSession({ expired }: { expired: boolean }): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  const { id } = session.user;
  useSession.setState({ session: undefined, expired });
  await Promise.all([wipe(expired ? cachePrefix(id) : userPrefix(id)), removeStored([USER_KEY]), removeToken()]);
}

/** Takes the server's word on the user. A new epoch means that their data was deleted, here or on another phone. */
export async function keepUser(user: User): Promise<void> {
  const { session } = useSession.getState();
  if (!session) return;
  if (user.dataEpoch !== session.user.dataEpoch) {
    await wipe(userPrefix(user.id));
    await openCache(user.id);
  }
  if (useSession.getState().session?.token !== session.token) return;
  useSession.setState({ session: { ...session, user } });
  await writeStored(USER_KEY, user);
}
