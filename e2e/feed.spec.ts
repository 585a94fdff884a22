import { directoryProvider } from "../server/src/providers/directory";
import { expect, test } from "./fixtures";
import { INVESTOR, SEED_GOAL, STRANGER } from "./people";

const CONNECTIONS = `Notes:
"Some connections have chosen not to share their email address."

First Name,Last Name,URL,Email Address,Company,Position,Connected On
Owen,Tarrant,https://profiles.example/in/otarrant,,"Tarrant, Vale & Moss LLP","Partner, Litigation",11 Jun 2023
Renée,Falk,https://profiles.example/in/renee-falk,renee@brightmoor.example,Brightmoor Ventures,General Partner,02 Oct 2025
Lucía,Ferrand,https://profiles.example/in/lferrand,,St. Aidan's Hospital,VP & CIO,19 Apr 2022
`;

test("a new user imports a connections export and sees the investor, not the lawyer or the CIO", async ({ start }) => {
  const phone = await (await start({ provider: directoryProvider([]) })).newPhone();
  await phone.signUpWithGoal(SEED_GOAL);
  await phone.importFile(CONNECTIONS);
  await expect(phone.page.getByRole("progressbar", { name: "3 of 3 enriched" })).toBeVisible();
  await phone.tap("Go to my feed");

  await expect(phone.card()).toHaveText([/Renée Falk/]);
  await expect(phone.card()).toContainText("In your contacts");
  await expect(phone.card().getByText(/(General Partner|Brightmoor Ventures).*\.$/)).toBeVisible();

  await phone.launch();
  await expect(phone.card("Renée Falk")).toBeVisible();
});

test("Person detail gives tagged reasons, and each opens to its quoted evidence", async ({ start }) => {
  const { api, phone } = await (await start({ provider: directoryProvider([INVESTOR]) })).signedIn({
    contacts: [INVESTOR],
  });
  await expect(phone.card(INVESTOR.fullName)).toBeVisible();
  const goalId = (await api.call("listGoals")).goals[0].id;
  const [{ reasons, scores }] = (await api.call("getFeed", { query: { goalId } })).recommendations;
  expect(new Set(reasons.map(({ kind }) => kind))).toEqual(new Set(["responsibility", "experience", "company"]));
  await expect(phone.card()).toContainText(reasons[0].text);

  await phone.tap(`Open ${INVESTOR.fullName}`);
  await expect(phone.heading("Why they fit")).toBeVisible();
  for (const [part, score] of Object.entries(scores)) {
    await expect(phone.page.getByRole("img", { name: `${part} match ${Math.round(score * 100)}%` })).toBeVisible();
  }
  for (const { kind, text, basis, evidence } of reasons) {
    const toggle = phone.button(/./).filter({ hasText: text });
    const reason = toggle.locator("..");
    await expect(toggle).toContainText(kind, { ignoreCase: true });
    await expect(reason).not.toContainText("from the profile directory");
    await toggle.tap();
    await expect(reason).toContainText(basis, { ignoreCase: true });
    await expect(reason).toContainText("from the profile directory");
    expect(evidence.length).toBeGreaterThan(0);
    for (const { quote } of evidence) {
      expect(JSON.stringify(INVESTOR)).toContain(quote);
      await expect(reason.getByText(quote, { exact: true }).first()).toBeVisible();
    }
  }
});

test("a card can be saved, and a dismissal undone", async ({ start }) => {
  const { phone } = await (await start()).signedIn({ contacts: [INVESTOR, STRANGER] });
  await phone.tap(`Dismiss ${STRANGER.fullName}`);
  await expect(phone.card(STRANGER.fullName)).toBeHidden();
  await phone.tap("Undo");
  await phone.tap(`Save ${STRANGER.fullName}`);
  await expect(phone.button(`Saved: ${STRANGER.fullName}. Unsave`)).toBeVisible();

  await phone.launch();
  await expect(phone.card()).toHaveCount(2);
  await phone.page.getByRole("checkbox", { name: "Saved" }).tap();
  await expect(phone.card()).toHaveText([new RegExp(STRANGER.fullName)]);
});

test("edited chips decide the first batch", async ({ start }) => {
  const phone = await (await start({ provider: directoryProvider([]) })).newPhone();
  await phone.signUpWithGoal("I want to grow my network");
  await phone.tap(/Edit/);
  await phone.tap("Add a chip");
  await phone.field("Chip text").fill("Lawyer");
  await phone.tap("Add chip");
  await phone.tap("Save goal");
  await expect(phone.button("Save goal")).toBeDisabled();
  await phone.tap("Back");
  await phone.importFile(CONNECTIONS);
  await phone.tap("Go to my feed");

  await expect(phone.card()).toHaveText([/Owen Tarrant/]);
});

test("a swipe archives a goal", async ({ start }) => {
  const { api, phone } = await (await start()).signedIn({ goals: { Funding: SEED_GOAL } });
  await phone.openTab("Goals");
  await phone.swipeLeft(phone.goalRow("Funding"));
  await phone.tap("Archive Funding");

  await expect(phone.goalRow("Funding")).toContainText("Archived");
  await expect.poll(async () => (await api.call("listGoals")).goals).toMatchObject([{ status: "archived" }]);
});

test("an import whose answer never arrives is followed, and repeating it adds nobody twice", async ({ start }) => {
  const { api, phone } = await (await start()).signedIn();
  await phone.page.route("**/contacts/import*", (route) => void route.fetch(), { times: 1 });
  await phone.openTab("Contacts");
  await phone.importFile(CONNECTIONS);
  await expect.poll(() => api.call("getProgress")).toMatchObject({ total: 3 });
  await phone.page.clock.fastForward(30_000);

  await expect(phone.text(/The server carries on.*: 3 contacts so far/)).toBeVisible();
  await phone.tap("Import again");
  await expect(phone.text("0 contacts added, 0 updated")).toBeVisible();
  expect(await api.call("getProgress")).toMatchObject({ total: 3 });
});
