import { startDemoServer } from "../demo/server";
import { readSettings } from "../server/src/settings";
import { expect, test } from "./fixtures";
import { Phone } from "./phone";

test("the demo is marked as fictional, and shows contacts, new people and updates", async ({ newPage }) => {
  const server = await startDemoServer(readSettings({ PORT: "0", SENTENCE_MODEL: "off", LOG_LEVEL: "warn" }));
  const phone = new Phone(await newPage(Intl.DateTimeFormat().resolvedOptions().timeZone), server.url);
  try {
    await phone.launch();
    await expect(phone.text("Everyone here is fictional")).toBeVisible();
    await phone.tap("Enter the demo");

    for (const [goal, contact] of [
      [/seed/i, "Maren Okafor"],
      [/hospital|billing/i, "Dolores Whitcombe"],
      [/engineer/i, "Sasha Velikova"],
    ] as const) {
      await phone.page.getByRole("radio", { name: goal }).tap();
      await expect(phone.card(contact)).toContainText("In your contacts");
      await expect(phone.card().getByText("New", { exact: true }).first()).toBeAttached();
    }

    await phone.openTab("Updates");
    for (const kind of ["Role change", "Company change", "Funding news", "New post"]) {
      await expect(phone.text(new RegExp(`^${kind}`)).first()).toBeAttached();
    }
  } finally {
    await phone.page.context().close();
    await server.stop();
  }
});
