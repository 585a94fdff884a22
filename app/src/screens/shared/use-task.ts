import { useRef, useState } from "react";
import { asFailure, type Failure } from "@/logic/failure";

/** Runs something that the user started, one run at a time, and holds its progress and its failure. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  onFailure?: (failure: Failure) => void,
) {
  const [state, setState] = useState<{ busy: boolean; failure?: Failure }>({ busy: false });
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ busy: true });
    const failure = await work(...args).then(() => undefined, asFailure);
    isRunning.current = false;
    setState({ busy: false, failure });
    if (failure) onFailure?.(failure);
  }

  return { ...state, run };
}
