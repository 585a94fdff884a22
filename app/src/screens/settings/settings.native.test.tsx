import { Platform } from "react-native";
import {
  eventually,
  flip,
  idle,
  launch,
  missing,
  openTab,
  see,
  signIn,
  signUp,
  storedText,
  tap,
} from "../../../testing/app";
import { createAccount } from "../../../testing/backend";
import { MIRA, openFeed } from "../../../testing/people";
import { phone } from "../../../testing/phone";

const alerts = () => [...phone.alerts.values()];

test("the daily notification follows the settings, names nobody, and opens the feed", async () => {
  phone.alertsAllowed = true;
  const { otherPhone } = await openFeed();
  expect(alerts()).toMatchObject([{ trigger: { type: "daily", hour: 8, minute: 0 } }]);
  expect(JSON.stringify(alerts())).not.toMatch(/Mira|Seed/);

  await openTab("Settings");
  phone.pickedDate = new Date(2027, 0, 1, 18, 45);
  await tap("Daily time: 08:00");
  if (Platform.OS === "ios") await tap("Done");
  await eventually(() => expect(alerts()).toMatchObject([{ trigger: { hour: 18, minute: 45 } }]));
  await flip("Notifications", false);
  await eventually(() => expect(alerts()).toEqual([]));
  await idle();
  expect(await otherPhone("GET", "/me")).toMatchObject({ dailyTime: "18:45", notificationsOn: false });

  await openTab("Goals");
  await tap("Add goal");
  for (const listener of require("expo-notifications").tapListeners) listener({});
  await see(MIRA.fullName);
});

test("notifications are asked for once, at the end of onboarding, and a refusal is explained in Settings", async () => {
  phone.alertsAnswer = false;
  await launch();
  await signUp();
  for (const step of [1, 2, 3]) {
    await see(`Step ${step} of 3`);
    expect(phone.alertPrompts).toBe(0);
    await tap("Skip");
  }
  await launch();
  await openTab("Settings");
  await see("This phone isn't letting the app notify you.");
  expect(phone.alertPrompts).toBe(1);
  expect(alerts()).toEqual([]);
  await tap("Allow notifications");
  await eventually(() => expect(phone.settingsOpened).toBe(1));
});

test("the account follows the phone's time zone", async () => {
  const { otherPhone } = await openFeed();
  const { timeZone } = await otherPhone("GET", "/me");
  await otherPhone("PATCH", "/me", { timeZone: timeZone === "Asia/Tokyo" ? "Europe/Oslo" : "Asia/Tokyo" });
  await launch();
  await eventually(async () => expect((await otherPhone("GET", "/me")).timeZone).toBe(timeZone));
});

test("check 11, data deletion: goals, people and briefs are empty after a relaunch", async () => {
  const { otherPhone } = await openFeed();
  await tap(`Open ${MIRA.fullName}`);
  await tap("Prepare brief");
  await see("Meeting type");
  await tap("Prepare brief");
  await tap("Share");
  await launch();
  await openTab("Settings");
  await tap("Delete all my data");
  await see(/^Your 1 goal and 0 contacts/);
  await tap("Delete everything");
  await see("All your data is deleted.");

  await launch();
  await see("No goal yet, add one");
  expect(storedText()).not.toMatch(/Mira|Seed round/);
  for (const kind of ["goals", "people", "briefs"]) expect((await otherPhone("GET", `/${kind}`))[kind]).toEqual([]);
});

test("deleting the account clears the phone, and the password no longer works", async () => {
  await openFeed();
  await openTab("Settings");
  await tap("Delete account");
  await tap("Delete my account");
  await see("Your account is deleted.");
  expect(storedText()).not.toMatch(/Mira|Seed round|ada@/);
  await signIn();
  await see("Wrong email or password");
});

test("one user signs out and another signs in: nothing of the first is visible or kept", async () => {
  phone.alertsAllowed = true;
  await openFeed();
  await createAccount("ben@example.com");
  await openTab("Settings");
  await tap("Sign out");
  await see("Create an account");
  await idle();
  expect(storedText()).not.toMatch(/Mira|Seed round|ada@/);
  expect([phone.keychain.size, phone.alerts.size, phone.tasks.size]).toEqual([0, 0, 0]);

  await signIn("ben@example.com");
  await see("No goal yet, add one");
  await missing(/Mira|Seed round|ada@/);
});
