import { type Token, tokenize } from "./words";

export interface PhraseHit<Meaning> {
  /** Token positions; `to` is exclusive. */
  from: number;
  to: number;
  meanings: Meaning[];
}

interface Branch<Meaning> {
  meanings?: Meaning[];
  next?: Map<string, Branch<Meaning>>;
}

/** Finds known phrases in running text, by whole words. */
export class PhraseTable<Meaning> {
  private readonly root: Branch<Meaning> = {};
  readonly words = new Set<string>();

  add(phrases: readonly string[], meaning: Meaning): void {
    for (const phrase of phrases) {
      let branch = this.root;
      for (const { key } of tokenize(phrase)) {
        this.words.add(key);
        branch.next ??= new Map();
        const next = branch.next.get(key) ?? {};
        branch.next.set(key, next);
        branch = next;
      }
      branch.meanings ??= [];
      if (!branch.meanings.includes(meaning)) branch.meanings.push(meaning);
    }
  }

  /** The longest phrase that starts at `from` and has a meaning that applies. */
  longestAt(tokens: readonly Token[], from: number, applies?: (meaning: Meaning) => boolean) {
    let hit: PhraseHit<Meaning> | undefined;
    let branch: Branch<Meaning> | undefined = this.root;
    for (let at = from; branch && at < tokens.length; at++) {
      branch = branch.next?.get(tokens[at]?.key ?? "");
      const meanings = applies ? branch?.meanings?.filter(applies) : branch?.meanings;
      if (meanings?.length) hit = { from, to: at + 1, meanings };
    }
    return hit;
  }

  /** Every phrase that does not lie inside a longer one. Two phrases may overlap. */
  scan(tokens: readonly Token[], applies?: (meaning: Meaning) => boolean): PhraseHit<Meaning>[] {
    const hits: PhraseHit<Meaning>[] = [];
    for (let from = 0; from < tokens.length; from++) {
      const hit = this.longestAt(tokens, from, applies);
      if (hit && hit.to > (hits.at(-1)?.to ?? 0)) hits.push(hit);
    }
    return hits;
  }

  meaningsIn(tokens: readonly Token[]): Meaning[] {
    return this.scan(tokens).flatMap((hit) => hit.meanings);
  }

  /** The meanings of exactly these words. */
  exact(tokens: readonly Token[]): Meaning[] {
    const hit = this.longestAt(tokens, 0);
    return hit?.to === tokens.length ? hit.meanings : [];
  }
}
