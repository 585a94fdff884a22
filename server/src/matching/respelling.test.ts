import { expect, it } from "vitest";
import { companyKey, isSameTitle, isSharedCompany } from "./respelling";

it.each([
  ["Sr. Engineer", "Senior Engineer", true],
  ["SVP, Sales", "Senior Vice President of Sales", true],
  ["CEO & Founder", "Founder and Chief Executive Officer", true],
  ["VP Sales", "SVP Sales", false],
  ["VP Sales", "CRO", false],
  ["Engineer II", "Engineer III", false],
  ["部長", "課長", false],
])("%s and %s are the same title: %s", (one, other, isSame) => {
  expect(isSameTitle(one, other)).toBe(isSame);
});

it("compares companies without their legal form", () => {
  expect(companyKey("Acme, Inc.")).toBe(companyKey("The ACME Company"));
  expect(companyKey("Acme Health")).not.toBe(companyKey("Acme"));
});

it("takes no stand-in for a company as one that people share", () => {
  expect(["Self-employed", "Freelance", "Stealth Startup", "-", "Acme"].filter(isSharedCompany)).toEqual(["Acme"]);
});
