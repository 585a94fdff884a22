// Drives the whole app as a user does. Importing this gives each test a fresh phone and a fresh backend.
import type * as Library from "@testing-library/react-native";
import { backend, PASSWORD, realFetch } from "./backend";
import { phone, resetPhone } from "./phone";

const PATIENCE = { timeout: 15_000, interval: 25 };
const QUIET_MS = 100;

type Words = string | RegExp;
let library: typeof Library | undefined;
let requestsOpen = 0;

/** Answers in place of the network where it gives a response. It may also send the request on and lose the answer. */
export const network: { intercept?: (url: string, init: RequestInit) => Promise<Response> | undefined } = {};

async function phoneFetch(url: string, init: RequestInit): Promise<Response> {
  requestsOpen += 1;
  try {
    if (!phone.connected || !phone.reachable) throw new TypeError("Network request failed");
    const intercepted = network.intercept?.(url, init);
    if (!intercepted && !url.startsWith(`http://127.0.0.1:${phone.apiPort}/`))
      throw new Error(`Unexpected call to ${url}`);
    return await (intercepted ?? realFetch(url, init));
  } finally {
    requestsOpen -= 1;
  }
}

const tools = () => library as typeof Library;
export const screen = () => tools().screen;
export const eventually = <T>(check: () => T | Promise<T>) => tools().waitFor(check, PATIENCE);

/** Waits until the app has stopped talking to the server. */
export async function idle() {
  for (let calm = 0; calm < 3; calm = requestsOpen === 0 ? calm + 1 : 0) {
    await new Promise((resolve) => setTimeout(resolve, QUIET_MS / 3));
  }
}

export async function quit() {
  library?.cleanup();
  library = undefined;
  await idle();
  jest.resetModules();
}

/** Starts the app's code afresh, with only what the phone has kept. Gives the root component, not yet rendered. */
export async function startProcess() {
  await quit();
  const registerRootComponent = jest.fn();
  jest.doMock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent }));
  require("../index");
  return registerRootComponent.mock.calls[0][0];
}

export async function launch() {
  const Root = await startProcess();
  library = require("@testing-library/react-native/pure");
  tools().render(require("react").createElement(Root));
}

export const see = (text: Words) => eventually(() => screen().getAllByText(text));
export const missing = (text: Words) => eventually(() => expect(screen().queryAllByText(text).length).toBe(0));

export async function tap(name: Words, role = "button") {
  tools().fireEvent.press(await eventually(() => screen().getByRole(role, { name, disabled: false })));
}

export const openTab = async (name: string) =>
  tools().fireEvent.press(await eventually(() => screen().getByLabelText(new RegExp(`^${name}(, \\d+ to look at)?$`))));

export const fill = async (label: string, text: string) =>
  tools().fireEvent.changeText(await eventually(() => screen().getByLabelText(label)), text);

export const flip = async (name: string, value: boolean) =>
  tools().fireEvent(await eventually(() => screen().getByLabelText(name)), "valueChange", value);

export const pull = (testID: string) =>
  tools().act(async () => screen().getByTestId(testID).props.refreshControl.props.onRefresh());

export async function signIn(email = "ada@example.com") {
  await fill("Email", email);
  await fill("Password", PASSWORD);
  await tap("Sign in");
}

export async function signUp(email = "ada@example.com") {
  await tap("Create an account");
  await fill("Email", email);
  await fill("Password", PASSWORD);
  await tap("Create account");
}

export async function setConnected(connected: boolean) {
  await idle();
  phone.connected = connected;
  for (const listener of require("expo-network").networkListeners) listener({ isConnected: connected });
  await (connected ? missing("Offline") : see("Offline"));
}

export function returnToApp() {
  const listeners = require("react-native").AppState.addEventListener.mock.calls;
  for (const [event, listener] of listeners) if (event === "change") listener("active");
}

export const storedText = () => [...phone.storage.values(), ...phone.files.values()].join("\n");

beforeAll(() => backend.boot());
afterAll(() => backend.shutDown());

beforeEach(async () => {
  resetPhone();
  network.intercept = undefined;
  globalThis.fetch = phoneFetch as typeof fetch;
  await backend.start();
});

afterEach(async () => {
  await quit();
  await backend.stop();
});
