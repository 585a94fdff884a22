import { importContacts, setContactAccess, syncContacts } from "../services/contacts";
import { addToContacts, enrichPeople, getProgress, listPeople, openPerson, updateNotes } from "../services/people";
import type { Routes } from "./types";

export const peopleRoutes = {
  syncContacts: ({ context, user, body }) => syncContacts(context, user, body),
  importContacts: ({ context, user, body, query }) => importContacts(context, user, body, query.region),
  setContactAccess: ({ context, user, body }) => setContactAccess(context, user, body.installationId, body.granted),

  listPeople: ({ context, user, query }) => listPeople(context, user.id, query),
  getProgress: ({ context, user }) => getProgress(context, user.id),
  enrichPeople: ({ context, user, body }) => enrichPeople(context, user, body?.personIds),
  getPerson: ({ context, user, id }) => openPerson(context, user.id, id),
  updateNotes: ({ context, user, id, body }) => updateNotes(context, user, id, body),
  addToContacts: ({ context, user, id, body }) => addToContacts(context, user, id, body),
} satisfies Partial<Routes>;
