import type { Api, User } from "@networking/core";
import type { z } from "zod";
import type { Context } from "../context";

type Parsed<E, Part extends string> = E extends Record<Part, infer Schema> ? z.output<Schema> : undefined;

/** A request that has passed its endpoint's checks. */
export type Call<E> = {
  context: Context;
  /** The path's `:id`, which may be any text: look it up among the user's own rows. */
  id: string;
  query: Parsed<E, "query">;
  body: E extends { upload: true } ? Buffer : Parsed<E, "body">;
} & (E extends { open: true } ? unknown : { user: User; token: string });

type Answer<E> = E extends { reply: infer Schema } ? Promise<z.output<Schema>> : Promise<void>;

/** A handler for each call in core's `api` table. A route file exports its share, `satisfies Partial<Routes>`. */
export type Routes = { [Name in keyof Api]: (call: Call<Api[Name]>) => Answer<Api[Name]> };
