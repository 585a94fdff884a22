import { expect, test } from "vitest";
import { splitTalkingPoint } from "./brief-text";

test.each([
  ["Posted: “Hiring. Ask: me!” Ask: What prompted that?", "Posted: “Hiring. Ask: me!”", "What prompted that?"],
  ["On the CFO role, ask: Who decides?", "On the CFO role", "Who decides?"],
  ["Who else should I talk to?", undefined, "Who else should I talk to?"],
])("%s is split before its question", (point, lead, question) => {
  expect(splitTalkingPoint(point)).toEqual({ lead, question });
});
