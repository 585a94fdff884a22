import type { ServerInfo, Session } from "@networking/core";
import { create } from "zustand";

interface SessionState {
  /** True once the device's storage has been read. */
  restored: boolean;
  session?: Session;
  /** The server ended the last session, so Sign-in says why it is showing. */
  expired: boolean;
  serverInfo?: ServerInfo;
}

export const useSession = create<SessionState>(() => ({ restored: false, expired: false }));

export const currentUser = () => useSession.getState().session?.user;

/** Changes whenever everything on screen must be forgotten: another user, or the same one after a deletion. */
export const ownerKey = ({ session }: SessionState): string =>
  session ? `${session.user.id}/${session.user.dataEpoch}` : "nobody";
