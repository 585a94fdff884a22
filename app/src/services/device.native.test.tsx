import { MAX_FILE_BYTES } from "@networking/core";
import { Platform } from "react-native";
import { phone, resetPhone } from "../../testing/phone";
import { pickFile } from "./files";
import { readPhoneBookPage } from "./phone-book";

beforeEach(() => void resetPhone());

const originalsLeft = () => (Platform.OS === "android" ? ["content://picked"] : []);

test("a picked file can be sent twice, leaves no copy in the app, and its original is untouched", async () => {
  phone.fileToPick = "name\nAnn Lee\n";
  const file = await pickFile();
  expect([...phone.files.keys()]).toEqual(originalsLeft());
  expect([String(await file.bytes()), String(await file.bytes())]).toEqual([phone.fileToPick, phone.fileToPick]);
});

test("a picked file over the limit is not read, and leaves no copy either", async () => {
  phone.fileToPick = "x".repeat(MAX_FILE_BYTES + 1);
  const file = await pickFile();
  expect(file.size).toBe(MAX_FILE_BYTES + 1);
  await expect(file.bytes()).rejects.toThrow("too large");
  expect([...phone.files.keys()]).toEqual(originalsLeft());
});

test("a card with no name is not named after its company, address or number", async () => {
  phone.contactsAccess = "all";
  phone.book = [
    { id: "1", fullName: "Ann Lee", company: "Northbeam" },
    { id: "2", company: "Northbeam" },
    { id: "3", emails: [{ id: "0", address: "desk@northbeam.example" }] },
    { id: "4", phones: [{ id: "0", number: "+1 415 555 0100" }] },
  ];
  const contacts = await readPhoneBookPage(0);
  expect(contacts).toHaveLength(4);
  expect(contacts.flatMap(({ fullName }) => fullName || [])).toEqual(["Ann Lee"]);
});
