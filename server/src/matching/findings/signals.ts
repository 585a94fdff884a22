import type { Ask } from "../goal/asks";
import type { Topic } from "../goal/topics";
import { isKindOf } from "../knowledge/occupations";
import type { Passage, Traits } from "../traits";
import type { Findings } from "./assess";
import { inIndustry } from "./employer";
import { PARTLY_MET, ramp } from "./finding";
import { holdsAny } from "./role";
import { findTopic, overallSimilarity, sharedWords, similarity } from "./topic";

const SURE = 0.75;
/** Jobs whose holders may well do any other work too. */
const ALL_PURPOSE = ["chief-executive", "consultant", "adviser", "board-member"];
/** Those who sell to a trade have all its words and are not in it. */
const SELLERS = [
  "sales",
  "account-manager",
  "business-development",
  "marketing",
  "product-manager",
  "customer-success",
  "recruiter",
];

const most = (values: number[]): number => values.reduce((best, value) => Math.max(best, value), 0);
const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / (values.length || 1);

/** A title and an employer's name are all that is known, as after most imports. */
export const isBare = ({ passages }: Traits): boolean =>
  passages.every(({ about, fields }) => about === "title" || (about === "company" && fields.length === 1));

/**
 * The findings as numbers for the fitted weights. The fit keeps the weight of a `helps` signal positive and that of
 * a `hurts` signal negative, so that no training set can teach it to mark a true match down. `asked` signals only
 * say what kind of ask this is, and take either sign.
 */
