import { create } from "zustand";

export const useConnection = create(() => ({
  /** False with no network, and also where the server doesn't answer. */
  online: true,
  /** Rises when what is on screen may be out of date. */
  staleness: 0,
}));

export const useOnline = (): boolean => useConnection(({ online }) => online);
export const setOnline = (online: boolean): void => useConnection.setState({ online });
export const refreshScreens = (): void => useConnection.setState(({ staleness }) => ({ staleness: staleness + 1 }));
