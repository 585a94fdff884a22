import { describe, expect, test } from "vitest";
import { fixedMatching } from "../../testing";
import { crowd, hold, matchingByTitle, namesIn, userWithGoal } from "../../testing/scenario";
import { GenerationError } from "../matching/types";
import { DAY, HOUR } from "../time";

/** A Scorer whose explanation of each match passes through `revise`. */
function revising(revise) {
  const matching = matchingByTitle();
  const { explain } = matching.scorer;
  matching.scorer.explain = async (goal, shortlist) => (await explain(goal, shortlist)).map(revise);
  return matching;
}

describe("a batch", () => {
  test("shows a fit of 58 for scores of 1, 0.5 and 0, with the person and the evidence", async () => {
    const { feed, goal } = await userWithGoal({ contacts: { ann: 1 }, matching: fixedMatching() });
    expect(await feed()).toMatchObject({
      batchDate: "2027-03-01",
      recommendations: [
        {
          goalId: goal.id,
          fitScore: 58,
          source: "contact",
          status: "new",
          person: { fullName: "ann", currentRole: "Investor 1" },
          reasons: [{ evidence: [{ field: "currentRole", quote: "Investor 1", source: "device" }] }],
        },
      ],
    });
  });

  test("holds the best ten, and nobody under 40", async () => {
    const many = await userWithGoal({ contacts: crowd("c", 25, 90) });
    expect(namesIn(await many.feed())).toEqual(Object.keys(crowd("c", 10, 90)));
    const few = await userWithGoal({ contacts: { under: 39, just: 40 } });
    expect(namesIn(await few.feed())).toEqual(["just"]);
  });

  test("is made once, however many requests race, and stays through edits and imports", async () => {
    const { server, user, goal, feed, sync, batchDates } = await userWithGoal({ contacts: crowd("c", 3, 70) });
    const [first, ...others] = await Promise.all([feed(), feed(), feed("2027-03-01"), feed()]);
    await sync({ better: 99 });
    await server.runJobs();
    const edited = await user.call("PATCH", `/goals/${goal.id}`, { description: "Something else entirely" });
    expect(edited).toMatchObject({ lastBatchDate: "2027-03-01", todayCount: 3 });
    for (const later of [...others, await feed("2027-03-01")]) expect(later).toEqual(first);
    expect(await batchDates()).toHaveLength(1);
  });

  test("brings those not yet shown the next day, then those shown longest ago", async () => {
    const { server, feed } = await userWithGoal({ contacts: { ...crowd("c", 14, 90), weak: 59 } });
    await feed();
    server.clock.advance(DAY);
    expect(namesIn(await feed()).join()).toBe("c1,c2,c3,c4,c5,c6,c11,c12,c13,c14");
    server.clock.advance(DAY);
    expect(namesIn(await feed())).toEqual(Object.keys(crowd("c", 10, 90)));
  });

  test("is not made for an archived goal", async () => {
    const { user, goal, feed } = await userWithGoal({ contacts: { ann: 70 } });
    await user.call("PATCH", `/goals/${goal.id}`, { status: "archived" });
    expect((await feed("2027-03-01")).recommendations).toEqual([]);
  });
});

describe("reasons", () => {
  const invented = (reason) => ({ ...reason, evidence: [{ ...reason.evidence[0], quote: "Astronaut" }] });

  test("ungrounded ones go, and at most four stay", async () => {
    const matching = revising((match) => {
      const [real] = match.reasons;
      return { ...match, reasons: [invented(real), ...Array(5).fill(real)] };
    });
    const [{ reasons }] = (await (await userWithGoal({ contacts: { ann: 70 }, matching })).feed()).recommendations;
    expect(reasons.map(({ evidence }) => evidence[0].quote)).toEqual(Array(4).fill("Investor 70"));
  });

  test("people left with none give their places to the next, however many they are", async () => {
    const matching = revising((match) =>
      match.scores.role > 0.7 ? { ...match, reasons: match.reasons.map(invented) } : match,
    );
    const { feed } = await userWithGoal({ contacts: { ...crowd("x", 20, 99), ...crowd("c", 12, 70) }, matching });
    expect(namesIn(await feed())).toEqual(Object.keys(crowd("c", 10, 70)));
  });

  test("scores revised while explaining decide the order and the floor", async () => {
    const matching = revising((match) => {
      const share = 1.2 - match.scores.role;
      return { ...match, scores: { role: share, experience: share, company: share } };
    });
    const { feed } = await userWithGoal({ contacts: { was90: 90, was70: 70, was50: 50 }, matching });
    expect(namesIn(await feed())).toEqual(["was50", "was70"]);
  });

  test("a Scorer that fails says so, and the next request succeeds", async () => {
    let isDown = true;
    const matching = revising((match) => {
      if (isDown) throw new GenerationError("malformed twice");
      return match;
    });
    const { user, goal, feed } = await userWithGoal({ contacts: { ann: 70 }, matching });
    const { body } = await user.send("GET", `/recommendations?goalId=${goal.id}`);
    expect(body.error).toEqual({ code: "generation_failed", message: "Couldn't generate, try again" });
    isDown = false;
    expect(namesIn(await feed())).toEqual(["ann"]);
  });
});

