import { type DeviceContact, type Person, SYNC_PAGE_SIZE } from "@networking/core";
import {
  Contact,
  ContactField,
  type ContactsPermissionResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
} from "expo-contacts";
import type { PhoneBookAccess } from "@/logic/phone-book-access";

/** All that is ever read. Notes would need an entitlement on iOS, and are none of our business. */
const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.JOB_TITLE,
  ContactField.COMPANY,
  ContactField.EMAILS,
  ContactField.PHONES,
  ContactField.URL_ADDRESSES,
] as const;

export const hasPhoneBook: boolean = true;

function accessOf({ granted, accessPrivileges, status }: ContactsPermissionResponse): PhoneBookAccess {
  if (granted) return accessPrivileges === "limited" ? "limited" : "full";
  return status === "undetermined" ? "unasked" : "denied";
}

export const phoneBookAccess = async (): Promise<PhoneBookAccess> => accessOf(await getPermissionsAsync());
export const askForPhoneBook = async (): Promise<PhoneBookAccess> => accessOf(await requestPermissionsAsync());

/** Lets the user share more contacts under iOS's limited access. */
export async function widenPhoneBookAccess(): Promise<void> {
  await Contact.presentAccessPicker();
}

/** Android calls a card with no name by its company, address or number. Two such cards are not one person. */
function withoutStandInName(contact: DeviceContact): DeviceContact {
  const { fullName, company, emails = [], phones = [] } = contact;
  return [company, ...emails, ...phones].includes(fullName) ? { ...contact, fullName: undefined } : contact;
}

export async function readPhoneBookPage(offset: number): Promise<DeviceContact[]> {
  const page = await Contact.getAllDetails(FIELDS, { limit: SYNC_PAGE_SIZE, offset });
  const contacts = page.map(({ id, fullName, jobTitle, company, emails, phones, urlAddresses }) => ({
    deviceContactId: id,
    fullName,
    jobTitle,
    company,
    emails: (emails ?? []).flatMap(({ address }) => address || []),
    phones: (phones ?? []).flatMap(({ number }) => number || []),
    urls: (urlAddresses ?? []).flatMap(({ url }) => url || []),
  }));
  return contacts.map(withoutStandInName);
}

/** Returns the new contact's id on the device. */
export async function addToPhoneBook({ fullName, currentRole, companyName, contactMethods }: Person): Promise<string> {
  const valuesOf = (type: string) => contactMethods.filter((method) => method.type === type).map(({ value }) => value);
  const [givenName, ...otherNames] = fullName.split(" ");
  const contact = await Contact.create({
    givenName,
    familyName: otherNames.join(" "),
    jobTitle: currentRole,
    company: companyName,
    emails: valuesOf("email").map((address) => ({ label: "work", address })),
    phones: valuesOf("phone").map((number) => ({ label: "work", number })),
    urlAddresses: valuesOf("profile_url").map((url) => ({ label: "work", url })),
  });
  return contact.id;
}
