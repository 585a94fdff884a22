import { describe, expect, it } from "vitest";
import { profileOf } from "../../../testing/profiles";
import { LEVEL } from "../knowledge/seniority";
import { packTraits, unpackTraits } from "../traits";
import { traitsWithoutVectors } from "./profile";

const read = (...facts) => traitsWithoutVectors(profileOf(...facts));
const sure = (readings) => readings.filter(([, strength]) => strength >= 0.75).map(([id]) => id);

describe("reading a profile", () => {
  it.each([
    ["Partner", "Northbeam Ventures", "venture-investor", "lawyer"],
    ["Partner", "Harlow & Dunn LLP Solicitors", "lawyer", "venture-investor"],
    ["CIO", "Lakeside Teachers Pension Fund", "institutional-investor", "it"],
    ["CIO", "Lakeside General Hospital", "it", "institutional-investor"],
    ["Assistant to the CFO", "Acme", "executive-assistant", "finance"],
    ["Vice President, Sales", "Acme", "sales", "chief-executive"],
    ["Recruiter - Nurses & Doctors", "Acme", "recruiter", "doctor"],
    ["VP Marketing", "Northbeam Ventures", "marketing", "venture-investor"],
    ["Directrice des ventes", "Acme", "sales", "chief-executive"],
  ])("%s at %s is %s and no %s", (title, company, is, isNot) => {
    const held = sure(read(title, company).current.occupations);
    expect(held).toContain(is);
    expect(held).not.toContain(isNot);
  });

  it("tells a job left behind from one held", () => {
    const { current, past } = read("Florist | Former midwife", "Petals");
    expect([sure(current.occupations), sure(past[0].occupations)]).toEqual([["florist"], ["midwife"]]);
  });

  it.each([
    ["Marketing Intern", LEVEL.trainee],
    ["Sr. Accountant", LEVEL.senior],
    ["Director of Student Support", LEVEL.director],
    ["SVP Finance", LEVEL.vp],
    ["CISO", LEVEL.chief],
  ])("ranks %s", (title, level) => {
    expect(read(title, "Acme").current.level).toBe(level);
  });

  it("does not take a company for its clients", () => {
    const { industries } = read("CEO", "Wardly", {
      company: { description: "Rostering software for hospitals" },
    }).current;
    expect(sure(industries)).not.toContain("hospitals");
  });

  it("knows a well-known employer's units from its namesakes", () => {
    expect(read("Analyst", "Stripe Europe Ltd").current.employers).toEqual(["Stripe"]);
    expect(read("Owner", "Stripe & Dot Painting").current.employers).toEqual([]);
  });

  it.each([
    ["Fort Worth, TX", "US.TX"],
    ["Portland, Maine", "US.ME"],
    ["Greater Chicago Area", "US.IL"],
    ["London, Ontario", "CA.08"],
    ["Leeds, England", "GB.ENG"],
  ])("places %s", (location, state) => {
    expect(read("CEO", "Acme", { location }).place?.state).toBe(state);
  });

  it("stores traits without loss", () => {
    const traits = {
      ...read("CEO", "Acme\nLtd", { company: { sizeRange: "10001+" } }),
      vectors: Int8Array.of(10, -3, 10),
    };
    expect(unpackTraits(packTraits(traits))).toEqual(traits);
  });
});
