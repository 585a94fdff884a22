import { sectorTerms } from "../knowledge/industries";
import { workIn } from "../knowledge/occupations";
import { readPlace } from "../knowledge/places";
import { LEVEL } from "../knowledge/seniority";
import { fundingStageOf, headCountIn, stagesIn } from "../knowledge/stages";
import { subjectTerms } from "../knowledge/subjects";
import { currentJobIndex } from "../profile-fields";
import { companyKey, isSharedCompany } from "../respelling";
import { type SentenceModel, VECTOR_SIZE } from "../sentence-model/vectors";
import { stemText } from "../text/english";
import { type Token, tokenize } from "../text/words";
import type { JobTraits, Passage, Traits } from "../traits";
import type { Profile } from "../types";
import { type CompanyReading, readCompany } from "./company";
import { strongest } from "./readings";
import { readTitle, splitTitle } from "./title";

const MAX_PAST_JOBS = 6;
const MAX_ACTIVITY = 2;
const MAX_TITLE_LENGTH = 300;
const MAX_PASSAGE_LENGTH = 2000;

function readJob(titles: Token[][], companyName: string, company: CompanyReading): JobTraits {
  const readings = titles.map((title) => readTitle(title, company.industries));
  const levels = readings.flatMap(({ level }) => level ?? []);
  return {
    occupations: strongest(readings.flatMap((reading) => reading.occupations)),
    level: levels.length > 0 ? Math.max(...levels) : LEVEL.staff,
    industries: company.industries,
    companyKey: isSharedCompany(companyName) ? companyKey(companyName) : "",
    employers: [company.employer?.name, company.employer?.partOf].filter((name) => name !== undefined),
  };
}

function toPassage(about: Passage["about"], fields: string[], tokens: Token[], sectors: string[] = []): Passage {
  return {
    about,
    fields,
    stems: stemText(tokens),
    sectors: [...new Set([...sectors, ...sectorTerms.meaningsIn(tokens)])],
    work: workIn(tokens),
    subjects: [...new Set(subjectTerms.meaningsIn(tokens))],
    stages: stagesIn(tokens),
  };
}

function wholeText({ currentRole, headline, company, experience }: Profile): string {
  const at = (...parts: (string | undefined)[]) => parts.filter(Boolean).join(" at ");
  const jobs = experience.flatMap((job) => [job.end && at(job.title, job.company), job.summary]);
  return [at(currentRole ?? headline, company?.name), company?.industry, company?.description, ...jobs]
    .filter(Boolean)
    .join(". ");
}

/** A profile's traits without vectors, and the texts to embed for them. */
function readProfile(profile: Profile): { traits: Traits; texts: string[] } {
  const passages: Passage[] = [];
  const texts = [wholeText(profile)];
  function add(about: Passage["about"], fields: Record<string, string | undefined>, words?: Token[], job?: JobTraits) {
    const present = Object.entries(fields).filter(([, text]) => text?.trim());
    if (present.length === 0) return;
    const text = present
      .map(([, value]) => value?.slice(0, MAX_PASSAGE_LENGTH))
      .toReversed()
      .join(". ");
    const sectors = job?.industries.filter(([, sureness]) => sureness >= 0.8).map(([id]) => id);
    const passage = toPassage(
      about,
      present.map(([field]) => field),
      words ?? tokenize(text),
      sectors,
    );
    // A title or a bare name shares the whole profile's vector, which ranks as well and costs a third as much to embed.
    const isSlight = about === "title" || (about === "company" && !fields["company.description"]);
    passages.push({ ...passage, vector: isSlight ? 0 : texts.push(text) - 1 });
  }

  const nowAt = currentJobIndex(profile);
  const titleFields = {
    currentRole: profile.currentRole,
    [`experience.${nowAt}.title`]: profile.experience[nowAt]?.title,
    headline: profile.headline,
  };
  const [titleField = "currentRole", title = ""] = Object.entries(titleFields).find(([, text]) => text) ?? [];
  const { name = "", industry = "", description, fundingStage = "", sizeRange = "" } = profile.company ?? {};
  const company = readCompany({ name, industry, description: description?.slice(0, MAX_PASSAGE_LENGTH) });
  const { now, before } = splitTitle(title.slice(0, MAX_TITLE_LENGTH));
  const current = readJob(now, name, company);
  const past = before.map((job) => ({ ...readJob([job], name, company), field: titleField }));

  add("title", { [titleField]: title });
  const sharedName = current.companyKey ? name : undefined;
  const companyWords = [...tokenize(`${sharedName ?? ""}. ${industry}`), ...company.itself];
  add(
    "company",
    { "company.description": description, "company.industry": industry, "company.name": sharedName },
    companyWords,
    current,
  );
  if (company.clients.length > 0) passages.push(toPassage("clients", ["company.description"], company.clients));
  add("duties", { [`experience.${nowAt}.summary`]: profile.experience[nowAt]?.summary });
  // Most headlines only repeat the title and the company.
  if (
    titleField !== "headline" &&
    profile.headline
      ?.replace(title, "")
      .replace(name, "")
      .match(/\p{L}{3}/u)
  )
    add("duties", { headline: profile.headline });

  for (const [at, job] of [...profile.experience.entries()].filter(([at]) => at !== nowAt).slice(0, MAX_PAST_JOBS)) {
    const path = `experience.${at}`;
    const titles = splitTitle(job.title.slice(0, MAX_TITLE_LENGTH));
    const employer = job.company === name ? company : readCompany({ name: job.company });
    const traits = readJob([...titles.now, ...titles.before], job.company, employer);
    past.push({ ...traits, field: `${path}.title` });
    add(
      "past",
      { [`${path}.summary`]: job.summary, [`${path}.company`]: job.company, [`${path}.title`]: job.title },
      undefined,
      traits,
    );
  }
  for (const [at, { text }] of profile.activity.slice(0, MAX_ACTIVITY).entries()) {
    add("activity", { [`activity.${at}.text`]: text });
  }

  const places = readPlace(profile.location?.slice(0, MAX_TITLE_LENGTH) ?? "");
  const traits: Traits = {
    current,
    past,
    passages,
    place: places.length === 1 ? places[0] : undefined,
    fundingStage: fundingStageOf(fundingStage, tokenize(fundingStage)),
    headCount: headCountIn(sizeRange),
    vectors: new Int8Array(),
  };
  return { traits, texts };
}

export async function readProfiles(profiles: readonly Profile[], model?: SentenceModel): Promise<Traits[]> {
  const read = profiles.map(readProfile);
  if (model) {
    const vectors = (await model.embed(read.flatMap(({ texts }) => texts))).values();
    for (const { traits, texts } of read) {
      traits.vectors = new Int8Array(texts.length * VECTOR_SIZE);
      for (const at of texts.keys()) traits.vectors.set(vectors.next().value ?? [], at * VECTOR_SIZE);
    }
  }
  return read.map(({ traits }) => traits);
}

export const traitsWithoutVectors = (profile: Profile): Traits => readProfile(profile).traits;
