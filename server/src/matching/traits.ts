import type { Place } from "./knowledge/places";
import type { Span } from "./knowledge/stages";

/** An occupation or an industry, with how surely the text shows it, from 0 to 1. */
export type Reading = [id: string, strength: number];

export interface JobTraits {
  occupations: Reading[];
  level: number;
  industries: Reading[];
  /** The employer's name as compared, and the well-known employer that it is or belongs to. */
  companyKey: string;
  employers: string[];
}

/** A stretch of the profile that is searched and embedded as one. */
export interface Passage {
  about: "title" | "company" | "clients" | "duties" | "past" | "activity";
  /** The profile fields that it is made of, the most descriptive first. */
  fields: string[];
  stems: string;
  /** The sectors and lines of work that its words belong to. */
  sectors: string[];
  work: string[];
  subjects: number[];
  stages?: Span;
  /** The position of its vector, where it has one. */
  vector?: number;
}

/** What a profile means, worked out once so that a batch only compares. */
export interface Traits {
  current: JobTraits;
  /** `field` is the title that shows the job: an earlier one, or "Retired judge" as the current one. */
  past: (JobTraits & { field: string })[];
  passages: Passage[];
  place?: Place;
  fundingStage?: Span;
  headCount?: Span;
  /** The whole profile's vector, then the passages'. Empty without the sentence model. */
  vectors: Int8Array;
}

export const passagesAbout = ({ passages }: Traits, ...subjects: Passage["about"][]): Passage[] =>
  passages.filter(({ about }) => subjects.includes(about));

export function packTraits({ vectors, ...rest }: Traits): Buffer {
  return Buffer.concat([Buffer.from(`${JSON.stringify(rest)}\n`), new Uint8Array(vectors)]);
}

export function unpackTraits(bytes: Uint8Array): Traits {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const end = buffer.indexOf(10);
  const traits: Traits = JSON.parse(buffer.toString("utf8", 0, end));
  traits.vectors = new Int8Array(buffer.subarray(end + 1));
  return traits;
}
