import { describe, expect, it } from "vitest";
import { readTitle } from "../reading/title";
import { phraseKey, tokenize } from "../text/words";
import { employerList } from "./employers";
import { functionList, kindList } from "./goal-kinds";
import { industries, industryList, industryNames } from "./industries";
import { occupationList, occupations } from "./occupations";
import { areaList, readPlace } from "./places";
import { rankWords } from "./seniority";
import { subjectList } from "./subjects";

const repeated = (values) => values.filter((value, at) => values.indexOf(value) !== at);
const missingFrom = (known, ids) => ids.filter((id) => id !== undefined && !known.has(id));

describe("the knowledge files", () => {
  it("give each entry its own id", () => {
    expect(repeated(occupationList.map(({ id }) => id))).toEqual([]);
    expect(repeated(industryList.map(({ id }) => id))).toEqual([]);
  });

  it("refer only to occupations that exist", () => {
    const ids = [
      ...occupationList.flatMap(({ is, near }) => [is, ...near]),
      ...industryList.flatMap(({ buyers }) => buyers),
      ...kindList.flatMap(({ servedBy }) => servedBy),
      ...functionList.flatMap((entry) => Object.keys(entry.occupations)),
    ];
    expect(missingFrom(occupations, ids)).toEqual([]);
  });

  it("refer only to industries that exist", () => {
    const ids = [
      ...occupationList.flatMap((entry) => [entry, ...entry.at].flatMap((one) => one.industries)),
      ...industryList.flatMap(({ parent, near }) => [parent, ...near]),
      ...employerList.map(({ industry }) => industry),
      ...functionList.flatMap((entry) => entry.industries),
    ];
    expect(missingFrom(industries, ids)).toEqual([]);
  });

  it("name a listed employer as each parent company", () => {
    const parents = employerList.map(({ partOf }) => partOf);
    expect(missingFrom(new Set(employerList.map(({ name }) => name)), parents)).toEqual([]);
  });

  it("give a title one meaning, unless the employer decides it", () => {
    const owners = new Map();
    const clashes = occupationList.flatMap(({ id, titles, heads, areas }) =>
      [...titles, ...heads, ...areas].flatMap((phrase) => {
        const owner = owners.get(phraseKey(phrase)) ?? id;
        owners.set(phraseKey(phrase), owner);
        return owner === id ? [] : [`${id}: ${phrase} (${owner})`];
      }),
    );
    expect(clashes).toEqual([]);
  });

  it("make no occupation of a word that any trade uses as a rank", () => {
    const ranks = [
      "manager",
      "director",
      "head",
      "lead",
      "partner",
      "associate",
      "coordinator",
      "officer",
      "senior",
      "chief",
    ];
    for (const rank of ranks) {
      expect(rankWords.exact(tokenize(rank))).not.toEqual([]);
      expect([rank, readTitle(tokenize(rank), []).occupations]).toEqual([rank, []]);
    }
  });

  it("read each chip label back to its own entry", () => {
    const lost = occupationList.filter(
      ({ id, name }) => !readTitle(tokenize(name), []).occupations.some(([read]) => read === id),
    );
    expect(lost.map(({ id }) => id)).toEqual([]);
    const unnamed = industryList.filter(({ id, name }) => !industryNames.meaningsIn(tokenize(name)).includes(id));
    expect(unnamed.map(({ id }) => id)).toEqual([]);
  });

  it("keep duties short enough for a reason, with no stop", () => {
    const duties = occupationList.flatMap(({ duty, leads }) => (leads ? [duty, leads] : [duty]));
    expect(duties.filter((duty) => duty.length > 60 || duty.endsWith("."))).toEqual([]);
  });

  it("give each subject several terms", () => {
    expect(subjectList.filter(({ terms }) => terms.length < 3)).toEqual([]);
  });

  it("build areas from places that the gazetteer has", () => {
    const names = areaList.flatMap(({ of, around }) => (around ? [around] : of));
    expect(names.filter((name) => readPlace(name).length === 0)).toEqual([]);
    expect(
      areaList.filter(({ around }) => around && !readPlace(around)[0]?.circle).map(({ around }) => around),
    ).toEqual([]);
  });
});