describe("new people", () => {
  const strangers = crowd("n", 2, 95);

  test("follow the contacts while fewer than five of those are strong", async () => {
    const four = await (await userWithGoal({ contacts: crowd("c", 5, 63), strangers })).feed();
    expect(namesIn(four).join()).toBe("c1,c2,c3,c4,c5,n1,n2");
    expect(four.recommendations.at(-1).source).toBe("new");
    const five = await userWithGoal({ contacts: crowd("c", 5, 64), strangers });
    expect(namesIn(await five.feed()).join()).toBe("c1,c2,c3,c4,c5");
  });

  test("come once an exclusion leaves fewer than five", async () => {
    const { server, feed, act } = await userWithGoal({ contacts: crowd("c", 5, 64), strangers });
    await act((await feed()).recommendations[0], "dismissed");
    server.clock.advance(DAY);
    expect(namesIn(await feed()).join()).toBe("c2,c3,c4,c5,n1,n2");
  });

  test("come once explaining leaves fewer than five", async () => {
    const matching = revising((match) => (match.scores.role === 0.6 ? { ...match, reasons: [] } : match));
    const { feed } = await userWithGoal({ contacts: crowd("c", 5, 64), strangers, matching });
    expect(namesIn(await feed()).join()).toBe("c1,c2,c3,c4,n1,n2");
  });

  test.each(["/me", "/goals/:id"])("stay away when the toggle at %s is off", async (path) => {
    const { user, goal, feed } = await userWithGoal({ contacts: { ann: 70 }, strangers });
    await user.call("PATCH", path.replace(":id", goal.id), { includeNewPeople: false });
    expect(namesIn(await feed())).toEqual(["ann"]);
  });

  test("are never contacts, even when added after the batch was made", async () => {
    const { user, feed } = await userWithGoal({ contacts: { n2: 94 }, strangers });
    const sources = async () => (await feed()).recommendations.map((card) => `${card.person.fullName} ${card.source}`);
    expect(await sources()).toEqual(["n2 contact", "n1 new"]);
    await user.call("POST", `/people/${(await feed()).recommendations[1].personId}/contact`, {});
    expect(await sources()).toEqual(["n1 contact", "n2 contact"]);
  });

  test("stay dismissed, also after they are imported as contacts", async () => {
    const { server, feed, act, sync } = await userWithGoal({ strangers });
    await act((await feed()).recommendations[0], "dismissed");
    server.clock.advance(DAY);
    expect(namesIn(await feed())).toEqual(["n2"]);
    await sync({ n1: 95 });
    await server.runJobs();
    server.clock.advance(DAY);
    expect(namesIn(await feed())).toEqual(["n2"]);
  });
});

