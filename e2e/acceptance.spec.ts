// The specification's acceptance checks. A browser has no phone book, so 1 skips the contacts step and 4 imports a
// file; the native render tests drive both with the permission.
import { connectionsFile } from "../harness/files";
import { directoryProvider } from "../server/src/providers/directory";
import { fixedMatching } from "../server/testing/fixed-matching";
import { fixedProvider } from "../server/testing/fixed-provider";
import { expect, GOAL_TITLE, test } from "./fixtures";
import { INVESTOR, SEED_GOAL, SELLER, STRANGER } from "./people";

const knowingInvestor = () => ({ provider: directoryProvider([INVESTOR]) });

test.describe("1. New account onboarding", () => {
  for (const [outcome, directory] of [
    ["only New cards", [INVESTOR, STRANGER]],
    ["an empty state with a broaden hint", []],
  ] as const) {
    test(`without contacts, the feed shows ${outcome}`, async ({ start }) => {
      const phone = await (await start({ provider: directoryProvider(directory) })).newPhone();
      await phone.signUpWithGoal(SEED_GOAL);
      await phone.tap("Skip");
      await phone.tap("Go to my feed");

      if (directory.length === 0) await expect(phone.text(/try broadening your goal/)).toBeVisible();
      await expect(phone.card()).toHaveCount(directory.length);
      await expect(phone.card().getByText("New", { exact: true })).toHaveCount(directory.length);
    });
  }
});

test("2. Goal too short", async ({ start }) => {
  const { api, phone } = await (await start()).signedIn({ goals: {} });
  await phone.addGoal("Hire!");

  await expect(phone.page.getByRole("alert")).toHaveText("Describe your goal in at least 10 characters");
  await expect(phone.goalField).toHaveValue("Hire!");
  expect((await api.call("listGoals")).goals).toEqual([]);
});

test("3. Goal limit", async ({ start }) => {
  const goals = Object.fromEntries([1, 2, 3, 4, 5].map((n) => [`Goal ${n}`, SEED_GOAL]));
  const { api, phone } = await (await start()).signedIn({ goals });
  await phone.addGoal("Hiring a senior backend engineer", "Sixth");

  await expect(phone.heading("Archive a goal first")).toBeVisible();
  expect((await api.call("listGoals")).goals).toHaveLength(5);

  await phone.tap("Archive Goal 2 to make room");
  await expect(phone.button("See recommendations")).toBeVisible();
  const active = (await api.call("listGoals")).goals.filter(({ status }) => status === "active");
  expect(active.map(({ title }) => title).sort()).toEqual(["Goal 1", "Goal 3", "Goal 4", "Goal 5", "Sixth"]);
});

test("4. Contact import", async ({ start }) => {
  const contacts = [..."ABCDEFGHIJKLMNOPQRST"].map((letter, index) => ({
    fullName: `${letter}ora Lindgren`,
    currentRole: index < 15 ? "Accountant" : undefined,
    emails: [{ value: `${letter}ora@post.example`, verified: false }],
  }));
  let answerLookups = () => {};
  const held = new Promise<undefined>((resolve) => {
    answerLookups = () => resolve(undefined);
  });
  const phone = await (await start({ provider: { lookUp: () => held } })).newPhone();
  await phone.signUpWithGoal(SEED_GOAL);
  await phone.importFile(connectionsFile(contacts));

  await expect(phone.page.getByRole("progressbar", { name: /^0 of 20 enriched/ }))
    .toBeVisible()
    .finally(answerLookups);
  await expect(phone.page.getByRole("progressbar", { name: "20 of 20 enriched" })).toBeVisible();
  await phone.tap("Go to my feed");
  await phone.openTab("Contacts");
  await expect(phone.button(/Lindgren, Accountant, Enriched$/)).toHaveCount(15);
  await expect(phone.button(/Lindgren, Not found$/)).toHaveCount(5);
});

test("5. Fit score", async ({ start }) => {
  const world = await start({ matching: fixedMatching(() => ({ role: 1, experience: 0.5, company: 0 })) });
  const { phone } = await world.signedIn({ contacts: [SELLER] });

  await expect(phone.card(SELLER.fullName).getByRole("img", { name: "Fit 58 of 100" })).toContainText("58");
});

test("6. Dismiss exclusion", async ({ start }) => {
  const world = await start({ matching: fixedMatching() });
  const { api, phone } = await world.signedIn({ contacts: [INVESTOR, SELLER] });
  await phone.tap(`Dismiss ${SELLER.fullName}`);
  await expect(phone.card()).toHaveCount(1);
  const goalId = (await api.call("listGoals")).goals[0].id;
  const feed = () => api.call("getFeed", { query: { goalId } });
  await expect.poll(async () => (await feed()).recommendations).toHaveLength(1);

  await world.travelTo("2027-03-02T12:00:00Z");
  await phone.launch();
  await expect(phone.text("Today · 1 person")).toBeVisible();
  await expect(phone.card()).toHaveText([new RegExp(INVESTOR.fullName)]);
  expect((await feed()).batchDate).toBe("2027-03-02");
});

