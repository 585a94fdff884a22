import { belongsTo, indexer, type Migration, primary, required } from "./parts";

export const createFeed: Migration = async (schema) => {
  const aboutPerson = (table: string) =>
    schema
      .createTable(table)
      .addColumn("id", "text", primary)
      .addColumn("userId", "text", belongsTo("users"))
      .addColumn("personId", "text", belongsTo("people"));

  await aboutPerson("recommendations")
    .addColumn("goalId", "text", belongsTo("goals"))
    .addColumn("batchDate", "text", required)
    .addColumn("position", "integer", required)
    .addColumn("verdict", "text", required)
    .addColumn("deviceFacts", "text", required)
    .addColumn("status", "text", required)
    .addColumn("statusSince", "text", required)
    .addColumn("dismissReason", "text")
    .addUniqueConstraint("oneBatchPerGoalAndDay", ["goalId", "batchDate", "position"])
    .execute();

  await aboutPerson("briefs")
    .addColumn("goalId", "text", (column) => column.references("goals.id").onDelete("set null"))
    .addColumn("meetingType", "text", required)
    .addColumn("meetingDate", "text")
    .addColumn("content", "text", required)
    .addColumn("deviceFacts", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();

  await aboutPerson("outreach").addColumn("method", "text", required).addColumn("at", "text", required).execute();

  const index = indexer(schema);
  await index("recommendationsByUser", "recommendations", ["userId", "batchDate"]);
  await index("recommendationsByPerson", "recommendations", ["personId"]);
  await index("briefsByUser", "briefs", ["userId", "createdAt"]);
  await index("briefsByPerson", "briefs", ["personId"]);
  await index("briefsByGoal", "briefs", ["goalId"]);
  await index("outreachByUser", "outreach", ["userId", "at"]);
  await index("outreachByPerson", "outreach", ["personId"]);
};
