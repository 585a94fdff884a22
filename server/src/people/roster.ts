import { MAX_HOLDERS } from "./identity";
import { keysOf } from "./keys";
import type { Change, StoredPerson } from "./person";
import { mergeFacts } from "./revisions";

/** Some of one user's people, loaded in a transaction, and the edits made to them that are yet to be saved. */
export class Roster {
  readonly loaded = new Map<string, StoredPerson>();
  readonly current = new Map<string, StoredPerson>();
  readonly merges: { keptId: string; goneId: string }[] = [];
  readonly changes: (Change & { personId: string })[] = [];
  private readonly holders = new Map<string, Set<string>>();

  constructor(people: StoredPerson[]) {
    for (const person of people) {
      this.loaded.set(person.id, person);
      this.put(person);
    }
  }

  put(person: StoredPerson, changes: Change[] = []): void {
    this.current.set(person.id, person);
    this.changes.push(...changes.map((change) => ({ ...change, personId: person.id })));
    for (const key of keysOf(person.facts)) {
      const ids = this.holders.get(key) ?? new Set();
      if (ids.size < MAX_HOLDERS) this.holders.set(key, ids.add(person.id));
    }
  }

  /** In a fixed order, so that a repeated import makes the same choices. */
  holdersOf(keys: string[]): StoredPerson[] {
    const ids = new Set(keys.flatMap((key) => [...(this.holders.get(key) ?? [])]));
    return [...ids].sort().flatMap((id) => this.current.get(id) ?? []);
  }

  /** Makes one person of two, losing no note and no contact method. */
  merge(kept: StoredPerson, gone: StoredPerson, fileId?: string): StoredPerson {
    const notes = [...new Set([kept.notes, gone.notes])].filter(Boolean).join("\n\n") || undefined;
    const progress = gone.facts.provider && !kept.facts.provider ? gone : kept;
    const merged = { ...progress, id: kept.id, notes, facts: mergeFacts(kept.facts, gone, fileId) };
    this.current.delete(gone.id);
    for (const earlier of this.merges) if (earlier.keptId === gone.id) earlier.keptId = kept.id;
    this.merges.push({ keptId: kept.id, goneId: gone.id });
    for (const change of this.changes) if (change.personId === gone.id) change.personId = kept.id;
    this.put(merged);
    return merged;
  }
}
