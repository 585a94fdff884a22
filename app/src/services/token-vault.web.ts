// A browser has no keychain.
const KEY = "session-token";

export const readToken = async (): Promise<string | null> => localStorage.getItem(KEY);
export const writeToken = async (token: string): Promise<void> => localStorage.setItem(KEY, token);
export const removeToken = async (): Promise<void> => localStorage.removeItem(KEY);
