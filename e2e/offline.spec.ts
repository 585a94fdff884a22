import type { ApiClient } from "../harness/api-client";
import { connectionsFile } from "../harness/files";
import { directoryProvider } from "../server/src/providers/directory";
import { EMAIL, expect, GOAL_TITLE, test } from "./fixtures";
import { INVESTOR, SEED_GOAL, SELLER } from "./people";

const HIRING = "Hiring a senior backend engineer";
const SELLING = "Selling billing software to hospitals";
const goalsOf = (api: ApiClient) => async () => (await api.call("listGoals")).goals;

test("when two phones edit one goal, one of them offline, neither edit is silently lost", async ({ start }) => {
  const world = await start();
  const { api, phone: phoneA } = await world.signedIn();
  const phoneB = await world.newPhone();
  await phoneB.launch();
  await phoneB.signIn(EMAIL);

  await phoneA.goOffline();
  await phoneA.rewriteGoal(GOAL_TITLE, HIRING);
  await phoneA.tap("Back");
  await phoneB.rewriteGoal(GOAL_TITLE, SELLING);
  await expect.poll(goalsOf(api)).toMatchObject([{ description: SELLING }]);
  await phoneA.reconnect();

  await expect(phoneA.text(`Draft: ${GOAL_TITLE}`)).toBeVisible();
  await expect(phoneA.text(HIRING)).toBeVisible();
  expect(await goalsOf(api)()).toMatchObject([{ description: SELLING }]);
  await phoneA.tap("Keep my version");
  await expect.poll(goalsOf(api)).toMatchObject([{ description: HIRING }]);
});

test("rewording a goal offline doesn't replace the chips edited on another phone", async ({ start }) => {
  const { api, phone } = await (await start()).signedIn();
  await expect(phone.page.getByRole("radio", { name: GOAL_TITLE })).toBeVisible();
  await phone.goOffline();
  await phone.rewriteGoal(GOAL_TITLE, HIRING);
  await phone.tap("Back");
  for (const { id, criteria } of await goalsOf(api)()) {
    await api.call("updateGoal", { id, body: { criteria: { ...criteria, regions: ["Lisbon"] } } });
  }
  await phone.reconnect();

  await expect(phone.text(`Draft: ${GOAL_TITLE}`)).toBeVisible();
  expect(await goalsOf(api)()).toMatchObject([{ description: SEED_GOAL, criteria: { regions: ["Lisbon"] } }]);
});

test("a goal created, edited and archived offline arrives as one archived goal with the edit", async ({ start }) => {
  const { api, phone } = await (await start()).signedIn({ goals: {} });
  await expect(phone.text("No goal yet, add one")).toBeVisible();
  await phone.goOffline();
  await phone.addGoal(HIRING, "Draft plan");
  await expect(phone.heading("Edit goal")).toBeVisible();
  await phone.tap("Back");
  await phone.rewriteGoal("Draft plan", SELLING);
  await phone.tap("Archive goal");
  await expect(phone.button("Restore goal")).toBeVisible();

  await phone.relaunchOffline();
  expect(await goalsOf(api)()).toEqual([]);
  await phone.reconnect();
  await expect.poll(goalsOf(api)).toMatchObject([{ title: "Draft plan", description: SELLING, status: "archived" }]);
});

test("a sixth goal queued offline stays a draft with the archive prompt, and later edits sync", async ({ start }) => {
  const goals = Object.fromEntries([1, 2, 3, 4].map((n) => [`Goal ${n}`, SEED_GOAL]));
  const { api, phone } = await (await start()).signedIn({ goals });
  await expect(phone.page.getByRole("radio", { name: "Goal 4" })).toBeVisible();
  await phone.goOffline();
  await api.call("createGoal", { body: { title: "Goal 5", description: SEED_GOAL } });
  await phone.addGoal(HIRING, "Sixth");
  await expect(phone.heading("Edit goal")).toBeVisible();
  await phone.tap("Back");
  await phone.rewriteGoal("Goal 1", SELLING);
  await phone.tap("Back");
  await phone.reconnect();

  await expect(phone.text("Draft: Sixth")).toBeVisible();
  await expect.poll(goalsOf(api)).toContainEqual(expect.objectContaining({ title: "Goal 1", description: SELLING }));
  expect(await goalsOf(api)()).toHaveLength(5);

  await phone.tap("Archive a goal");
  await phone.tap("Archive Goal 2 to make room");
  await expect.poll(goalsOf(api)).toContainEqual(expect.objectContaining({ title: "Sixth", status: "active" }));
});

test("an update's contact methods open offline, though the person is on no card", async ({ start }) => {
  const world = await start({ provider: directoryProvider([]) });
  const api = await world.addUser({ contacts: [SELLER], goals: {} });
  await api.call("importContacts", { body: connectionsFile([{ ...SELLER, currentRole: "CRO" }]) });
  await api.enriched();
  const phone = await world.newPhone();
  await phone.launch();
  await phone.signIn(EMAIL);
  await expect.poll(() => phone.storage()).toContain("victor@corvane.example");

  await phone.relaunchOffline();
  await phone.openTab("Updates");
  await phone.tap(/^Reconnect/);
  await expect(phone.text("victor@corvane.example")).toBeVisible();
});

test("after one user signs out and another signs in, nothing of the first is left", async ({ start }) => {
  const world = await start();
  const { phone } = await world.signedIn({ contacts: [INVESTOR] });
  await world.addUser({ email: "second@example.com", goals: {} });
  await expect(phone.card(INVESTOR.fullName)).toBeVisible();
  await phone.openTab("Contacts");
  await expect(phone.button(/^Renée Falk/)).toBeVisible();
  await phone.openTab("Settings");
  await phone.tap("Sign out");
  await phone.submitCredentials("Sign in", "second@example.com");

  const traces = new RegExp(`Falk|Brightmoor|${GOAL_TITLE}|${EMAIL}`);
  for (const [tab, sign] of [
    ["Feed", "No goal yet, add one"],
    ["Goals", "No goal yet, add one"],
    ["Contacts", "No contacts yet"],
    ["Updates", "No updates yet"],
    ["Settings", "second@example.com"],
  ] as const) {
    await phone.openTab(tab);
    await expect(phone.text(sign)).toBeVisible();
    expect(await phone.page.content()).not.toMatch(traces);
  }
  expect(await phone.storage()).not.toMatch(traces);
});