export function signalsOf(ask: Ask, findings: Findings, traits: Traits) {
  const { role, pastRole, employer, background, place, stage } = findings;
  const job = traits.current;
  const passagesAbout = (...subjects: Passage["about"][]) =>
    traits.passages.filter(({ about }) => subjects.includes(about));
  const [duties, past, clients] = [passagesAbout("duties"), passagesAbout("past"), passagesAbout("clients")];
  const ownWords = [...duties, ...past];
  const shown = (topics: readonly Topic[], passages: Passage[]) =>
    most(topics.map((topic) => findTopic(topic, traits, passages).value));
  const holdsSurely = (ids: readonly string[]) =>
    Number(job.occupations.some(([id, sure]) => sure >= SURE && ids.some((wide) => isKindOf(id, wide))));

  const trade = Number(ask.roles.some(({ plays }) => !plays));
  const part = Number(!trade && ask.roles.length > 0);
  const named = Number(ask.companies.length > 0);
  const subject = Number(!named && ask.sectors.length > 0 && ask.sectorFocus > 0.8);
  const sector = Number(!named && ask.sectors.length > 0 && !subject);
  const kinship = holdsAny(job, ask.occupations).value;
  // The fewer its words, the surer the parser is of a goal, and the more its chips can be trusted.
  const plain = 1 - ramp(ask.wording.stems.length, 3, 16);
  const fitsRole = trade ? kinship : role.value;
  const isOtherWork = ask.occupations.length > 0 && kinship < PARTLY_MET;
  const industry = inIndustry(
    job,
    ask.sectors.flatMap((topic) => topic.industries),
  ).value;
  const { homes } = ask;
  const home = inIndustry(job, homes).value;
  const isPlaced = (job.industries[0]?.[1] ?? 0) >= SURE;
  const topics = background.map(({ value }) => value);
  const topicSectors = ask.background.flatMap((topic) => topic.sectors);
  const { wording } = ask;
  // The sentence model finds a shared word alike even where the job or the employer is plainly something else.
  const echo = most(passagesAbout("title", "company", "clients").map((passage) => sharedWords(wording, passage)));

  return {
    asked: {
      any: 1,
      trade,
      part,
      named,
      sector,
      subject,
      topic: Number(topics.length > 0),
      onlyTopic: Number(topics.length > 0 && !trade && !employer),
      place: Number(Boolean(place)),
      placeUnknown: Number(Boolean(place?.isUnknown)),
      stageUnknown: Number(Boolean(stage?.isUnknown)),
      plainTrade: plain * trade,
      plainEmployer: plain * (sector + subject),
      plain,
    },
    helps: {
      role: trade * role.value,
      kinship,
      plainRole: plain * trade * role.value,
      plainKinship: plain * kinship,
      plainSector: plain * (sector + subject) * (employer?.value ?? 0),
      playsPart: part * role.value,
      standing: (1 - trade - part) * role.value,
      home,
      pastRole: pastRole?.value ?? 0,
      formerRole: pastRole?.role?.isFormer ? pastRole.value : 0,
      named: named * (employer?.value ?? 0),
      sector: sector * (employer?.value ?? 0),
      subject: subject * (employer?.value ?? 0),
      industry: sector * industry,
      roleAndEmployer: role.value * (employer?.value ?? 0),
      sectorServed: shown(ask.sectors, [...clients, ...duties]),
      everySector:
        ask.sectors.length > 1 ? subject * mean(ask.sectors.map((topic) => findTopic(topic, traits).value)) : 0,
      bestTopic: most(topics),
      everyTopic: mean(topics),
      onlyTopic: !trade && !employer ? most(topics) : 0,
      topicInOwnWords: shown(ask.background, ownWords),
      topicIndustry: (1 - trade) * inIndustry(job, topicSectors).value,
      roleAndTopic: role.value * most(topics),
      roleAndLikeness: role.value * (overallSimilarity(wording, traits) ?? 0),
      sectorInOwnWords: shown(ask.sectors, ownWords),
      topicServed: shown(ask.background, clients),
      readiness: ask.readiness ? shown([ask.readiness], passagesAbout("title", "duties", "activity")) : 0,
      ownInterest: findings.own?.value ?? 0,
      likeWording: overallSimilarity(wording, traits) ?? 0,
      likeChips: overallSimilarity(ask.gist, traits) ?? 0,
      dutiesLikeWording: most(duties.map((passage) => similarity(wording, passage, traits))),
      pastLikeWording: most(past.map((passage) => similarity(wording, passage, traits))),
      sharesSubject: Number(
        traits.passages.some(({ subjects }) => subjects.some((one) => wording.subjects.includes(one))),
      ),
      sharesWork: Number(ownWords.some(({ work }) => work.some((id) => wording.work.includes(id)))),
      doesWorkNamed: holdsSurely(wording.work),
      inSectorNamed: inIndustry(job, wording.sectors).value,
    },
    hurts: {
      rank: 1 - role.rank,
      otherWork: Number(
        isOtherWork &&
          job.occupations.some(([id, sure]) => sure >= SURE && !ALL_PURPOSE.some((wide) => isKindOf(id, wide))),
      ),
      otherHome: Number(homes.length > 0 && home === 0 && isPlaced),
      sells: ask.kind.id === "supply" || kinship >= PARTLY_MET ? 0 : holdsSurely(SELLERS),
      twin:
        (trade + part) *
        (1 - fitsRole) *
        (ask.sectorFocus > 0.5 ? shown([...ask.background, ...ask.sectors], passagesAbout("title", "company")) : 0),
      likeButOutsideRole: (trade + part) * (1 - fitsRole) * (overallSimilarity(wording, traits) ?? 0),
      lacksRole: trade * Math.max(0, PARTLY_MET - Math.max(role.value, pastRole?.value ?? 0)),
      plainLikeness: plain * (overallSimilarity(wording, traits) ?? 0),
      echoOutsideRole: trade * echo * (1 - kinship),
      echoOutsideSector: echo * (employer ? 1 - Math.max(industry, named * employer.value) : 0),
      echoOutsideHome: homes.length > 0 ? echo * (1 - home) : 0,
      stillInRole: role.role?.isFormer ? role.value : 0,
      peerWork: holdsSurely(ask.peers.occupations),
      peerIndustry: Number(inIndustry(job, ask.peers.industries).value >= SURE),
      otherIndustry:
        sector * Number(industry === 0 && isPlaced && ask.sectors.some((topic) => topic.industries.length > 0)),
      otherTopicIndustry:
        (1 - trade) *
        Number(!employer && isPlaced && topicSectors.length > 0 && inIndustry(job, topicSectors).value === 0),
      elsewhere: place && !place.isUnknown ? 1 - place.value : 0,
      otherStage: stage && !stage.isUnknown ? 1 - stage.value : 0,
    },
  };
}

export type Signals = ReturnType<typeof signalsOf>;
