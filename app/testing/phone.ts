import type { ContactDetails, ContactsPermissionResponse } from "expo-contacts";
import type { NotificationRequestInput } from "expo-notifications";

export type BookEntry = { id: string } & Partial<ContactDetails>;
type Privileges = NonNullable<ContactsPermissionResponse["accessPrivileges"]>;

/** What a phone keeps between launches of the app, and a record of what the app asked of it. The doubles share it. */
const newPhone = () => ({
  apiPort: 0,
  /** Whether the system reports a network, and whether requests get through. */
  connected: true,
  reachable: true,
  storage: new Map<string, string>(),
  storageFull: false,
  keychain: new Map<string, string>(),
  files: new Map<string, string>(),
  fileToPick: undefined as string | undefined,

  book: [] as BookEntry[],
  contactsAccess: undefined as Privileges | undefined,
  /** What the user answers when asked, and whom they add in the picker for limited access. */
  contactsAnswer: "all" as Privileges,
  contactsToShare: [] as string[],
  sharedContacts: [] as string[],

  alertsAllowed: undefined as boolean | undefined,
  alertsAnswer: true,
  alertPrompts: 0,
  alerts: new Map<string, NotificationRequestInput>(),
  tasks: new Set<string>(),

  openedLinks: [] as string[],
  settingsOpened: 0,
  clipboard: "",
  shared: [] as string[],
  haptics: [] as string[],
  /** Where the sign-in browser is sent back to, given the address that it opened. */
  browse: (_url: string): string | undefined => undefined,
  pickedDate: new Date(),
});

const holder = globalThis as { phone?: ReturnType<typeof newPhone> };
holder.phone ??= newPhone();

/** Lives on the global object, because a relaunch loads every module afresh. */
export const phone = holder.phone;
export const resetPhone = () => Object.assign(phone, newPhone());
