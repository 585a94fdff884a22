import { AxeBuilder } from "@axe-core/playwright";
import type { Locator } from "@playwright/test";
import { connectionsFile } from "../harness/files";
import { fixedProvider } from "../server/testing/fixed-provider";
import { expect, GOAL_TITLE, test } from "./fixtures";
import { INVESTOR, SEED_GOAL, SELLER, STRANGER } from "./people";

/** Scans the screen once `sign` shows that it is ready. Goes on after a finding, so that one run lists them all. */
async function scan(screen: string, sign: Locator): Promise<void> {
  await expect(sign).toBeVisible();
  const { violations } = await new AxeBuilder({ page: sign.page() }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, screen).toEqual([]);
}

test("sign-in and onboarding have no serious accessibility fault", async ({ start }) => {
  const phone = await (await start()).newPhone();
  await phone.launch();
  await scan("Sign-in", phone.button("Sign in"));
  await phone.submitCredentials("Sign in", "nobody@example.com");
  await scan("Sign-in, refused", phone.text("Wrong email or password"));
  await phone.tap("Create an account");
  await phone.submitCredentials("Create account", "newcomer@example.com");
  await scan("Onboarding, goal", phone.goalField);
  await phone.goalField.fill(SEED_GOAL);
  await phone.tap("Continue");
  await scan("Onboarding, contacts", phone.heading("Looking for"));
  await phone.importFile(connectionsFile([INVESTOR]));
  await scan("Onboarding, enrichment", phone.text("1 of 1 enriched"));
});

test("the empty screens have no serious accessibility fault", async ({ start }) => {
  const { phone } = await (await start()).signedIn({ goals: {} });
  await scan("Feed", phone.button("Add a goal"));
  await phone.openTab("Goals");
  await scan("Goals", phone.button("Add goal"));
  await phone.openTab("Contacts");
  await scan("Contacts", phone.text("No contacts yet"));
  await phone.openTab("Updates");
  await scan("Updates", phone.text("No updates yet"));
  await phone.goOffline();
  await phone.openTab("Settings");
  await scan("Settings, offline", phone.button("Sign out"));
});

test("the full screens have no serious accessibility fault", async ({ start }) => {
  const known = [INVESTOR, SELLER, STRANGER];
  const world = await start({ provider: fixedProvider(known) });
  const { phone } = await world.signedIn({ contacts: [INVESTOR, SELLER] });
  await scan("Feed", phone.card(STRANGER.fullName));

  await phone.tap(`Open ${INVESTOR.fullName}`);
  await phone.page.getByRole("button", { expanded: false }).first().tap();
  await scan("Person detail", phone.heading("Career"));
  await phone.tap("Edit notes");
  await scan("Notes", phone.button("Save notes"));
  await phone.tap("Close");
  await phone.tap("Prepare brief");
  await expect(phone.heading("Meeting brief")).toBeVisible();
  await phone.tap("Prepare brief");
  await scan("Meeting brief", phone.heading("History"));
  await phone.tap("Back");
  await phone.tap("Back");

  await phone.openTab("Goals");
  await scan("Goals", phone.goalRow(GOAL_TITLE));
  await phone.goalRow(GOAL_TITLE).tap();
  await scan("Goal editor", phone.button("Add a chip"));
  await phone.tap("Add a chip");
  await scan("Goal editor, chip", phone.field("Chip text"));
  await phone.tap("Close");
  await phone.tap("Back");

  await phone.openTab("Contacts");
  await scan("Contacts", phone.button(/^Victor Hale/));
  known[1] = { ...SELLER, currentRole: "Angel Investor" };
  await world.travelTo("2027-03-09T12:00:00Z");
  await phone.openTab("Updates");
  await scan("Updates", phone.button(`Reconnect with ${SELLER.fullName}`));
  await phone.openTab("Settings");
  await scan("Settings", phone.button("Sign out"));
  await phone.tap("Delete all my data");
  await scan("Settings, confirmation", phone.button("Delete everything"));
});
