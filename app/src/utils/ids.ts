/** A version 4 UUID. Hermes has no `crypto`, and these ids need only be unique, not secret. */
export function randomId(): string {
  return "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx".replace(/[xy]/g, (slot) => {
    const digit = Math.floor(Math.random() * 16);
    return (slot === "x" ? digit : 8 + (digit % 4)).toString(16);
  });
}
