/** Opens the browser's share sheet, or saves a file where it has none. */
export async function shareBrief(text: string): Promise<void> {
  if (navigator.share) {
    return navigator.share({ text }).catch((error: DOMException) => {
      if (error.name !== "AbortError") throw error;
    });
  }
  const href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  Object.assign(document.createElement("a"), { href, download: "Meeting brief.txt" }).click();
}
