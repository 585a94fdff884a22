import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { asFailure, type Failure } from "@/logic/failure";
import { type Cached, type Kind, peek, useCached } from "./cache-store";
import { useConnection } from "./connection-store";
import { load } from "./resources";
import { toastFailure } from "./toast-store";

const POLL_MS = 1000;

interface Options<K extends Kind> {
  id?: string;
  enabled?: boolean;
  /** Asks again for as long as this holds. Define it outside the component. */
  pollWhile?: (value: Cached<K>) => boolean;
}

export interface Resource<T> {
  data?: T;
  failure?: Failure;
  reload(): Promise<void>;
}

/** Gives the cached answer at once, and asks again whenever the screen comes into focus or goes stale. */
export function useResource<K extends Kind>(kind: K, options: Options<K> = {}): Resource<Cached<K>> {
  const { id = "", enabled = true, pollWhile } = options;
  const data = useCached(kind, id);
  const isActive = useIsFocused() && enabled;
  const staleness = useConnection((state) => state.staleness);
  const [failed, setFailed] = useState<{ id: string; failure: Failure }>();

  const fetchOnce = useCallback(
    () =>
      load(kind, id).then(
        () => setFailed(undefined),
        (error) => setFailed({ id, failure: asFailure(error) }),
      ),
    [kind, id],
  );

  // biome-ignore lint/correctness/useExhaustiveDependencies: a rise in staleness is itself the reason to run
  useEffect(() => {
    if (!isActive) return;
    let stopped = false;
    let timer: ReturnType<typeof setTimeout>;
    async function ask() {
      await fetchOnce();
      const value = peek(kind, id);
      if (!stopped && value && pollWhile?.(value) && useConnection.getState().online) timer = setTimeout(ask, POLL_MS);
    }
    void ask();
    return () => {
      stopped = true;
      clearTimeout(timer);
    };
  }, [isActive, staleness, fetchOnce, kind, id, pollWhile]);

  /** The user asked, so the wait shows, and a failure isn't hidden behind the cached answer. */
  async function reload() {
    setFailed(undefined);
    await load(kind, id).catch((error) => {
      setFailed({ id, failure: asFailure(error) });
      if (data) toastFailure(error);
    });
  }

  return { data, failure: failed?.id === id ? failed.failure : undefined, reload };
}
