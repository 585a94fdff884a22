import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { directoryProvider, readDirectory } from "./directory";
import type { Lookup, ProviderProfile } from "./types";

test("bad lines are reported by number, the rest load, and a later line replaces its ref", async () => {
  const folder = mkdtempSync(join(tmpdir(), "directory-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const lines = [
    '\ufeff{"ref":"a","fullName":"Ann"}',
    "{oops",
    "",
    '{"ref":"b"}',
    '{"ref":"c","fullName":"Cy","currentRole":" ","emails":null,"company":{"name":"Acme"}}',
    '{"ref":"a","fullName":"Ann Lee"}',
  ];
  writeFileSync(join(folder, "people.jsonl"), lines.join("\r\n"));
  const problems: string[] = [];
  expect(await readDirectory(join(folder, "people.jsonl"), (problem) => problems.push(problem))).toEqual([
    { ref: "a", fullName: "Ann Lee" },
    { ref: "c", fullName: "Cy", company: { name: "Acme", news: [] } },
  ]);
  expect(problems).toEqual([expect.stringMatching(/line 2 .*not JSON/), expect.stringMatching(/line 4 .*fullName/)]);
});

const listed = (...values: string[]) => values.map((value) => ({ value, verified: false }));
const at = (name: string) => ({ name, news: [] });
const PROFILES: ProviderProfile[] = [
  {
    ref: "alex",
    fullName: "Alex Kim",
    company: at("Globex"),
    profileUrl: "https://net.example/in/alex",
    emails: listed("alex@globex.example", "info@globex.example"),
    phones: listed("+1 415 555 0100"),
  },
  { ref: "sam1", fullName: "Sam Roe", company: at("Initech") },
  { ref: "sam2", fullName: "Sam Roe", company: at("Initech") },
];

test.each<[Partial<Lookup>, string | undefined]>([
  [{ emails: ["Alex@Globex.example"] }, "alex"],
  [{ profileUrls: ["http://www.net.example/in/alex/"] }, "alex"],
  [{ fullName: "Alex", phones: ["+14155550100"] }, "alex"],
  [{ phones: ["+14155550100"] }, "alex"],
  [{ fullName: "alex kim", company: "Globex Corp." }, "alex"],
  [{ ref: "alex", fullName: "Alex Kim", company: "Acme" }, "alex"],
  [{ fullName: "Alex Kim" }, undefined],
  [{ fullName: "Alex Kim", company: "Acme" }, undefined],
  [{ fullName: "Alex Kim", company: "Globex", profileUrls: ["https://net.example/in/alex-2"] }, undefined],
  [{ fullName: "Bob Ray", phones: ["+14155550100"], emails: ["info@globex.example"] }, undefined],
  [{ fullName: "Sam Roe", company: "Initech" }, undefined],
])("looking up %j finds %s", async (person, ref) => {
  const found = await directoryProvider(PROFILES).lookUp({ emails: [], phones: [], profileUrls: [], ...person });
  expect(found?.ref).toBe(ref);
});
