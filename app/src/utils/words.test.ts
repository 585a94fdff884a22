import { expect, test } from "vitest";
import { initialsOf } from "./words";

test.each([
  ["Zoë van der Brandt", "ZB"],
  ["ann lee, PhD", "AL"],
  ["🚀 Émile (Acme)", "É"],
  ["李 明", "李明"],
  ["+47 412 34 567", ""],
])("the initials of %s are %s", (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
