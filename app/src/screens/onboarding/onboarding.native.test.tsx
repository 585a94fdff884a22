import { Platform } from "react-native";
import { eventually, fill, launch, missing, openTab, screen, see, signUp, tap } from "../../../testing/app";
import { backend } from "../../../testing/backend";
import { bookEntry, MIRA, SEED_GOAL } from "../../../testing/people";
import { phone } from "../../../testing/phone";

// Android has no limited access to contacts.
const testOnIos = Platform.OS === "ios" ? test : test.skip;

async function reachContactsStep() {
  await launch();
  await signUp();
  await fill("Your goal", SEED_GOAL);
  await tap("Continue");
  await see(/^Names, job titles, companies, emails, phone numbers and links are uploaded/);
}

async function denyContacts() {
  phone.book = [bookEntry("ann", "Ann Lee", "Investor")];
  phone.contactsAnswer = "none";
  await reachContactsStep();
  await tap("Allow contacts access");
  await see(/only new-people suggestions will appear/);
  await tap("Open system settings");
  expect(phone.settingsOpened).toBe(1);
  await tap("Continue without contacts");
  await tap("Go to my feed");
}

test("check 1, new account onboarding: with contacts denied, the feed holds only New cards", async () => {
  await backend.setProfiles([MIRA]);
  await denyContacts();
  await see(MIRA.fullName);
  expect(screen().getAllByText("New")).toHaveLength(screen().getAllByTestId("recommendation").length);
  await missing("Ann Lee");
});

test("check 1, new account onboarding: with contacts denied and nobody new, the feed hints at broadening", async () => {
  await denyContacts();
  await see(/try broadening your goal/);
  await launch();
  await see(/try broadening your goal/);
  await missing("Step 1 of 3");
});

test("check 4, contact import: 20 contacts reach 20 of 20, and all are listed", async () => {
  phone.book = Array.from({ length: 20 }, (_, n) =>
    bookEntry(`p${n}`, `Person Number${n}`, n < 12 ? "Investor" : undefined),
  );
  await reachContactsStep();
  await tap("Allow contacts access");
  await see("20 of 20 enriched");
  await see("Found a role or company for 12 contacts.");
  await tap("Go to my feed");
  await see("In your contacts");

  await openTab("Contacts");
  await eventually(() => expect(screen().getAllByText(/^Person Number\d+$/)).toHaveLength(20));
  expect(screen().getAllByText("Enriched")).toHaveLength(12);
  expect(screen().getAllByText("Not found")).toHaveLength(8);
});

test("a phone book of several pages is uploaded whole, nameless contacts too", async () => {
  phone.book = Array.from({ length: 1000 }, (_, n) => bookEntry(`p${n}`, `Person Number${n}`));
  phone.book.push({ id: "nameless", fullName: null, phones: [{ id: "0", number: "+14155550123" }] });
  await reachContactsStep();
  await tap("Allow contacts access");
  await see("1,001 contacts added, 0 updated");
});

testOnIos("limited access imports nobody until contacts are chosen, and then only those", async () => {
  phone.book = [bookEntry("ann", "Ann Lee", "Investor"), bookEntry("bo", "Bo Unshared", "Investor")];
  phone.contactsAnswer = "limited";
  phone.contactsToShare = ["ann"];
  await reachContactsStep();
  await tap("Allow contacts access");
  await see("0 contacts added, 0 updated");
  await tap("Choose contacts");
  await see("1 of 1 enriched");
  await tap("Go to my feed");
  await see("Ann Lee");
  await missing("Bo Unshared");
});

test("a contacts file is imported on a phone, and its skipped rows are explained", async () => {
  phone.fileToPick =
    "First Name,Last Name,Company,Position,Connected On\nZoë,Brandt,Northbeam,Investor,1 Jan 2026\n,,,,2 Jan 2026\n";
  await reachContactsStep();
  await tap("Import a file");
  await see("1 contact added, 0 updated, 1 row skipped");
  await see(/^Row 3: /);
  await tap("Go to my feed");
  await see("Zoë Brandt");
});

test("every step can be skipped, and contacts are never asked for", async () => {
  await launch();
  await signUp();
  for (const step of [1, 2, 3]) {
    await see(`Step ${step} of 3`);
    await tap("Skip");
  }
  await see("No goal yet, add one");
  expect(phone.contactsAccess).toBeUndefined();
});
