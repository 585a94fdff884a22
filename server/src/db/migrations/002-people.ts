import { belongsTo, indexer, type Migration, primary, required } from "./parts";

export const createPeople: Migration = async (schema, { bytes }) => {
  const index = indexer(schema);

  await schema
    .createTable("networks")
    .addColumn("userId", "text", (column) => belongsTo("users")(column).primaryKey())
    .addColumn("version", "text", required)
    .addColumn("importedAt", "text")
    .addColumn("region", "text")
    .execute();

  await schema
    .createTable("people")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("isContact", "integer", required)
    .addColumn("enrichment", "text", required)
    .addColumn("enrichedAt", "text")
    .addColumn("failures", "integer", required)
    .addColumn("nextLookupAt", "text")
    .addColumn("lease", "text")
    .addColumn("isListed", "integer", required)
    .addColumn("sortKey", "text", required)
    .addColumn("searchText", "text", required)
    .addColumn("details", "integer", required)
    .addColumn("notes", "text")
    .addColumn("facts", "text", required)
    .execute();
  // A search and a count of progress each read one index and never the table.
  await index("peopleByName", "people", ["userId", "isListed", "sortKey", "id", "details", "searchText"]);
  await index("peopleByState", "people", ["userId", "isListed", "enrichment", "details"]);
  await index("peopleByDueTime", "people", ["nextLookupAt"]);

  await schema
    .createTable("personKeys")
    .addColumn("userId", "text", required)
    .addColumn("key", "text", required)
    .addColumn("personId", "text", belongsTo("people"))
    .addPrimaryKeyConstraint("personKeysByKey", ["userId", "key", "personId"])
    .execute();
  await index("personKeysByPerson", "personKeys", ["personId"]);

  await schema
    .createTable("personTraits")
    .addColumn("personId", "text", (column) => belongsTo("people")(column).primaryKey())
    .addColumn("digest", "text", required)
    .addColumn("traits", bytes, required)
    .execute();

  await schema
    .createTable("changeEvents")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("personId", "text", belongsTo("people"))
    .addColumn("type", "text", required)
    .addColumn("source", "text", required)
    .addColumn("installationId", "text")
    .addColumn("isHidden", "integer", required)
    .addColumn("oldValue", "text")
    .addColumn("newValue", "text", required)
    .addColumn("news", "text")
    .addColumn("detectedAt", "text", required)
    .addColumn("isRead", "integer", required)
    .addColumn("relevance", "text", required)
    .addColumn("relevanceOf", "text", required)
    .execute();
  await index("changeEventsByTime", "changeEvents", ["userId", "detectedAt", "id"]);
  await index("changeEventsByPerson", "changeEvents", ["personId"]);
};
