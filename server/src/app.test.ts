import { expect, test } from "vitest";
import { testServer } from "../testing";

test("an unknown address gets the API's refusal shape", async () => {
  const user = await (await testServer()).signUp();
  expect(await user.send("GET", "/nowhere")).toMatchObject({ status: 404, body: { error: { code: "not_found" } } });
});
