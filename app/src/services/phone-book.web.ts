import type { PhoneBookAccess } from "@/logic/phone-book-access";

const absent = () => Promise.reject(new Error("A browser has no phone book"));

export const hasPhoneBook = false;
export const phoneBookAccess = async (): Promise<PhoneBookAccess> => "unasked";
export const askForPhoneBook = phoneBookAccess;
export const widenPhoneBookAccess = absent;
export const readPhoneBookPage = absent;
export const addToPhoneBook = absent;
