import { z } from "zod";
import { Refusal } from "../refusal";

/** The sort key and the id of a page's last item. */
type Position = [string, string];

export function readCursor(cursor?: string): Position | undefined {
  if (!cursor) return undefined;
  const { data } = z.tuple([z.string(), z.uuid()]).safeParse(Buffer.from(cursor, "base64url").toString().split("|"));
  if (!data) throw new Refusal("invalid", "That cursor isn't one of this server's", "cursor");
  return data;
}

/** Takes up to `limit + 1` items: the extra one only shows that there is another page. */
export function pageOf<Item>(items: Item[], limit: number, positionOf: (item: Item) => Position) {
  const last = items.length > limit ? items[limit - 1] : undefined;
  const nextCursor = last ? Buffer.from(positionOf(last).join("|")).toString("base64url") : null;
  return { items: items.slice(0, limit), nextCursor };
}