describe("card actions", () => {
  const contacts = { ann: 80, bo: 70 };

  test("a dismissed person leaves this goal for good, but not other goals", async () => {
    const { server, user, feed, act } = await userWithGoal({ contacts });
    const [ann] = (await feed()).recommendations;
    expect(await act(ann, "dismissed", "Retired")).toMatchObject({ status: "dismissed", dismissReason: "Retired" });
    expect(namesIn(await feed())).toEqual(["bo"]);
    expect((await user.call("GET", "/goals")).goals[0].todayCount).toBe(1);
    for (let weeks = 0; weeks < 6; weeks += 3) {
      server.clock.advance(21 * DAY);
      expect(namesIn(await feed())).toEqual(["bo"]);
    }
    const other = await user.call("POST", "/goals", { description: "Another goal entirely" });
    expect(namesIn(await user.call("GET", `/recommendations?goalId=${other.id}`))).toEqual(["ann", "bo"]);
  });

  test("undoing a dismissal brings the card back as it was", async () => {
    const { feed, act } = await userWithGoal({ contacts });
    const before = await feed();
    await act(before.recommendations[0], "dismissed", "A slip");
    await act(before.recommendations[0], "new");
    expect(await feed()).toEqual(before);
  });

  test("a contacted person is hidden for 30 days, which a repeated request does not extend", async () => {
    const { server, feed, act } = await userWithGoal({ contacts });
    const [ann] = (await feed()).recommendations;
    await act(ann, "contacted");
    server.clock.advance(29 * DAY + HOUR);
    await act(ann, "contacted");
    expect(namesIn(await feed())).toEqual(["bo"]);
    server.clock.advance(DAY);
    const [again] = (await feed()).recommendations;
    expect(again).toMatchObject({ personId: ann.personId, status: "new" });
    await act(again, "contacted");
    server.clock.advance(DAY);
    expect(namesIn(await feed())).toEqual(["bo"]);
  });

  test("a saved person is in Saved once, and gives up their daily place until unsaved", async () => {
    const { server, feed, saved, act } = await userWithGoal({ contacts });
    await feed();
    server.clock.advance(DAY);
    const [ann] = (await feed()).recommendations;
    await act(ann, "saved");
    server.clock.advance(DAY);
    expect([namesIn(await feed()), namesIn(await saved())]).toEqual([["bo"], ["ann"]]);
    await act(ann, "new");
    server.clock.advance(DAY);
    expect([namesIn(await feed()), namesIn(await saved())]).toEqual([["ann", "bo"], []]);
  });

  test("a dismissal queued offline yesterday also removes today's card", async () => {
    const { server, feed, act } = await userWithGoal({ contacts });
    const [ann] = (await feed()).recommendations;
    server.clock.advance(DAY);
    await feed();
    await act(ann, "dismissed");
    expect(namesIn(await feed())).toEqual(["bo"]);
  });

  test("a dismissal during the making of a batch counts", async () => {
    const { server, feed, act } = await userWithGoal({ contacts });
    const [ann] = (await feed()).recommendations;
    server.clock.advance(DAY);
    const explaining = hold(server.context.matching.scorer, "explain");
    const next = feed();
    await explaining.reached;
    await act(ann, "dismissed");
    explaining.release();
    expect(namesIn(await next)).toEqual(["bo"]);
  });

  test("a person's own page has their latest card for each active goal", async () => {
    const { server, user, goal, feed } = await userWithGoal({ contacts });
    await feed();
    server.clock.advance(DAY);
    const [ann] = (await feed()).recommendations;
    const cards = async () => (await user.call("GET", `/people/${ann.personId}/recommendations`)).recommendations;
    expect(await cards()).toEqual([ann]);
    await user.call("PATCH", `/goals/${goal.id}`, { status: "archived" });
    expect(await cards()).toEqual([]);
  });
});

describe("an empty feed", () => {
  test.each([
    ["no_contacts", {}],
    ["no_new_people_source", { contacts: { ann: 10 } }],
    ["no_match", { contacts: { ann: 10 }, strangers: { bo: 10 } }],
  ])("names the cause %s", async (emptyCause, scenario) => {
    const { feed } = await userWithGoal(scenario);
    expect(await feed()).toEqual({ batchDate: "2027-03-01", recommendations: [], emptyCause });
  });

  test("says when too few contacts have a known role", async () => {
    const { server, user, feed } = await userWithGoal({ contacts: { ann: 10 } });
    const contacts = ["Bo Ek", "Cy Orr"].map((fullName) => ({ deviceContactId: fullName, fullName }));
    await user.call("POST", "/contacts/sync", { installationId: "phone", contacts });
    await server.runJobs();
    expect((await feed()).emptyCause).toBe("few_known_roles");
  });

  test("is not stored, so adding chips works the same day", async () => {
    const { user, goal, feed } = await userWithGoal({ contacts: { ann: 70 } });
    await user.call("PATCH", `/goals/${goal.id}`, { criteria: { exclude: ["Lawyer"] } });
    expect((await feed()).emptyCause).toBe("no_criteria");
    await user.call("PATCH", `/goals/${goal.id}`, { criteria: { roles: ["Angel"] } });
    expect(namesIn(await feed())).toEqual(["ann"]);
  });

  test("waits for an import's first enrichment pass", async () => {
    const { server, feed, sync } = await userWithGoal({ contacts: { ann: 70 } });
    await sync({ bo: 80 });
    expect((await feed()).emptyCause).toBe("enriching");
    await server.runJobs();
    expect(namesIn(await feed())).toEqual(["bo", "ann"]);
  });
});
