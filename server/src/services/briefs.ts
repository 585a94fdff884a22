import { randomUUID } from "node:crypto";
import type { Brief, BriefRequest, Reason, User } from "@networking/core";
import type { Context } from "../context";
import { findBriefs, insertBrief, type StoredBrief } from "../db/briefs";
import { writeAs } from "../db/write-as";
import type { GoalQuery } from "../matching/types";
import type { StoredPerson } from "../people/person";
import { profileOf } from "../people/profile";
import { summaryOf } from "../people/view";
import { writeBrief } from "./brief-text";
import { candidatesOf } from "./candidates";
import { deviceFactsIn, withoutRevoked } from "./device-facts";
import { explain } from "./explaining";
import { requireGoal } from "./goals";
import { requirePerson } from "./people";

/** What the feed would say. None for someone who does not fit the goal. */
async function reasonsFor(
  context: Context,
  { description, criteria }: GoalQuery,
  person: StoredPerson,
): Promise<Reason[]> {
  const query = { description, criteria };
  const matches = await context.matching.scorer.score(query, await candidatesOf(context, [person]));
  const [match] = await explain(context, query, matches);
  return match?.reasons ?? [];
}

export async function createBrief(context: Context, user: User, request: BriefRequest): Promise<Brief> {
  const { db, now } = context;
  const { meetingType, goalId } = request;
  const person = await requirePerson(db, user.id, request.personId);
  const goal = goalId ? await requireGoal(db, user.id, goalId) : undefined;
  const earlier = await findBriefs(db, user.id, person.id);
  const { fullName } = summaryOf(person);
  const profile = profileOf(person.facts);
  const isNamedByDevice = !person.facts.provider && person.facts.file?.fullName !== fullName;

  const brief: StoredBrief = {
    ...request,
    ...writeBrief({
      fullName,
      profile,
      meetingType,
      goal: goal && { title: goal.title, reasons: await reasonsFor(context, goal, person) },
      edition: earlier.filter((other) => other.meetingType === meetingType).length,
    }),
    id: randomUUID(),
    personId: person.id,
    createdAt: now().toISOString(),
    deviceFacts: [...deviceFactsIn(profile), ...(isNamedByDevice ? [fullName] : [])],
  };
  await writeAs(db, user, (tx) => insertBrief(tx, user.id, brief));
  return brief;
}

export async function getBriefs({ db }: Context, user: User, personId?: string): Promise<Brief[]> {
  const person = personId ? await requirePerson(db, user.id, personId) : undefined;
  const shown = await withoutRevoked(db, user.id, await findBriefs(db, user.id, person?.id));
  return shown.map(([brief]) => brief);
}
