import type { Ask } from "../goal/asks";
import type { Topic } from "../goal/topics";
import { isKindOf } from "../knowledge/occupations";
import { type JobTraits, type Passage, passagesAbout, type Traits } from "../traits";
import type { Findings } from "./assess";
import { inIndustry, isPlaced } from "./employer";
import { PARTLY_MET, ramp, SURE } from "./finding";
import { holdsAny } from "./role";
import { findTopic, overallSimilarity, sharedWords, similarity } from "./topic";

const RUNS_A_FIRM = ["chief-executive"];
/** Jobs whose holders may well do any other work too. */
const ALL_PURPOSE = [...RUNS_A_FIRM, "consultant", "adviser", "board-member"];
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

const most = <Item>(items: readonly Item[], measure: (item: Item) => number): number =>
  items.reduce((best, item) => Math.max(best, measure(item)), 0);
const isAnyOf = (id: string, kinds: readonly string[]): boolean => kinds.some((kind) => isKindOf(id, kind));
const holdsSurely = ({ occupations }: JobTraits, kinds: readonly string[]): number =>
  Number(occupations.some(([id, sure]) => sure >= SURE && isAnyOf(id, kinds)));

/**
 * The findings as numbers for the fitted weights. The fit keeps the weight of a `helps` signal positive and that of
 * a `hurts` signal negative. `asked` signals only say what kind of ask this is, and take either sign.
 */
export function signalsOf(ask: Ask, findings: Findings, traits: Traits) {
  const { role, pastRole, employer, background, place, stage } = findings;
  const { wording, homes, doubt } = ask;
  const job = traits.current;
  const shownIn = (topics: readonly Topic[], ...subjects: Passage["about"][]) =>
    most(topics, (topic) => findTopic(topic, traits, passagesAbout(traits, ...subjects)).value);

  // What the ask is of: a trade or a part to play; a named company, a sector to work in or one to deal with.
  const trade = Number(ask.roles.some(({ plays }) => !plays));
  const part = Number(!trade && ask.roles.length > 0);
  const named = Number(ask.companies.length > 0);
  const subject = Number(!named && ask.sectors.length > 0 && ask.sectorFocus > 0.8);
  const sector = Number(!named && ask.sectors.length > 0 && !subject);
  const onlyTopic = Number(background.length > 0 && !trade && !employer);
  // The fewer its words, the surer the parser is of a goal, and the more its chips can be trusted.
  const plain = 1 - ramp(wording.stems.length, 3, 16);

  const kinship = holdsAny(job, ask.occupations).value;
  const isOtherWork = ask.occupations.length > 0 && kinship < PARTLY_MET;
  const placed = isPlaced(job);
  const industry = inIndustry(job, ask.industries).value;
  const home = inIndustry(job, homes).value;
  const employerValue = employer?.value ?? 0;
  const bestTopic = most(background, ({ value }) => value);
  const likeWording = overallSimilarity(wording, traits) ?? 0;
  const likeChips = overallSimilarity(ask.gist, traits) ?? 0;
  // The sentence model finds a shared word alike even where the job or the employer is plainly something else.
  const echo = most(passagesAbout(traits, "title", "company", "clients"), (passage) => sharedWords(wording, passage));
  const isInSubject = ask.sectorFocus > 0.5 ? shownIn([...ask.background, ...ask.sectors], "title", "company") : 0;

  return {
    asked: {
      any: 1,
      trade,
      part,
      named,
      sector,
      subject,
      topic: Number(background.length > 0),
      onlyTopic,
      place: Number(Boolean(place)),
      placeUnknown: Number(Boolean(place?.isUnknown)),
      stageUnknown: Number(Boolean(stage?.isUnknown)),
      doubt,
      doubtEmployer: doubt * (sector + subject),
      plain,
      plainTrade: plain * trade,
      plainEmployer: plain * (sector + subject),
    },
    helps: {
      role: trade * role.value,
      sureRole: (1 - doubt) * (trade + part) * role.value,
      kinship,
      plainKinship: plain * kinship,
      playsPart: part * role.value,
      home,
      pastRole: pastRole?.value ?? 0,
      formerRole: pastRole?.role?.isFormer ? pastRole.value : 0,
      named: named * employerValue,
      sector: sector * employerValue,
      subject: subject * employerValue,
      industry: sector * industry,
      sectorServed: shownIn(ask.sectors, "clients", "duties"),
      bestTopic,
      everyTopic: background.reduce((sum, { value }) => sum + value / background.length, 0),
      onlyTopic: onlyTopic * bestTopic,
      topicInOwnWords: shownIn(ask.background, "duties", "past"),
      topicServed: shownIn(ask.background, "clients"),
      readiness: ask.readiness ? shownIn([ask.readiness], "title", "duties", "activity") : 0,
      ownInterest: findings.own?.value ?? 0,
      likeWording,
      doubtLikeness: doubt * likeWording,
      likeChips,
      sureChips: (1 - doubt) * likeChips,
      pastLikeWording: most(passagesAbout(traits, "past"), (passage) => similarity(wording, passage, traits)),
      sharesSubject: Number(
        traits.passages.some(({ subjects }) => subjects.some((one) => wording.subjects.includes(one))),
      ),
      sharesWork: Number(
        passagesAbout(traits, "duties", "past").some(({ work }) => work.some((id) => wording.work.includes(id))),
      ),
      doesWorkNamed: holdsSurely(job, wording.work),
      inSectorNamed: inIndustry(job, wording.sectors).value,
    },
    hurts: {
      rank: 1 - role.rank,
      lacksRole: trade * Math.max(0, PARTLY_MET - Math.max(role.value, pastRole?.value ?? 0)),
      otherWork: Number(isOtherWork && job.occupations.some(([id, sure]) => sure >= SURE && !isAnyOf(id, ALL_PURPOSE))),
      runsOtherFirm:
        isOtherWork && placed && home < PARTLY_MET && role.value < PARTLY_MET ? holdsSurely(job, RUNS_A_FIRM) : 0,
      otherHome: Number(homes.length > 0 && home === 0 && placed),
      sells: ask.kind.id === "supply" || kinship >= PARTLY_MET ? 0 : holdsSurely(job, SELLERS),
      stillInRole: role.role?.isFormer ? role.value : 0,
      // A fintech founder is no use to another who needs fintech investors.
      twin: (trade * (1 - kinship) + part * (1 - role.value)) * isInSubject,
      peerWork: holdsSurely(job, ask.peers.occupations),
      peerIndustry: Number(inIndustry(job, ask.peers.industries).value >= SURE),
      plainLikeness: plain * likeWording,
      echoOutsideRole: trade * echo * (1 - kinship),
      echoOutsideHome: homes.length > 0 ? echo * (1 - home) : 0,
      otherIndustry: sector * Number(industry === 0 && placed && ask.industries.length > 0),
      elsewhere: place && !place.isUnknown ? 1 - place.value : 0,
      otherStage: stage && !stage.isUnknown ? 1 - stage.value : 0,
    },
  };
}

export type Signals = ReturnType<typeof signalsOf>;
