import { eventually, fill, launch, missing, openTab, screen, see, signIn, tap } from "../../../testing/app";
import { createAccount } from "../../../testing/backend";
import { openFeed, SEED_GOAL } from "../../../testing/people";

async function openGoals(count: number) {
  const otherPhone = await createAccount();
  for (let n = 1; n <= count; n += 1)
    await otherPhone("POST", "/goals", { title: `Goal ${n}`, description: SEED_GOAL });
  await launch();
  await signIn();
  await openTab("Goals");
  return async () => (await otherPhone("GET", "/goals")).goals;
}

test("check 2, goal too short: an inline error shows and nothing is saved", async () => {
  const goals = await openGoals(0);
  await tap("Add goal");
  await fill("Your goal", "Money");
  await tap("Save goal");
  await see("Describe your goal in at least 10 characters");
  expect(await goals()).toEqual([]);

  await tap("Back");
  await tap("Keep editing");
  screen().getByDisplayValue("Money");
  await tap("Back");
  await tap("Discard changes");
  await see("No goal yet, add one");
});

test("check 3, goal limit: a sixth goal asks to archive one first, and is saved once that is done", async () => {
  const goals = await openGoals(5);
  await tap("Add goal");
  await fill("Your goal", "Hiring a first designer");
  await tap("Save goal");
  await see("Archive a goal first");
  expect(await goals()).toHaveLength(5);

  await tap("Archive Goal 2 to make room");
  await see("Looking for");
  expect((await goals()).filter(({ status }) => status === "archived")).toMatchObject([{ title: "Goal 2" }]);
  expect(await goals()).toHaveLength(6);
});

test("edited chips are saved, and apply from tomorrow where today's batch is made", async () => {
  const { otherPhone } = await openFeed();
  await openTab("Goals");
  await tap("Seed round, Active, 2 recommendations today");
  await tap("Role: Investor. Edit");
  await fill("Chip text", "Angel investor");
  await tap("Keep chip");
  await tap("Add a chip");
  await tap("Region", "radio");
  await fill("Chip text", "Berlin");
  await tap("Add chip");
  await tap("Save goal");
  await see("Saved. Applies from tomorrow.");
  expect((await otherPhone("GET", "/goals")).goals[0].criteria).toMatchObject({
    roles: ["Angel investor"],
    regions: ["Berlin"],
  });
});

test("a goal's swipe actions archive it, and delete it after a question", async () => {
  const goals = await openGoals(2);
  await tap("Archive Goal 1");
  await see("Archived");
  await tap("Delete Goal 2");
  await tap("Delete for good");
  await missing("Goal 2");
  await eventually(async () => expect(await goals()).toMatchObject([{ title: "Goal 1", status: "archived" }]));
});
