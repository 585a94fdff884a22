import { create } from "zustand";
import { asFailure } from "@/logic/failure";

interface ToastMessage {
  text: string;
  actions: { label: string; onPress: () => void }[];
}

export const useToast = create<{ toast?: ToastMessage }>(() => ({}));

export const showToast = (text: string, ...actions: ToastMessage["actions"]): void =>
  useToast.setState({ toast: { text, actions } });

export const hideToast = (): void => useToast.setState({ toast: undefined });

/** An offer such as Undo belongs to the screen that made it. */
export function withdrawOffer(): void {
  if (useToast.getState().toast?.actions.length) hideToast();
}

export function toastFailure(error: unknown): void {
  const { code, message } = asFailure(error);
  if (code !== "superseded" && code !== "signed_out") showToast(message);
}
