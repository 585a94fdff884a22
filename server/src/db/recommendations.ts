import type { Db } from "./connection";

export async function countCardsByGoal(_db: Db, _userId: string, _day: string): Promise<Map<string, number>> {
  return new Map();
}
