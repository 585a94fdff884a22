import { MET, PARTLY_MET } from "../findings/finding";
import { isKindOf, occupations } from "../knowledge/occupations";
import { LEVEL } from "../knowledge/seniority";
import { fieldText } from "../profile-fields";
import { passagesAbout } from "../traits";
import { type Case, isLikeGoal, linkIn } from "./case";
import { compose, type Draft, QUOTE } from "./compose";
import { consequences, quoted, type Slant } from "./wording";

/** Kinds of goal where only someone senior can say yes. */
const NEEDS_AUTHORITY = new Set(["raise", "sell", "partner", "sponsor", "job"]);

const NEARLY_MET = 0.6;

interface Post {
  title: string;
  titleField: string;
  /** The title with the employer, where there is one. */
  post: string;
  criterion: string;
  endings(slant?: Slant): string[];
}

/** What the person does now, in the profile's own words. */
function statedDuties(about: Case, { title, titleField, criterion, endings }: Post): Draft | undefined {
  const { ask, findings, isLikely } = about;
  const duties = passagesAbout(about.traits, "duties");
  const link = linkIn(about, duties);
  const showsRole = findings.role.role !== undefined && findings.role.value >= MET;
  const passage =
    link?.passage ??
    duties.find(
      (one) =>
        (showsRole && (isLikely || !findings.role.role?.plays)) ||
        (isLikeGoal(about, one) && (isLikely || findings.role.value >= PARTLY_MET)),
    );
  const field = passage?.fields[0];
  if (!field) return undefined;
  const bearing = link && `which ${link.isExact ? "covers" : "relates to"} ${link.name}`;
  // Someone in another line of work shares the topic, and that is all that can be said.
  const isOnlyTopic = link && findings.role.role !== undefined && findings.role.value < PARTLY_MET;
  const linked = endings({ subject: null }).map(
    (ending) => bearing && `${bearing}${ending.startsWith("which") ? ending.replace("which", " and") : `, ${ending}`}`,
  );
  return compose(about, {
    kind: "responsibility",
    criterion: link?.topic.label ?? criterion,
    basis: "stated",
    weight: link ? 0.55 + 0.45 * link.value : isLikeGoal(about, passage) ? 0.75 : 0.5,
    fields: [titleField],
    excerpt: { field, topic: link?.topic ?? ask.wording },
    facts: [`As ${title}, lists ${QUOTE}`, `Lists ${QUOTE} as current work`],
    endings: isOnlyTopic
      ? [`${bearing} from your goal`]
      : link && ask.kind.id !== "hire" && ask.kind.id !== "meet"
        ? [...endings({ subject: link.topic }).slice(0, -1), ...linked]
        : link
          ? [...linked, `${bearing} from your goal`]
          : endings(),
  });
}

/** What someone with this title usually does. */
function usualDuties(about: Case, { title, titleField, post, criterion, endings }: Post): Draft | undefined {
  const { ask, traits, findings, isLikely } = about;
  const { role } = findings;
  const titleLink = linkIn(
    about,
    passagesAbout(about.traits, "title"),
    [...ask.background, ...ask.sectors].filter(({ titles }) => titles.length === 0),
  );
  const isInsider = findings.employer !== undefined && findings.employer.value >= MET && !findings.employer.isUnknown;
  // A mussel farmer is a farmer, and still no use to someone who asks for dairy farmers.
  const isBroader =
    role.value < MET &&
    about.ask.occupations.some((id) => isKindOf(id, role.through ?? "")) &&
    findings.background.every(({ value }) => value < PARTLY_MET);
  const serves = role.role?.plays
    ? role.value >= MET && (isInsider || isLikely || role.through !== undefined)
    : role.role
      ? role.value >= (isLikely || isInsider ? PARTLY_MET / 2 : PARTLY_MET) && (isLikely || isInsider || !isBroader)
      : isInsider && ask.kind.id !== "meet";
  if (!serves && !titleLink) return undefined;

  const id = role.through ?? traits.current.occupations[0]?.[0];
  const isSure = traits.current.occupations.some(([held, sure]) => held === id && sure >= MET);
  const occupation = isSure && serves ? occupations.get(id ?? "") : undefined;
  const duty = (traits.current.level >= LEVEL.director && occupation?.leads) || occupation?.duty;
  const bare = [`Works as ${post}`, `Works as ${title}`];
  const common = {
    kind: "responsibility",
    basis: "typical",
    fields: [titleField, post !== title && "company.name"],
  } satisfies Partial<Parameters<typeof compose>[1]>;
  if (!serves && titleLink) {
    const ending = `a title that suggests work on ${titleLink.name}, which your goal concerns`;
    return compose(about, {
      ...common,
      criterion: titleLink.topic.label,
      weight: 0.45 * titleLink.value,
      facts: bare,
      endings: [ending],
    });
  }
  const isUnlisted = !duty && role.role && !role.role.plays && role.value < MET;
  return compose(about, {
    ...common,
    criterion,
    weight: (role.role && !role.role.plays ? 0.62 : 0.45) * role.value,
    facts: duty ? [`As ${post}, would usually ${duty}`, `As ${title}, would usually ${duty}`, ...bare] : bare,
    endings: isUnlisted ? [`a title close to the ${quoted(role.role?.topic ?? ask.gist)} in your goal`] : endings(),
  });
}

export function responsibilityReasons(about: Case): (Draft | undefined)[] {
  const { ask, profile, traits, findings } = about;
  const { role, employer } = findings;
  const titleField = role.passage?.fields[0];
  const title = titleField && fieldText(profile, titleField)?.trim();
  if (!title) return [];
  const company = traits.current.companyKey && profile.company?.name;
  const hasSay =
    !NEEDS_AUTHORITY.has(ask.kind.id) ||
    traits.current.level >= LEVEL.senior ||
    role.through === "angel-investor" ||
    (role.role?.plays !== undefined && role.value >= 0.8);
  const isPlaced = !employer || employer.isUnknown || employer.value >= PARTLY_MET || ask.sectorFocus > 0.8;
  const fits =
    (role.value * role.rank >= MET || (about.isLikely && role.rank >= MET && role.value >= NEARLY_MET)) &&
    hasSay &&
    isPlaced;
  const named = employer?.how === "named" && employer.value >= MET ? employer.criterion : undefined;
  const post: Post = {
    title,
    titleField,
    post: company ? `${title} at ${company}` : title,
    criterion:
      role.criterion || employer?.criterion || findings.background[0]?.criterion || findings.place?.criterion || "",
    endings: (slant) => consequences(about, fits ? "fits" : "helps", { role: role.role, company: named, ...slant }),
  };
  return [statedDuties(about, post), usualDuties(about, post)];
}
