import { idle, launch, see, signIn } from "./app";
import { backend, createAccount } from "./backend";
import type { BookEntry } from "./phone";

export const SEED_GOAL = "Raising a seed round for a fintech app";

export const MIRA = {
  ref: "mira",
  fullName: "Mira Solheim",
  currentRole: "General Partner",
  emails: [{ value: "mira@northbeam.example", verified: true }],
  phones: [{ value: "+1 415 555 0100", verified: false }],
  company: { name: "Northbeam Ventures", news: [] },
};

export const TOMAS = {
  ref: "tomas",
  fullName: "Tomas Adeyemi",
  currentRole: "Angel Investor",
  emails: [{ value: "tomas@adeyemi.example", verified: false }],
};

export const bookEntry = (id: string, fullName: string, jobTitle?: string): BookEntry => ({
  id,
  fullName,
  jobTitle,
  emails: [{ id: "0", address: `${id}@mail.example` }],
});

/** Opens the app on a feed of two new people. Gives the user's other phone, and their goal. */
export async function openFeed() {
  await backend.setProfiles([MIRA, TOMAS]);
  const otherPhone = await createAccount();
  const goal = await otherPhone("POST", "/goals", { title: "Seed round", description: SEED_GOAL });
  await launch();
  await signIn();
  await see(MIRA.fullName);
  await idle();
  return { otherPhone, goal };
}
