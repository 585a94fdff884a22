import {
  eventually,
  fill,
  idle,
  launch,
  missing,
  network,
  openTab,
  see,
  setConnected,
  signIn,
  storedText,
  tap,
} from "../../testing/app";
import { backend, createAccount, DAY_MS, realFetch } from "../../testing/backend";
import { MIRA, openFeed, SEED_GOAL, TOMAS } from "../../testing/people";
import { phone } from "../../testing/phone";

async function goOffline() {
  const { otherPhone, goal } = await openFeed();
  await setConnected(false);
  return { otherPhone, goal, goals: async () => (await otherPhone("GET", "/goals")).goals };
}

async function saveGoal(description: string) {
  await fill("Your goal", description);
  await tap("Save goal");
  await see(/^Needs connection\. Your words become chips/);
  await tap("Back");
}

async function addGoal(description: string) {
  await openTab("Goals");
  await tap("Add goal");
  await saveGoal(description);
}

async function rewordGoal(title: string, description: string) {
  await openTab("Goals");
  await tap(new RegExp(`^${title}, Active`));
  await saveGoal(description);
}

test("check 9, offline feed: after a relaunch the cards show under the banner, and a brief needs a connection", async () => {
  await openFeed();
  phone.reachable = false;
  await launch();
  await see("Offline");
  await tap(`Open ${MIRA.fullName}`);
  await see("mira@northbeam.example");
  await see("Needs connection");
  phone.reachable = true;
  await missing("Offline");
  await tap("Prepare brief");
});

test("offline, create a goal, edit it, archive it, reconnect: one archived goal with the edit", async () => {
  const { goals } = await goOffline();
  await addGoal("Hiring a designer");
  await rewordGoal("Hiring a designer", "Hiring a product designer");
  await tap("Archive Hiring a product designer");
  await see("3 edits will sync later");

  await launch();
  await see("3 edits will sync later");
  await setConnected(true);
  await eventually(async () =>
    expect(await goals()).toMatchObject([
      { title: "Seed round" },
      { description: "Hiring a product designer", status: "archived" },
    ]),
  );
});

test("phone A edits a goal offline and phone B online: neither edit is silently lost", async () => {
  const { otherPhone, goal, goals } = await goOffline();
  await rewordGoal("Seed round", "Raising from angels, says A");
  await otherPhone("PATCH", `/goals/${goal.id}`, { description: "Raising from funds, says B" });
  await setConnected(true);
  await see("Draft: Seed round");
  await see("Raising from angels, says A");
  expect(await goals()).toMatchObject([{ description: "Raising from funds, says B" }]);

  await tap("Keep my version");
  await eventually(async () => expect(await goals()).toMatchObject([{ description: "Raising from angels, says A" }]));
  await missing("Draft: Seed round");
});

test("two phones that edit different fields of a goal both get their way", async () => {
  const { otherPhone, goal, goals } = await goOffline();
  await rewordGoal("Seed round", "Raising from angels, says A");
  await otherPhone("PATCH", `/goals/${goal.id}`, { title: "B's title" });
  await setConnected(true);
  await eventually(async () =>
    expect(await goals()).toMatchObject([{ title: "B's title", description: "Raising from angels, says A" }]),
  );
});

test("a sixth goal queued offline stays a draft with the archive prompt, and later edits still sync", async () => {
  const { otherPhone, goals } = await goOffline();
  for (const n of [2, 3, 4, 5]) await otherPhone("POST", "/goals", { title: `Goal ${n}`, description: SEED_GOAL });
  await addGoal("A sixth goal");
  await rewordGoal("A sixth goal", "A sixth goal, reworded");
  await rewordGoal("Seed round", "A later edit to the first");
  await setConnected(true);
  await see(/^Draft: /);
  await see("A sixth goal, reworded");
  await eventually(async () =>
    expect(await goals()).toContainEqual(expect.objectContaining({ description: "A later edit to the first" })),
  );
  expect(await goals()).toHaveLength(5);

  await launch();
  await openTab("Goals");
  await tap("Archive a goal");
  await tap("Archive Goal 5 to make room");
  await eventually(async () =>
    expect(await goals()).toContainEqual(
      expect.objectContaining({ description: "A sixth goal, reworded", status: "active" }),
    ),
  );
});

