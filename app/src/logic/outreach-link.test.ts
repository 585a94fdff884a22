import { expect, test } from "vitest";
import { outreachLink } from "./outreach-link";

test.each([
  ["email", "ann+seed@example.com", "mailto:ann%2Bseed@example.com"],
  ["email", "a@example.com?bcc=b@example.org&body=x", "mailto:a@example.com%3Fbcc%3Db@example.org%26body%3Dx"],
  ["phone", "+1 (415) 555-0100", "tel:+14155550100"],
  ["phone", "\u202a+44 20 7946\u20110000\u202c", "tel:+442079460000"],
  ["phone", "+44 (0)20 7946 0000", "tel:+442079460000"],
  ["phone", "+1 415 555 0100 ext. 012", "tel:+14155550100,012"],
  ["phone", "+14155550100;ext=12", "tel:+14155550100,12"],
  ["phone", "*21*5550100#", undefined],
  ["phone", "ask reception", undefined],
  ["profile_url", "profiles.example/in/zoë b", "https://profiles.example/in/zo%C3%AB%20b"],
  ["profile_url", "HTTP://Profiles.example/a", "http://profiles.example/a"],
  ["profile_url", " javascript:alert(1)", undefined],
  ["profile_url", "intent://scan/#Intent;end", undefined],
  ["profile_url", "file:///etc/hosts", undefined],
] as const)("the %s %s opens as %s", (type, value, link) => {
  expect(outreachLink({ type, value })).toBe(link);
});