test("7. Change alert", async ({ start }) => {
  const known = [SELLER];
  const world = await start({ provider: fixedProvider(known) });
  const goals = { "Sales advice": "Looking for a sales leader to advise on our go-to-market" };
  const { phone } = await world.signedIn({ contacts: [SELLER], goals });

  known[0] = { ...SELLER, currentRole: "CRO" };
  await world.travelTo("2027-03-09T12:00:00Z");
  await phone.openTab("Updates");
  await expect(phone.text("VP Sales → CRO")).toBeVisible();
  await expect(phone.text(/.+Sales advice/)).toBeVisible();

  await phone.tap(`Reconnect with ${SELLER.fullName}`);
  await expect(phone.button("Mail victor@corvane.example")).toBeVisible();
});

test("8. Meeting brief", async ({ start }) => {
  const { phone } = await (await start(knowingInvestor())).signedIn({ contacts: [INVESTOR] });
  await phone.tap(`Open ${INVESTOR.fullName}`);
  await phone.tap("Prepare brief");
  await phone.page.getByRole("radio", { name: "Investor" }).tap();
  await phone.tap("Prepare brief");

  const summary = await phone.page.getByTestId("brief-summary").innerText();
  expect(summary).toContain("General Partner at Brightmoor Ventures");
  expect(summary.split(/\s+/).length).toBeLessThanOrEqual(150);
  const [talkingPoints, companyUpdates] = await phone.page.getByRole("list").all();
  expect([3, 4, 5]).toContain(await talkingPoints.getByRole("listitem").count());
  await expect(companyUpdates).toContainText("Brightmoor closes its second fund");

  await phone.page.reload();
  await expect(phone.heading("History")).toBeVisible();
  await expect(phone.button(/^Investor.*Prepared/)).toHaveCount(1);
});

test("9. Offline feed", async ({ start }) => {
  const { phone } = await (await start(knowingInvestor())).signedIn({ contacts: [INVESTOR] });
  await expect(phone.card(INVESTOR.fullName)).toBeVisible();
  await expect.poll(() => phone.storage()).toContain(INVESTOR.headline);

  await phone.goOffline();
  await phone.relaunchOffline();
  await expect(phone.card(INVESTOR.fullName)).toBeVisible();
  await phone.tap(`Open ${INVESTOR.fullName}`);
  await expect(phone.button(/^Prepare brief/)).toContainText("Needs connection");
  await expect(phone.button(/^Prepare brief/)).toBeDisabled();

  await phone.reconnect();
  await expect(phone.button("Prepare brief")).toBeEnabled();
});

test("10. Verified email", async ({ start }) => {
  const { api, phone } = await (await start(knowingInvestor())).signedIn({ contacts: [INVESTOR] });
  // Stands in for the system's mail app.
  const opened: string[] = [];
  await phone.page.exposeFunction("openInSystemApp", (url: string) => opened.push(url));
  await phone.page.evaluate("window.open = openInSystemApp; undefined");
  await phone.tap(`Open ${INVESTOR.fullName}`);
  // The phone number and the profile link are not verified.
  await expect(phone.text("Verified")).toHaveCount(1);
  await phone.tap("Mail renee@brightmoor.example");

  await expect.poll(() => opened).toEqual(["mailto:renee@brightmoor.example"]);
  const personId = (await api.call("listPeople")).people[0].id;
  await expect
    .poll(async () => (await api.call("listOutreach")).outreach)
    .toMatchObject([{ personId, method: "email" }]);
});

test("11. Data deletion", async ({ start }) => {
  const { api, phone } = await (await start(knowingInvestor())).signedIn({ contacts: [INVESTOR] });
  await expect(phone.card(INVESTOR.fullName)).toBeVisible();
  const personId = (await api.call("listPeople")).people[0].id;
  await api.call("createBrief", { body: { personId, meetingType: "investor" } });

  await phone.openTab("Settings");
  await phone.tap("Delete all my data");
  await phone.tap("Delete everything");
  await expect(phone.heading("Delete all your data?")).toBeHidden();
  await phone.launch();

  await expect(phone.text("No goal yet, add one")).toBeVisible();
  await phone.openTab("Contacts");
  await expect(phone.text("No contacts yet")).toBeVisible();
  expect(await phone.storage()).not.toMatch(new RegExp(`Falk|Brightmoor|${GOAL_TITLE}`));
  expect((await api.call("listGoals")).goals).toEqual([]);
  expect((await api.call("listPeople")).people).toEqual([]);
  expect((await api.call("listBriefs")).briefs).toEqual([]);
});
