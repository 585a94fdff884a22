import { asFailure, Failure } from "@/logic/failure";
import { apiAddress } from "@/services/api-address";
import { type CallName, type InputOf, type ReplyOf, request } from "@/services/api-client";
import { setOnline } from "./connection-store";
import { ownerKey, useSession } from "./session-store";

const failureWatchers: ((failure: Failure) => void)[] = [];

/** Hears of every failed call that was made in the current session. */
export function watchFailures(watcher: (failure: Failure) => void): void {
  failureWatchers.push(watcher);
}

/** Calls the server as the signed-in user. An answer that outlives that user's session or data is thrown away. */
export async function call<N extends CallName>(name: N, input: InputOf<N>): Promise<ReplyOf<N>> {
  const address = apiAddress();
  if (!address) throw new Failure("internal", "This build of the app has no server address.");
  const before = useSession.getState();
  const caller = { address, token: before.session?.token, dataEpoch: before.session?.user.dataEpoch };

  const answer = await request(caller, name, input).catch(asFailure);
  setOnline(!(answer instanceof Failure && answer.code === "unreachable"));

  const after = useSession.getState();
  if (caller.token && (caller.token !== after.session?.token || ownerKey(before) !== ownerKey(after))) {
    throw new Failure("superseded", "Your account changed meanwhile. Try again.");
  }
  if (!(answer instanceof Failure)) return answer;
  if (caller.token) for (const watcher of failureWatchers) watcher(answer);
  throw answer;
}
