import { expect, type Locator, type Page } from "@playwright/test";
import { PASSWORD } from "../harness/api-client";

type Tab = "Feed" | "Goals" | "Contacts" | "Updates" | "Settings";

/** The app in one browser, and the steps that a user takes in it again and again. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {}

  button(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }

  field(name: string | RegExp): Locator {
    return this.page.getByRole("textbox", { name, exact: true });
  }

  heading(name: string | RegExp): Locator {
    return this.page.getByRole("heading", { name, exact: true });
  }

  /** Text on the screen that is showing. Other tabs stay in the page, hidden from screen readers. */
  text(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  /** The feed's cards, or one person's. */
  card(name?: string): Locator {
    return this.page.getByTestId("recommendation").filter({ has: this.button(name ? `Open ${name}` : /^Open /) });
  }

  goalRow(title: string): Locator {
    return this.button(new RegExp(`^${title}, (Active|Archived)`));
  }

  get offlineBanner(): Locator {
    return this.page.getByRole("status").filter({ hasText: /Offline/ });
  }

  tap(name: string | RegExp): Promise<void> {
    return this.button(name).tap();
  }

  openTab(name: Tab): Promise<void> {
    return this.page.getByRole("tab", { name: new RegExp(`^${name}`) }).tap();
  }

  async launch(): Promise<void> {
    await this.page.goto(this.url);
  }

  async submitCredentials(action: "Sign in" | "Create account", email: string, password = PASSWORD): Promise<void> {
    await this.field("Email").fill(email);
    await this.page.getByLabel("Password").fill(password);
    await this.tap(action);
  }

  async signIn(email: string): Promise<void> {
    await this.submitCredentials("Sign in", email);
    await expect(this.heading("Feed")).toBeVisible();
  }

  /** From the first launch to onboarding's contacts step. */
  async signUpWithGoal(description: string): Promise<void> {
    await this.launch();
    await this.tap("Create an account");
    await this.submitCredentials("Create account", "newcomer@example.com");
    await this.goalField.fill(description);
    await this.tap("Continue");
    await expect(this.heading("Start with people you know")).toBeVisible();
  }

  get goalField(): Locator {
    return this.field("Your goal");
  }

  /** Leaves the editor open. */
  async addGoal(description: string, title = ""): Promise<void> {
    await this.openTab("Goals");
    await this.tap("Add goal");
    await this.goalField.fill(description);
    await this.field("Title (optional)").fill(title);
    await this.tap("Save goal");
  }

  /** Leaves the editor open. */
  async rewriteGoal(title: string, description: string): Promise<void> {
    await this.openTab("Goals");
    await this.goalRow(title).tap();
    await this.goalField.fill(description);
    await this.tap("Save goal");
    await expect(this.button("Save goal").and(this.page.locator(":enabled"))).toHaveCount(0);
  }

  async importFile(contents: Buffer | string, name = "Connections.csv"): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), this.tap("Import a file")]);
    await chooser.setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(contents) });
  }

  /** By touch, as on a phone. */
  async swipeLeft(row: Locator): Promise<void> {
    const box = await row.boundingBox();
    if (!box) throw new Error("The row is not on screen");
    const input = await this.page.context().newCDPSession(this.page);
    const at = (step: number) => [{ x: box.x + box.width - 20 - step * 25, y: box.y + box.height / 2 }];
    await input.send("Input.dispatchTouchEvent", { type: "touchStart", touchPoints: at(0) });
    for (let step = 1; step <= 10; step++) {
      await input.send("Input.dispatchTouchEvent", { type: "touchMove", touchPoints: at(step) });
    }
    // A finger lifted at speed starts a fling, and Chromium takes the next tap for stopping it.
    await this.page.waitForTimeout(300);
    await input.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  async goOffline(): Promise<void> {
    await this.page.context().setOffline(true);
    await expect(this.offlineBanner).toBeVisible();
  }

  /** A phone has the app's code on board, where a browser must load it, so only the API's calls are cut off. */
  async relaunchOffline(): Promise<void> {
    await this.page.route("**", (route) =>
      route.request().resourceType() === "fetch" ? route.abort("internetdisconnected") : route.continue(),
    );
    await this.page.context().setOffline(false);
    await this.launch();
    await expect(this.offlineBanner).toBeVisible();
  }

  async reconnect(): Promise<void> {
    await this.page.unrouteAll();
    await this.page.context().setOffline(false);
    await expect(this.offlineBanner).toBeHidden();
  }

  /** All that the app keeps on the device, as text. */
  storage(): Promise<string> {
    return this.page.evaluate(() => JSON.stringify(Object.entries(localStorage)));
  }
}
