import type * as Real from "expo-contacts";
import { Platform } from "react-native";
import { type BookEntry, phone } from "../testing/phone";

export const { ContactField } = jest.requireActual("../../node_modules/expo-contacts/src/types/Contact.props");

export const getPermissionsAsync: typeof Real.getPermissionsAsync = async () => {
  const access = phone.contactsAccess;
  const granted = access === "all" || access === "limited";
  return {
    granted,
    status: (granted ? "granted" : access ? "denied" : "undetermined") as Real.ContactsPermissionResponse["status"],
    canAskAgain: access !== "none",
    expires: "never",
    ...(Platform.OS === "ios" && { accessPrivileges: access ?? "none" }),
  };
};

export const requestPermissionsAsync: typeof Real.requestPermissionsAsync = () => {
  phone.contactsAccess ??= phone.contactsAnswer;
  return getPermissionsAsync();
};

function visibleContacts() {
  if (phone.contactsAccess === "all") return phone.book;
  if (phone.contactsAccess === "limited") return phone.book.filter(({ id }) => phone.sharedContacts.includes(id));
  throw new Error("Missing contacts permission");
}

const withIds = <T>(values: T[] = []) => values.map((value, index) => ({ ...value, id: String(index) }));

/** A missing name is "" on iOS. Android puts the card's company, address or number in its place. */
function asRead(entry: BookEntry): BookEntry {
  const standIn =
    Platform.OS === "ios" ? "" : (entry.company ?? entry.emails?.[0]?.address ?? entry.phones?.[0]?.number);
  return { emails: [], phones: [], urlAddresses: [], ...entry, fullName: entry.fullName ?? standIn };
}

export const Contact: Pick<typeof Real.Contact, "getAllDetails" | "create" | "presentAccessPicker"> = {
  async getAllDetails<T extends readonly Real.ContactField[]>(fields: T, { offset = 0, limit = Infinity } = {}) {
    if (fields.includes(ContactField.NOTE)) throw new Error("Notes need an entitlement");
    return visibleContacts()
      .slice(offset, offset + limit)
      .map(asRead)
      .map((entry) => Object.fromEntries([["id", entry.id], ...fields.map((field) => [field, entry[field] ?? null])]));
  },

  async create({ givenName, familyName, jobTitle, company, emails, phones, urlAddresses }) {
    visibleContacts();
    const id = `created-${phone.book.length}`;
    const lists = { emails: withIds(emails), phones: withIds(phones), urlAddresses: withIds(urlAddresses) };
    phone.book.push({ id, fullName: `${givenName} ${familyName}`, jobTitle, company, ...lists });
    return { id } as Real.Contact;
  },

  async presentAccessPicker() {
    if (Platform.OS !== "ios") throw new TypeError("Only iOS has an access picker");
    phone.sharedContacts.push(...phone.contactsToShare);
    return phone.contactsToShare.map((id) => ({ id }) as Real.Contact);
  },
};
