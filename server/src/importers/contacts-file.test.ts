import { MAX_PEOPLE } from "@networking/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { Refusal } from "../refusal";
import { labelOf, methodsIn } from "./contact";
import { readContactsFile } from "./contacts-file";

const read = (file: string | Uint8Array) => readContactsFile(Buffer.from(file));
const linesOf = async (file: string | Uint8Array) =>
  (await read(file)).contacts.map((one) => [one.fullName, one.title, one.company, ...methodsIn(one)].join("|"));
const vcard = (version: string, ...lines: string[]) =>
  ["BEGIN:VCARD", `VERSION:${version}`, ...lines, "END:VCARD", ""].join("\r\n");

const NOEMI = "Noémi O’Hara|Partner, Tax|Fenn; Wick & Co|noemi@fenn.example";
const TABLE = [
  ["First Name", "Last Name", "Company", "Position", "Email Address"],
  ["Noémi", "O’Hara", "Fenn; Wick & Co", "Partner, Tax", "noemi@fenn.example"],
];
const saved = (separator = ",", lineEnd = "\n") =>
  TABLE.map((cells) => cells.map((cell) => (cell.includes(separator) ? `"${cell}"` : cell)).join(separator)).join(
    lineEnd,
  );

describe("layouts", () => {
  test.each([
    [
      "a connections export",
      'Notes:\n"Some emails may be missing, by choice."\n\nFirst Name,Last Name,URL,Email Address,Company,Position,Connected On\nAnn,Lee,https://net.example/in/ann,,Acme,CFO,01 Jan 2025',
      "Ann Lee|CFO|Acme|https://net.example/in/ann",
    ],
    [
      "Google's, with several values in a cell",
      'First Name,Middle Name,Last Name,Organization Name,Organization Title,Notes,E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Value\nAnn,B,Lee,Acme,CFO,"One, two,\nthree",* Work,a@example.com ::: b@example.com,555-0100 ::: 555-0101',
      "Ann B Lee|CFO|Acme|a@example.com|b@example.com|555-0100|555-0101",
    ],
    [
      "Google's older one",
      "Name,Given Name,Family Name,Organization 1 - Name,Organization 1 - Title,Website 1 - Value\nAnn Lee,Ann,Lee,Acme,CFO,acme.example",
      "Ann Lee|CFO|Acme|https://acme.example",
    ],
    [
      "Outlook's, whose Title is no role and whose fax and assistant are not the person's",
      "Title,First Name,Last Name,Job Title,Business Fax,Assistant's Phone,Mobile Phone,E-mail 2 Address,E-mail Display Name\nDr.,Ann,Lee,,555-0001,555-0002,555-0003,a@example.com,Ann (x@example.com)",
      "Ann Lee|||a@example.com|555-0003",
    ],
    ["a list with no email", "name,phone\nAnn Lee,+14155550100", "Ann Lee|||+14155550100"],
    ["a list whose Title is the role", "Name,Title,Company\nAnn Lee,CFO,Acme", "Ann Lee|CFO|Acme"],
    ["a name in two halves", "Name,Surname\nAnn,Lee", "Ann Lee||"],
    ["a number that a spreadsheet rounded", "Name,Phone,Mobile\nAnn,1.41556E+10,'+14155550100", "Ann|||+14155550100"],
    ["a link that is no web address", "Name,Email,URL\nAnn,none,javascript:alert(1)", "Ann||"],
    [
      "vCard 2.1 in quoted-printable",
      vcard(
        "2.1",
        "FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=5A=6F=C3=\r\n=AB",
        "ORG;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:Caf=E9=\r\n",
        "TEL;CELL:555-0100",
        "TEL;WORK;FAX:555-0101",
      ),
      "Zoë||Café|555-0100",
    ],
    [
      "vCard 3.0, folded, grouped and escaped",
      vcard(
        "3.0",
        "N:Lee;Ann;;Dr.;",
        "ORG:Fenn\\; Wick\\, LLP;Tax",
        "TITLE:Head of\r\n  Tax",
        "item1.URL:http\\://a.example",
      ),
      "Ann Lee|Head of Tax|Fenn; Wick, LLP|http://a.example",
    ],
    [
      "vCard 4.0",
      vcard(
        "4.0",
        "fn:Ann Lee",
        'TEL;VALUE=uri;TYPE="voice,cell";X-NOTE="a:b":tel:+1-415-555-0100',
        "EMAIL:a@example.com",
      ),
      "Ann Lee|||a@example.com|+1-415-555-0100",
    ],
  ])("%s", async (_, file, line) => expect(await linesOf(file)).toEqual([line]));
});

