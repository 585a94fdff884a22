/** expo-linking would replace the app's own page with the profile. */
export async function openLink(url: string): Promise<void> {
  window.open(url, url.startsWith("http") ? "_blank" : "_self", "noopener,noreferrer");
}

export async function openSystemSettings(): Promise<void> {}
