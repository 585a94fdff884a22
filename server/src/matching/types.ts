import type { CompanyFacts, Criteria, Job, Reason, Scores, Source } from "@networking/core";
import type { Traits } from "./traits";

/** A person's professional facts as their sources gave them. It holds no name, address, number or note. */
export interface Profile {
  currentRole?: string;
  headline?: string;
  location?: string;
  company?: CompanyFacts;
  experience: Job[];
  activity: { date: string; text: string }[];
  /** Who gave the title and the company's name. Everything else comes from the provider. */
  sources: { currentRole?: Source; company?: Source };
}

/** Reads profiles once, at enrichment, so that a batch only compares. */
export interface ProfileReader {
  /** Stored traits of another version must be read again. */
  version: string;
  read(profiles: readonly Profile[]): Promise<Traits[]>;
  /** A rougher reading, several times as fast, for when a user is waiting. */
  skim?(profile: Profile): Traits;
}

export interface Candidate {
  id: string;
  profile: Profile;
  traits: Traits;
}

/** The chips decide whom to look for; the description says why, and which chips belong together. */
export interface GoalQuery {
  description: string;
  criteria: Criteria;
}

export interface Match {
  candidate: Candidate;
  scores: Scores;
  /** Which of the goal's asks the person serves best, from 0. A batch shares its places among them. */
  ask: number;
}

export interface ExplainedMatch extends Match {
  reasons: Reason[];
  gaps: string[];
}

export interface GoalParser {
  parse(description: string): Promise<{ title: string; criteria: Criteria }>;
}

export interface Scorer {
  /** Those who reach the lowest fit, best first. In a large network the least promising may be passed over. */
  score(goal: GoalQuery, candidates: readonly Candidate[]): Promise<Match[]>;
  /** Writes reasons for a shortlist, in its order. May revise the scores. */
  explain(goal: GoalQuery, shortlist: readonly Match[]): Promise<ExplainedMatch[]>;
}

export interface Matching {
  reader: ProfileReader;
  parser: GoalParser;
  scorer: Scorer;
  sentenceModel: "loaded" | "absent";
  close(): Promise<void>;
}

/** A GoalParser or Scorer could not produce a usable answer. */
export class GenerationError extends Error {}
