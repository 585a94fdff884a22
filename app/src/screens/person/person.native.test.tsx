import { Platform } from "react-native";
import { eventually, fill, idle, launch, missing, openTab, screen, see, tap } from "../../../testing/app";
import { MIRA, openFeed } from "../../../testing/people";
import { phone } from "../../../testing/phone";

async function openMira() {
  const opened = await openFeed();
  await tap(`Open ${MIRA.fullName}`);
  return opened;
}

test("check 10, verified email: mail opens with the address, and the outreach is logged", async () => {
  const { otherPhone } = await openMira();
  expect(await see("Verified")).toHaveLength(1);
  await tap("Mail mira@northbeam.example");
  await eventually(async () =>
    expect((await otherPhone("GET", "/outreach")).outreach).toMatchObject([{ method: "email" }]),
  );
  expect(phone.openedLinks).toEqual(["mailto:mira@northbeam.example"]);
});

test("a number is dialled and logged, and copying logs nothing", async () => {
  const { otherPhone } = await openMira();
  await tap("Copy mira@northbeam.example");
  await tap(/^Call /);
  await idle();
  expect(phone.clipboard).toBe("mira@northbeam.example");
  expect(phone.openedLinks).toEqual(["tel:+14155550100"]);
  expect((await otherPhone("GET", "/outreach")).outreach).toMatchObject([{ method: "phone" }]);
});

test("check 8, meeting brief: it keeps to its limits, is in the history, and can be copied and shared", async () => {
  await openMira();
  await tap("Prepare brief");
  await tap("Investor", "radio");
  phone.pickedDate = new Date(2031, 4, 9, 23, 30);
  await tap(/^Meeting date/);
  if (Platform.OS === "ios") await tap("Done");
  await tap("Prepare brief");
  await tap("Copy");
  await tap("Share");
  await eventually(() => expect(phone.shared).toEqual([phone.clipboard]));

  const [heading, summary, points] = phone.clipboard.split("\n\n");
  expect(heading).toMatch(/Investor meeting, .*\b9\b.*2031/);
  expect(summary).toContain("General Partner");
  expect(summary.split(/\s+/).length).toBeLessThanOrEqual(150);
  expect([3, 4, 5]).toContain(points.match(/^- /gm)?.length);

  await launch();
  await tap(`Open ${MIRA.fullName}`);
  await tap("Read 1 past brief");
  await eventually(() => expect(screen().getAllByTestId("past-brief")).toHaveLength(1));
});

test("Add to my contacts makes one contact on the phone, and the next sync makes no duplicate", async () => {
  const { otherPhone } = await openMira();
  await tap("Add to my contacts");
  await see("Added to your contacts.");
  await missing("Add to my contacts");
  expect(phone.book).toMatchObject([
    { fullName: MIRA.fullName, jobTitle: "General Partner", emails: [{ address: "mira@northbeam.example" }] },
  ]);

  await tap("Back");
  await openTab("Contacts");
  await tap("Re-sync contacts");
  await see(/^0 contacts added/);
  expect((await otherPhone("GET", "/people")).people).toMatchObject([{ fullName: MIRA.fullName, isContact: true }]);
});

test("Add to my contacts without permission adds nobody, and offers the system's settings", async () => {
  phone.contactsAnswer = "none";
  const { otherPhone } = await openMira();
  await tap("Add to my contacts");
  await tap("Open system settings");
  expect(phone.settingsOpened).toBe(1);
  expect((await otherPhone("GET", "/people")).people).toEqual([]);
});

test("notes aren't lost by closing the sheet, nor overwritten unseen when another phone has changed them", async () => {
  const { otherPhone, goal } = await openMira();
  const { recommendations } = await otherPhone("GET", `/recommendations?goalId=${goal.id}`);
  const { personId } = recommendations.find(({ person }) => person.fullName === MIRA.fullName);
  await tap("Edit notes");
  await fill("Notes", "Met at the summit");
  await tap("Close");
  await see("Your changes aren't saved yet.");

  await otherPhone("PATCH", `/people/${personId}`, { notes: "Prefers mornings" });
  await tap("Save notes");
  await see(/changed these notes to “Prefers mornings”/);
  await tap("Save notes");
  await see("Met at the summit");
  await eventually(async () =>
    expect((await otherPhone("GET", `/people/${personId}`)).notes).toBe("Met at the summit"),
  );
});
