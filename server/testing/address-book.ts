import type { ChangeEvent, DeviceContact, Person, Progress } from "@networking/core";
import { directoryProvider } from "../src/providers/directory";
import type { ProviderProfile } from "../src/providers/types";
import { type TestServer, testServer } from ".";
import type { TestOptions } from "./server";

/** A card without an id gets its place in the list as one. */
export type Card = Partial<DeviceContact>;

export const csvOf = (...rows: string[]): string => ["Name,Company,Position,Email,Phone,URL", ...rows].join("\n");

/** A new user of `server`, and their calls about contacts. `sync` and `importFile` wait for enrichment. */
export async function addressBookOn(server: TestServer) {
  const user = await server.signUp();
  async function settled<Reply>(reply: Reply): Promise<Reply> {
    await server.runJobs();
    return reply;
  }
  const upload = (cards: Card[], options: object = {}) => {
    const contacts = cards.map((card, at) => ({ deviceContactId: String(at), ...card }));
    return user.call("POST", "/contacts/sync", { installationId: "phone", contacts, ...options });
  };
  const list = async (query = ""): Promise<Person[]> => (await user.call("GET", `/people?limit=500&${query}`)).people;
  const people = async (): Promise<Person[]> =>
    Promise.all((await list()).map(({ id }) => user.call("GET", `/people/${id}`)));
  const updates = async (): Promise<ChangeEvent[]> => (await user.call("GET", "/updates")).updates;
  return {
    ...user,
    server,
    upload,
    sync: async (cards: Card[], options?: object) => settled(await upload(cards, options)),
    importFile: async (text: string) => settled(await user.call("POST", "/contacts/import", Buffer.from(text))),
    setAccess: async (granted: boolean) =>
      settled(await user.call("PUT", "/contacts/access", { installationId: "phone", granted })),
    names: async (query?: string) => (await list(query)).map(({ fullName }) => fullName),
    progress: (): Promise<Progress> => user.call("GET", "/people/progress"),
    people,
    async onlyPerson(): Promise<Person> {
      const [person, ...others] = await people();
      if (!person || others.length > 0) throw new Error(`Expected one person: ${JSON.stringify([person, ...others])}`);
      return person;
    },
    updates,
    alerts: async () =>
      (await updates()).map(({ type, oldValue, newValue }) => `${type}: ${oldValue} → ${newValue}`).sort(),
    async after(ms: number): Promise<void> {
      server.clock.advance(ms);
      await server.runJobs();
    },
    useDirectory(...profiles: ProviderProfile[]): void {
      server.context.provider = directoryProvider(profiles);
    },
  };
}

export const addressBook = async (options?: TestOptions) => addressBookOn(await testServer(options));
export type AddressBook = Awaited<ReturnType<typeof addressBookOn>>;

export const DANA = {
  ref: "dana",
  fullName: "Dana Reyes",
  currentRole: "VP Sales",
  emails: [{ value: "dana@acme.example", verified: true }],
  company: { name: "Acme", domain: "acme.example", industry: "Software", fundingStage: "Seed", news: [] },
} satisfies ProviderProfile;
export const DANAS_CARD = { fullName: "Dana R.", emails: ["dana@acme.example"] } satisfies Card;
