import { BackgroundFetchResult } from "expo-background-fetch";
import {
  eventually,
  fill,
  idle,
  launch,
  missing,
  network,
  openTab,
  returnToApp,
  see,
  setConnected,
  signIn,
  startProcess,
  storedText,
  tap,
} from "../../../testing/app";
import { createAccount, DAY_MS } from "../../../testing/backend";
import { bookEntry, SEED_GOAL } from "../../../testing/people";
import { phone } from "../../../testing/phone";

async function syncAndOpenFeed() {
  phone.book = [{ ...bookEntry("ann", "Ann Lee", "Venture Scout"), company: "Acme" }, bookEntry("bo", "Bo Strand")];
  const otherPhone = await createAccount();
  await launch();
  await signIn();
  await openTab("Contacts");
  await tap("Re-sync contacts");
  await see(/are uploaded to your account/);
  expect(phone.contactsAccess).toBeUndefined();
  await tap("Allow contacts access");
  await see("Enriched");
  await otherPhone("POST", "/goals", { description: SEED_GOAL });
  await openTab("Feed");
  await see("In your contacts");
  await idle();
  return async () => (await otherPhone("GET", "/people")).people.map(({ fullName }) => fullName).sort();
}

/** As the system does: a day later, in a new process, with nothing rendered. */
async function runBackgroundTask() {
  await startProcess();
  const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + DAY_MS);
  const [name] = phone.tasks;
  const result = await require("expo-task-manager").definedTasks.get(name)();
  clock.mockRestore();
  return result;
}

test("contacts can be searched and filtered", async () => {
  await syncAndOpenFeed();
  await openTab("Contacts");
  await tap("Missing details", "radio");
  await missing("Ann Lee");
  await see("Bo Strand");
  await fill("Search contacts", "zzz");
  await see("Nobody found");
  await tap("All", "radio");
  await fill("Search contacts", "scout");
  await see("Ann Lee");
  await missing("Bo Strand");
});

test("revoked permission hides device fields at once, offline too, and they return with it", async () => {
  const names = await syncAndOpenFeed();
  expect(storedText()).toContain("Venture Scout");
  await setConnected(false);
  phone.contactsAccess = "none";
  await launch();
  await see("Needs connection");
  expect(storedText()).not.toMatch(/Ann Lee|Venture Scout/);

  await setConnected(true);
  await openTab("Contacts");
  await see("Contacts access is off");
  await idle();
  await missing(/Ann Lee|Venture Scout/);
  expect(storedText()).not.toMatch(/Ann Lee|Venture Scout/);
  expect(await names()).not.toContain("Ann Lee");

  phone.contactsAccess = "all";
  returnToApp();
  await see("Ann Lee");
});

test("after a revocation, nothing is asked about people until the server has heard of it", async () => {
  await syncAndOpenFeed();
  phone.contactsAccess = "none";
  const paths: string[] = [];
  network.intercept = (url) => void paths.push(new URL(url).pathname);
  await launch();
  await eventually(() => expect(paths).toContain("/recommendations"));
  expect(paths.filter((path) => !["/info", "/me", "/goals"].includes(path))[0]).toBe("/contacts/access");
});

test("the background task uploads new contacts and refreshes the cache", async () => {
  const names = await syncAndOpenFeed();
  phone.book.push(bookEntry("cy", "Cy Novak"));
  for (const key of phone.storage.keys()) if (key.includes("/cache/")) phone.storage.delete(key);

  expect(await runBackgroundTask()).toBe(BackgroundFetchResult.NewData);
  expect(await names()).toEqual(["Ann Lee", "Bo Strand", "Cy Novak"]);
  phone.reachable = false;
  expect(await runBackgroundTask()).toBe(BackgroundFetchResult.NoData);
  await launch();
  await see("Ann Lee");
});

test("the background task brings nothing back after a deletion", async () => {
  const names = await syncAndOpenFeed();
  await openTab("Settings");
  await tap("Delete all my data");
  await tap("Delete everything");
  await see("All your data is deleted.");
  await runBackgroundTask();
  expect(await names()).toEqual([]);
});

test("a file that isn't contacts gets a message, and imports nobody", async () => {
  const names = await syncAndOpenFeed();
  phone.fileToPick = "%PDF-1.7\n";
  await openTab("Contacts");
  await tap("Import a file");
  await see("Couldn't import");
  expect(await names()).toHaveLength(2);
});
