import { randomUUID } from "node:crypto";
import pLimit from "p-limit";
import type { Context } from "../context";
import type { Db } from "../db/connection";
import { claimDueLookups } from "../db/lookups";
import { findPeople } from "../db/people";
import { someIdsHolding } from "../db/person-keys";
import { editPeople } from "../db/roster";
import { findUser } from "../db/users";
import { writeAs } from "../db/write-as";
import { employerAtDomain } from "../matching/knowledge/employers";
import { pacer } from "../pacing";
import { areDifferentPeople, linkBetween, refKey } from "../people/identity";
import { employerKey, employersNamedBy, ownIdentityOf } from "../people/keys";
import { failed, lookedUp, lookupOf } from "../people/lookups";
import type { Employer, Facts, StoredPerson } from "../people/person";
import { cardsOf, isSameCompany, ownCardsOf, workDomainsIn } from "../people/profile";
import { withProviderProfile } from "../people/revisions";
import type { Roster } from "../people/roster";
import type { ProviderProfile } from "../providers/types";
import { Refusal } from "../refusal";
import type { BackgroundJob } from "../scheduler";
import { instantAfter, MINUTE, SECOND } from "../time";
import { candidatesOf } from "./candidates";
import { readAhead } from "./new-people";

/** Four rounds of lookups, of ten seconds at most, end within the lease. */
const ROUNDS = 4;
const IN_MEMORY = { limit: 50, leaseMs: 15 * SECOND };

interface Answer {
  person: StoredPerson;
  profile?: ProviderProfile;
  error?: Error;
}

/** The company behind a work email: as the directory, a well-known employer or another of the user's contacts names it. */
async function findEmployer(
  { provider }: Context,
  tx: Db,
  userId: string,
  facts: Facts,
): Promise<Employer | undefined> {
  if (facts.provider?.company) return undefined;
  const stated = cardsOf(facts).find(({ company }) => company)?.company;
  for (const domain of new Set(workDomainsIn(ownCardsOf(facts)))) {
    const name = employerAtDomain(domain);
    const company = provider.companyAt?.(domain) ?? (name ? { name, domain, news: [] } : undefined);
    if (company && (!stated || isSameCompany(stated, company.name))) return { domain, company };
    if (stated) continue;
    const [colleague] = await findPeople(tx, userId, await someIdsHolding(tx, userId, employerKey(domain), 1));
    const named = colleague && employersNamedBy(colleague.facts).find((employer) => employer.domain === domain);
    if (named) return named;
  }
  return facts.employer;
}

/** Two records with one profile are one person, unless the user keeps them as namesakes at one company. */
function joinOthersWith(ref: string, person: StoredPerson, roster: Roster): StoredPerson {
  const twin = roster.holdersOf([refKey(ref)]).find(({ id, facts }) => {
    const [mine, theirs] = [ownIdentityOf(person.facts), ownIdentityOf(facts)];
    return (
      id !== person.id &&
      facts.provider?.ref === ref &&
      linkBetween(mine, theirs) !== "company" &&
      !areDifferentPeople(mine, theirs)
    );
  });
  return twin ? { ...roster.merge(twin, person), isContact: true } : person;
}

async function storeAnswers(context: Context, userId: string, lease: string, answers: Answer[]): Promise<void> {
  const owner = await findUser(context.db, { id: userId });
  if (!owner) return;
  const now = context.now();
  const ids = answers.map(({ person }) => person.id);
  const keys = answers.flatMap(({ profile }) => (profile ? refKey(profile.ref) : []));
  const { current } = await writeAs(context.db, owner, (tx) =>
    editPeople(tx, userId, { ids, keys, now }, async (roster) => {
      for (const { person: asked, profile, error } of answers) {
        const leased = roster.current.get(asked.id);
        if (leased?.lease !== lease) continue;
        if (error) {
          roster.put(failed(leased, now));
          continue;
        }
        const person = profile ? joinOthersWith(profile.ref, leased, roster) : leased;
        const { facts, changes } = profile
          ? withProviderProfile(person.facts, profile, now.toISOString())
          : { facts: person.facts, changes: [] };
        const employer = await findEmployer(context, tx, userId, facts);
        roster.put(lookedUp(person, employer === facts.employer ? facts : { ...facts, employer }, now), changes);
      }
    }),
  );
  // Reads their traits now, so that a batch only compares.
  await candidatesOf(context, [...current.values()]);
}

async function enrichDue(context: Context, stopping: AbortSignal): Promise<boolean> {
  const { db, now, provider, log } = context;
  const { concurrency } = provider;
  const { limit, leaseMs } = concurrency ? { limit: concurrency * ROUNDS, leaseMs: MINUTE } : IN_MEMORY;
  const lease = { id: randomUUID(), from: now().toISOString(), until: instantAfter(now(), leaseMs), limit };
  const claimed = await claimDueLookups(db, lease);
  if (claimed.length === 0) return readAhead(context);

  const inTurn = pLimit(concurrency ?? limit);
  async function ask(person: StoredPerson): Promise<Answer[]> {
    if (stopping.aborted) return [];
    const lookup = lookupOf(person.facts);
    try {
      return [{ person, profile: lookup && (await provider.lookUp(lookup)) }];
    } catch (error) {
      return [{ person, error: error instanceof Error ? error : new Error() }];
    }
  }
  const userIds = [...new Set(claimed.map(({ userId }) => userId))];
  const idsOf = (userId: string) => claimed.filter((row) => row.userId === userId).map(({ id }) => id);
  const people = await Promise.all(userIds.map((userId) => findPeople(db, userId, idsOf(userId))));
  const answers = (await inTurn.map(people.flat(), ask)).flat();
  const failures = answers.filter(({ error }) => error);
  if (failures[0]) log.warn({ err: failures[0].error, lookups: failures.length }, "Lookups failed and will be retried");

  const pause = pacer();
  for (const userId of userIds) {
    await pause();
    const theirs = answers.filter(({ person }) => person.userId === userId);
    await storeAnswers(context, userId, lease.id, theirs).catch((error: unknown) => {
      // A refusal here means that the user has deleted their data.
      if (!(error instanceof Refusal)) throw error;
    });
  }
  return true;
}

export const enrichmentJob: BackgroundJob = { name: "enrichment", everyMs: 5 * SECOND, run: enrichDue };