test.each([
  ["commas", saved()],
  ["semicolons", saved(";", "\r\n")],
  ["tabs", saved("\t", "\r")],
  ["a separator line", `sep=;\n${saved(";")}`],
  ["a byte order mark", `\ufeff${saved()}`],
  ["UTF-16", Buffer.from(`\ufeff${saved("\t")}`, "utf16le")],
  ["Windows-1252", Buffer.from(saved().replace("’", "\x92"), "latin1")],
  ["decomposed accents", saved().normalize("NFD")],
  ["capital headings", saved().replace(/.*/, (header) => header.toUpperCase())],
  ["title and empty rows", `Contact,,,,\n\n${saved(",", "\n,,,,\n\n")}\n,,,,\n`],
  ["the header repeated", `${saved()}\n${saved().split("\n")[0]}`],
])("a file saved again with %s gives the same person", async (_, file) => {
  expect(await linesOf(file)).toEqual([NOEMI]);
  expect((await read(file)).skipped).toEqual([]);
});

test("skipped rows are numbered as a spreadsheet shows them, with a reason", async () => {
  const file = 'My list\nName,Company,Notes\nAnn,Acme,"two\nlines"\n\n,,a note\nBob,Fenn, Wick,x\nExported today';
  expect((await read(file)).skipped).toEqual([
    { row: 5, reason: expect.stringContaining("no name") },
    { row: 6, reason: expect.stringContaining("more cells") },
    { row: 7, reason: expect.stringContaining("one cell") },
  ]);
});

test.each(["\n", "\r", "\r\r\n", " \r\n"])(
  "a vCard's soft line breaks hold with %j as its line end",
  async (lineEnd) => {
    const card = vcard("2.1", "FN;QUOTED-PRINTABLE:Zo=", "=C3=AB=", "", "ORG:Acme");
    expect(await linesOf(card.replaceAll("\r\n", lineEnd))).toEqual(["Zoë||Acme"]);
  },
);

test("a group and a card that is cut off are skipped", async () => {
  const file = `${vcard("4.0", "KIND:group", "FN:Friends")}${vcard("3.0", "FN:Ann")}BEGIN:VCARD\r\nFN:Bo`;
  expect(await read(file)).toMatchObject({ contacts: [{ fullName: "Ann" }], skipped: [{ row: 1 }, { row: 3 }] });
});

test.each([
  ["", "empty"],
  ["PK\x03\x04\0\0", "ZIP"],
  [Buffer.from("d0cf11e0a1b11ae1", "hex"), "Excel"],
  ["%PDF-1.7", "PDF"],
  [Buffer.from("89504e470d0a1a0a0000", "hex"), "isn't a text file"],
  ["Name,Price\nWidget,3", "No header row"],
  ["Name,Email\n", "holds no contacts"],
  ['Name,Company,Email\nAnn,Acme,\n"Bob,Acme,\nCy,Acme,', "row 3"],
  ['Name,Company,Email\n"Bob,Acme,\nCy,"Fenn, Wick",', "row 2"],
  [`Name,Email\n${",".repeat(2_000_000)}`, "over 1 MB"],
  [`Name\n${"Ann\n".repeat(MAX_PEOPLE + 1)}`, "50,000 contacts"],
  [`Name,Email\n${",\n".repeat(3 * MAX_PEOPLE)}`, "100,000 rows"],
])("refusal %# names its cause", async (file, cause) => {
  await expect(read(file)).rejects.toThrow(cause);
});

test("any damage to a file gives contacts or a refusal", async () => {
  const samples = [
    saved(),
    saved(";"),
    vcard("2.1", "FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=5A=6F", "TEL:5550100123"),
  ];
  const insertion = fc.oneof(
    fc.constantFrom(
      '"',
      ",",
      ";",
      "\n",
      "\r",
      "=",
      "=\n",
      "\\",
      ":",
      "\0",
      "BEGIN:VCARD\n",
      "CHARSET=hz-gb-2312",
      "http://[",
    ),
    fc.string({ unit: "binary" }),
  );
  const edits = fc.array(fc.tuple(fc.nat(200), fc.nat(5), insertion, fc.constantFrom(1, 1, 1, 3000)), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...samples), edits, async (sample, changes) => {
      const file = changes.reduce(
        (text, [at, cut, added, times]) => text.slice(0, at) + added.repeat(times) + text.slice(at + cut),
        sample,
      );
      await read(file).then(
        ({ contacts }) => expect(contacts.every(labelOf)).toBe(true),
        (error) => expect(error).toBeInstanceOf(Refusal),
      );
    }),
    { seed: 6, numRuns: 600 },
  );
});
