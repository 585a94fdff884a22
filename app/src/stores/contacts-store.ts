import { type ImportReport, MAX_FILE_BYTES, type Person, SYNC_PAGE_SIZE } from "@networking/core";
import { z } from "zod";
import { create } from "zustand";
import { asFailure, Failure } from "@/logic/failure";
import { isReadable, type PhoneBookAccess } from "@/logic/phone-book-access";
import { pickFile } from "@/services/files";
import { installationId } from "@/services/installation";
import * as phoneBook from "@/services/phone-book";
import { readStored, removeStored, userPrefix, writeStored } from "@/services/storage";
import { deviceRegion } from "@/utils/calendar";
import { counted } from "@/utils/words";
import { forgetPeople } from "./cache-store";
import { refreshScreens } from "./connection-store";
import { newEntry, putEntry } from "./queue-store";
import { replay, submit } from "./replay";
import { load } from "./resources";
import { call } from "./server";
import { currentUser, ownerKey, useSession } from "./session-store";
import { showToast, toastFailure } from "./toast-store";

const RESYNC_AFTER_MS = 12 * 60 * 60 * 1000;
const FOLLOW_EVERY_MS = 2000;
/** An import whose count stands still for this many looks has ended. */
const STILL_LOOKS = 3;

export interface ImportState {
  /** What is being done just now. */
  activity?: string;
  report?: ImportReport;
  error?: string;
  /** The server may have stored all of it, or some, without its answer arriving. */
  unconfirmed?: boolean;
  retry?: () => void;
}

/** Imports run here, not in a screen, so that they carry on wherever the user goes. */
export const useImport = create<ImportState>(() => ({}));
export const useAccess = create<{ access: PhoneBookAccess }>(() => ({ access: "unasked" }));

export const clearImport = (): void => useImport.setState({}, true);
useSession.subscribe((state, before) => ownerKey(state) !== ownerKey(before) && clearImport());

const userKey = (name: "access-reported" | "synced-at") => userPrefix(currentUser()?.id ?? "") + name;

/** The server carries on with an upload after the app has stopped waiting. False where it can't be reached. */
async function followImport(isCurrent: () => boolean): Promise<boolean> {
  let [lastTotal, stillLooks] = [-1, 0];
  while (stillLooks < STILL_LOOKS) {
    const progress = await load("progress").catch(() => undefined);
    if (!progress || !isCurrent()) return false;
    stillLooks = progress.total === lastTotal ? stillLooks + 1 : 0;
    lastTotal = progress.total;
    const activity = `This is taking a while. The server carries on with what it has received: ${counted(lastTotal, "contact")} so far.`;
    useImport.setState({ activity }, true);
    await new Promise((resolve) => setTimeout(resolve, FOLLOW_EVERY_MS));
  }
  return true;
}

async function runImport(activity: string, work: () => Promise<ImportReport>): Promise<void> {
  if (useImport.getState().activity) return;
  const owner = ownerKey(useSession.getState());
  const isCurrent = () => owner === ownerKey(useSession.getState());
  const retry = () => void runImport(activity, work);
  useImport.setState({ activity }, true);
  const outcome: ImportState = await work().then(
    (report) => ({ report }),
    async (error) => {
      const { code, message } = asFailure(error);
      if (code !== "unreachable") return { error: message };
      return (await followImport(isCurrent)) ? { unconfirmed: true, retry } : { error: message, retry };
    },
  );
  if (!isCurrent()) return;
  useImport.setState(outcome, true);
  refreshScreens();
}

/** Notices a permission given or taken away in the system's settings. It needs no connection. */
export async function reviewAccess(): Promise<void> {
  const access = await phoneBook.phoneBookAccess();
  useAccess.setState({ access });
  const granted = isReadable(access);
  const reported = await readStored(userKey("access-reported"), z.boolean());
  if (reported === granted || (reported === undefined && access === "unasked")) return;

  if (!granted) await forgetPeople();
  const body = { installationId: await installationId(), granted };
  const entry = newEntry({ call: "setContactAccess", body }, "Contacts access");
  if (entry && (await putEntry(entry))) await writeStored(userKey("access-reported"), granted);
}

async function askForAccess(): Promise<boolean> {
  const access = await phoneBook.askForPhoneBook();
  await reviewAccess();
  await replay();
  return isReadable(access);
}

async function uploadPhoneBook(background: boolean): Promise<ImportReport> {
  const owner = ownerKey(useSession.getState());
  const report: ImportReport = { added: 0, updated: 0, skipped: [] };
  const sender = { installationId: await installationId(), region: deviceRegion(), background };
  for (let offset = 0; ; offset += SYNC_PAGE_SIZE) {
    const contacts = await phoneBook.readPhoneBookPage(offset);
    if (owner !== ownerKey(useSession.getState())) return report;
    const { added, updated } = await call("syncContacts", { body: { ...sender, contacts } });
    report.added += added;
    report.updated += updated;
    if (contacts.length < SYNC_PAGE_SIZE) break;
  }
  await writeStored(userKey("synced-at"), Date.now());
  return report;
}

/** Asks for permission if need be. Resolves once the upload has started, to false where it can't. */
export async function syncPhoneBook(): Promise<boolean> {
  if (!(await askForAccess())) return false;
  void runImport("Uploading your contacts", () => uploadPhoneBook(false));
  return true;
}

export async function shareMoreContacts(): Promise<void> {
  await phoneBook.widenPhoneBookAccess().then(syncPhoneBook).catch(toastFailure);
}

/** Only ever repeats a sync that the user started, and that no deletion has undone since. */
export async function resyncIfDue(): Promise<void> {
  const key = userKey("synced-at");
  const syncedAt = await readStored(key, z.number());
  if (!syncedAt || Date.now() - syncedAt < RESYNC_AFTER_MS || !isReadable(useAccess.getState().access)) return;
  try {
    await uploadPhoneBook(true);
    refreshScreens();
  } catch (error) {
    if (asFailure(error).code === "data_deleted") await removeStored([key]);
  }
}

/** Resolves once the upload has started, to false where no file was picked. */
export async function importFile(): Promise<boolean> {
  const file = await pickFile();
  if (!file) return false;
  void runImport("Importing your file", async () => {
    if (file.size > MAX_FILE_BYTES)
      throw new Failure("too_large", "That file is over 50 MB. Export it without photos.");
    return call("importContacts", { query: { region: deviceRegion() }, bytes: await file.bytes() });
  });
  return true;
}

export async function enrichMissing(): Promise<void> {
  const { settled, total } = await call("enrichPeople", { body: {} });
  showToast(settled < total ? "Looking up missing details." : "Nobody is due for a lookup yet.");
  refreshScreens();
}

/** False where the phone's contacts may not be written to. */
export async function addToMyContacts(person: Person): Promise<boolean> {
  if (phoneBook.hasPhoneBook && !(await askForAccess())) return false;
  const body = phoneBook.hasPhoneBook
    ? { installationId: await installationId(), deviceContactId: await phoneBook.addToPhoneBook(person) }
    : {};
  await submit({ call: "addToContacts", id: person.id, body }, person.fullName);
  return true;
}
