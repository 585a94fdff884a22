// Fails if the app names a colour anywhere but in its theme.
import { readdirSync, readFileSync } from "node:fs";
import { join, relative } from "node:path";
import { APP_DIR } from "./expo.mjs";
import { ROOT } from "./run.mjs";

const COLOR_LITERAL = new RegExp(
  [
    /["'`][^"'`]*#(?:[\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})\b/,
    /\b(?:rgba?|hsla?|hwb)\(/,
    /color\w*\s*[:=]\s*\{?["'](?:black|white|gr[ae]y|silver|red|orange|yellow|green|blue|navy|purple|pink|brown)["']/,
  ]
    .map(({ source }) => source)
    .join("|"),
  "i",
);

const sourceDir = join(APP_DIR, "src");
const files = [
  ...readdirSync(APP_DIR).map((name) => join(APP_DIR, name)),
  ...readdirSync(sourceDir, { recursive: true, encoding: "utf8" }).map((name) => join(sourceDir, name)),
].filter((file) => /(?<!\.test)\.tsx?$/.test(file) && !file.startsWith(join(sourceDir, "theme")));

const strays = files.flatMap((file) =>
  readFileSync(file, "utf8")
    .split("\n")
    .flatMap((line, index) =>
      COLOR_LITERAL.test(line) ? [`${relative(ROOT, file)}:${index + 1}: ${line.trim()}`] : [],
    ),
);

if (strays.length > 0) {
  console.error(`Colours belong in app/src/theme:\n${strays.join("\n")}`);
  process.exit(1);
}
console.log(`No colour outside the theme in ${files.length} files.`);
