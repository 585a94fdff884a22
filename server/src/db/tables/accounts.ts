import type { Flag } from "./columns";

export interface UserRow {
  id: string;
  email: string;
  /** A user has a password or a Google subject, never both. */
  passwordHash: string | null;
  googleSubject: string | null;
  displayName: string | null;
  createdAt: string;
  dailyTime: string;
  timeZone: string;
  notificationsOn: Flag;
  includeNewPeople: Flag;
  onboardingDone: Flag;
  dataEpoch: number;
}

export interface AccountTables {
  users: UserRow;
  sessions: { tokenHash: string; userId: string; lastUsedAt: string };
  passwordAttempts: { emailHash: string; count: number; expiresAt: string };
}
