import { expect, test } from "vitest";
import { createLog } from "./log";

function logged(err: unknown): string {
  const lines: string[] = [];
  createLog("info", { write: (line) => lines.push(line) }).error({ err }, "Failed");
  return lines.join("");
}

test("an error is logged by its kind, code and place, and never by its words", () => {
  const line = logged(Object.assign(new RangeError("No row for Mira\n    at Northbeam"), { code: "E_ROW" }));
  expect(JSON.parse(line).err).toEqual({
    type: "RangeError",
    code: "E_ROW",
    frames: expect.stringContaining("log.test.ts"),
  });
  expect(line).not.toMatch(/Mira|Northbeam/);
});

test("an error's first words stay out when it is reworded later", () => {
  const error = new Error("Nothing could be found for Mira");
  expect(error.stack).toContain("Mira");
  error.message = "Lookup failed";
  expect(logged(error)).not.toContain("Mira");
});

test.each([null, "Mira", { name: "Mira" }])("a thrown %j is logged by its type alone", (thrown) => {
  expect(JSON.parse(logged(thrown)).err).toEqual({ type: typeof thrown });
});
