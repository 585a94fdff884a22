import { sql } from "kysely";
import { belongsTo, indexer, type Migration, primary, required } from "./parts";

export const createAccounts: Migration = async (schema) => {
  const index = indexer(schema);

  await schema
    .createTable("users")
    .addColumn("id", "text", primary)
    .addColumn("email", "text", required)
    .addColumn("passwordHash", "text")
    .addColumn("googleSubject", "text", (column) => column.unique())
    .addColumn("displayName", "text")
    .addColumn("createdAt", "text", required)
    .addColumn("dailyTime", "text", required)
    .addColumn("timeZone", "text", required)
    .addColumn("notificationsOn", "integer", required)
    .addColumn("includeNewPeople", "integer", required)
    .addColumn("onboardingDone", "integer", required)
    .addColumn("dataEpoch", "integer", required)
    .execute();
  // Nobody has proved that they own a password account's address, so it must not lock out the Google user who does.
  await schema
    .createIndex("usersByEmail")
    .on("users")
    .column("email")
    .unique()
    .where(sql.ref("passwordHash"), "is not", null)
    .execute();

  await schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", primary)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("lastUsedAt", "text", required)
    .execute();
  await index("sessionsByUser", "sessions", ["userId"]);

  await schema
    .createTable("passwordAttempts")
    .addColumn("emailHash", "text", primary)
    .addColumn("count", "integer", required)
    .addColumn("expiresAt", "text", required)
    .execute();

  await schema
    .createTable("goals")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("title", "text", required)
    .addColumn("description", "text", required)
    .addColumn("criteria", "text", required)
    .addColumn("parsed", "text", required)
    .addColumn("includeNewPeople", "integer", required)
    .addColumn("status", "text", required)
    .addColumn("createdAt", "text", required)
    .addColumn("updatedAt", "text", required)
    .addColumn("lastBatchDate", "text")
    .addColumn("nextBatchAt", "text", required)
    .execute();
  await index("goalsByUser", "goals", ["userId"]);
  await index("goalsByDueTime", "goals", ["status", "nextBatchAt", "userId"]);

  await schema
    .createTable("deletedGoals")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("id", "text", required)
    .addPrimaryKeyConstraint("deletedGoalsByUser", ["userId", "id"])
    .execute();
};
