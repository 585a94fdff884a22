import {
  eventually,
  fill,
  launch,
  missing,
  network,
  openTab,
  pull,
  screen,
  see,
  signIn,
  tap,
} from "../../../testing/app";
import { backend, createAccount, DAY_MS } from "../../../testing/backend";
import { MIRA, openFeed, SEED_GOAL, TOMAS } from "../../../testing/people";
import { phone } from "../../../testing/phone";

test("check 5, fit score: scores of 1, 0.5 and 0 show as 58, and the detail shows its parts and evidence", async () => {
  await openFeed();
  expect(screen().getAllByLabelText("Fit 58 of 100")).toHaveLength(2);

  await tap(`Open ${MIRA.fullName}`);
  await see("Why they fit");
  for (const part of ["Role match 100%", "Experience match 50%", "Company match 0%"]) screen().getByLabelText(part);
  await missing("Stated");
  await tap(/^Responsibility: Works as General Partner/);
  await see("Current role, from the profile directory");
  await see("Stated");
});

test("check 6, dismiss exclusion: a dismissed person is absent from the next day's batch", async () => {
  const { otherPhone, goal } = await openFeed();
  const feed = () => otherPhone("GET", `/recommendations?goalId=${goal.id}`);
  const firstDay = (await feed()).batchDate;
  await tap(`Dismiss ${MIRA.fullName}`);
  await tap("Say why");
  await fill("Reason", "Met last week");
  await tap("Save reason");
  await eventually(async () => expect((await feed()).recommendations).toHaveLength(1));

  // With a daily time of midnight, the next batch is due whenever this test runs.
  await otherPhone("PATCH", "/me", { dailyTime: "00:00" });
  await backend.advance(DAY_MS + 60 * 60 * 1000);
  await launch();
  await see(TOMAS.fullName);
  expect((await feed()).batchDate > firstDay).toBe(true);
  await missing(MIRA.fullName);
});

test("Save and Dismiss are felt, a saved card is in the Saved view, and a dismissal can be undone", async () => {
  await openFeed();
  await tap(`Save ${MIRA.fullName}`);
  await tap(`Dismiss ${TOMAS.fullName}`);
  expect(phone.haptics).toEqual(["success", "impact light"]);
  await missing(TOMAS.fullName);
  await tap("Undo");
  await see(TOMAS.fullName);

  await tap("Saved", "checkbox");
  await missing(TOMAS.fullName);
  await see(MIRA.fullName);
});

test("a pull asks for no new batch where today's is there", async () => {
  await openFeed();
  const asked: string[] = [];
  network.intercept = (url) => void asked.push(url);
  await pull("feed");
  await eventually(() => expect(asked.some((url) => url.includes("/recommendations?"))).toBe(true));
  expect(asked.filter((url) => url.includes("date="))).toEqual([]);
});

test("a failed generation says so, and can be tried again", async () => {
  await backend.setProfiles([MIRA]);
  await (await createAccount())("POST", "/goals", { description: SEED_GOAL });
  const error = { code: "generation_failed", message: "Couldn't generate, try again" };
  network.intercept = (url) =>
    url.includes("/recommendations?") ? Promise.resolve(Response.json({ error }, { status: 502 })) : undefined;
  await launch();
  await signIn();
  await see(error.message);
  await missing("Offline");
  network.intercept = undefined;
  await tap("Try again");
  await see(MIRA.fullName);
});

test("check 7, change alert: a new role shows with its old one, why it matters, and a way to reconnect", async () => {
  const otherPhone = await createAccount();
  await backend.setProfiles([{ ...MIRA, currentRole: "VP Sales" }]);
  await otherPhone("POST", "/goals", { title: "Seed round", description: SEED_GOAL });
  const contacts = [{ deviceContactId: "1", fullName: MIRA.fullName, emails: ["mira@northbeam.example"] }];
  await otherPhone("POST", "/contacts/sync", { installationId: "other", contacts });
  while ((await otherPhone("GET", "/people/progress")).settled === 0) await backend.advance(0);
  await backend.setProfiles([{ ...MIRA, currentRole: "CRO" }]);
  await backend.advance(8 * DAY_MS);

  await launch();
  await signIn();
  await openTab("Updates");
  await see("VP Sales → CRO");
  await see(/Seed round/);
  await tap(`Reconnect with ${MIRA.fullName}`);
  await tap("Mail mira@northbeam.example");
  await missing("Unread");
  await eventually(async () => expect((await otherPhone("GET", "/updates")).updates[0].read).toBe(true));
});
