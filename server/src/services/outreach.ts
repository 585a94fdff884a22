import type { OutreachLog, User } from "@networking/core";
import type { Context } from "../context";
import { insertOutreach, listOutreach } from "../db/outreach";
import { writeAs } from "../db/write-as";
import { notFound } from "../refusal";
import { requirePerson } from "./people";

/** The app chooses the id and the time, so an entry queued offline is true and safe to repeat. */
export function logOutreach({ db }: Context, user: User, entry: OutreachLog): Promise<OutreachLog> {
  return writeAs(db, user, async (tx) => {
    const { id: personId } = await requirePerson(tx, user.id, entry.personId);
    const stored = await insertOutreach(tx, user.id, { ...entry, personId, at: new Date(entry.at).toISOString() });
    if (!stored) throw notFound("entry");
    return stored;
  });
}

export async function getOutreach({ db }: Context, user: User, personId?: string): Promise<OutreachLog[]> {
  const person = personId ? await requirePerson(db, user.id, personId) : undefined;
  return listOutreach(db, user.id, person?.id);
}