test("card actions, notes and outreach queue too, and are sent once even where an answer is lost", async () => {
  const { otherPhone, goal, goals } = await goOffline();
  await tap(`Dismiss ${TOMAS.fullName}`);
  await tap(`Open ${MIRA.fullName}`);
  await tap("Mail mira@northbeam.example");
  await tap("Edit notes");
  await fill("Notes", "Wrote from the train");
  await tap("Save notes");
  await see("Wrote from the train");
  await tap("Back");
  await addGoal("Hiring a designer");

  const lost = new Set<string>();
  network.intercept = (url, init) => {
    if (init.method === "GET" || lost.has(url)) return undefined;
    lost.add(url);
    return realFetch(url, init).then(() => Promise.reject(new TypeError("Network request failed")));
  };
  phone.connected = true;
  // Each launch gets one edit further before an answer is lost.
  for (let launches = 0; launches < 4; launches += 1) {
    await launch();
    await idle();
  }
  await launch();
  await see("Seed round");
  await idle();

  expect(lost.size).toBe(4);
  expect(await goals()).toHaveLength(2);
  expect((await otherPhone("GET", "/outreach")).outreach).toHaveLength(1);
  const { recommendations } = await otherPhone("GET", `/recommendations?goalId=${goal.id}`);
  expect(recommendations).toMatchObject([{ person: { fullName: MIRA.fullName } }]);
  expect((await otherPhone("GET", `/people/${recommendations[0].personId}`)).notes).toBe("Wrote from the train");
  expect([...phone.storage.keys()].filter((key) => key.includes("/queue/"))).toEqual([]);
});

test("a 401 leads to Sign-in and keeps the queue, for that user alone", async () => {
  await goOffline();
  await addGoal("Hiring a designer");
  await backend.advance(31 * DAY_MS);
  await createAccount("ben@example.com");
  await setConnected(true);
  await see(/^Your session has ended/);

  await signIn("ben@example.com");
  await see("No goal yet, add one");
  await openTab("Settings");
  await tap("Sign out");
  await signIn();
  await openTab("Goals");
  await see("Hiring a designer");
  await missing("Waiting to sync");
});

test("a deletion on another phone wins over this phone's queue and cache", async () => {
  const { otherPhone, goals } = await goOffline();
  await addGoal("Hiring a designer");
  await otherPhone("DELETE", "/me/data");
  await setConnected(true);
  await see("No goal yet, add one");
  await idle();
  expect(await goals()).toEqual([]);
  expect(storedText()).not.toMatch(/Mira|Seed round|designer/);
});

test("signing out warns of unsynced edits, and then wipes them", async () => {
  await goOffline();
  await addGoal("Hiring a designer");
  await openTab("Settings");
  await tap("Sign out");
  await see(/^1 edit on this device never reached the server/);
  await tap("Sign out anyway");
  await see("Create an account");
  await idle();
  expect(storedText()).not.toMatch(/Mira|designer/);
});

test("a damaged entry costs only itself", async () => {
  const { goals } = await goOffline();
  await addGoal("The damaged edit");
  await addGoal("The intact edit");
  for (const [key, text] of phone.storage) {
    if (text.includes("The damaged edit")) phone.storage.set(key, text.slice(0, 40));
    if (key.includes("/cache/person/")) phone.storage.set(key, '{"savedAt":1,"value":{"fullName":7}}');
  }
  await launch();
  await see(/^1 unsynced edit couldn't be read/);
  await tap(`Open ${MIRA.fullName}`);
  await see("Why they fit");
  await see("Needs connection");
  await setConnected(true);
  await see("mira@northbeam.example");
  await eventually(async () =>
    expect(await goals()).toMatchObject([{ title: "Seed round" }, { description: "The intact edit" }]),
  );
});

test("a full phone refuses an offline edit aloud, and still saves online", async () => {
  const { goals } = await goOffline();
  phone.storageFull = true;
  await openTab("Goals");
  await tap("Add goal");
  await fill("Your goal", "Hiring a designer");
  await tap("Save goal");
  await see(/^This device has no room/);
  await setConnected(true);
  await tap("Save goal");
  await eventually(async () => expect(await goals()).toHaveLength(2));
});
