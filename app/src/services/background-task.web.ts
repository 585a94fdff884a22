// A page does no work while it is closed.
export function defineBackgroundTask(): void {}
export async function setBackgroundTask(): Promise<void> {}
