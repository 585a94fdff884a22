import type { Routes } from "./types";

export const statusRoutes = {
  health: async ({ context: { about, matching } }) => ({
    directoryProfiles: about.directoryProfiles,
    sentenceModel: matching.sentenceModel,
  }),
  serverInfo: async ({ context: { about, google } }) => ({ googleClientIds: google.clientIds, demo: about.demo }),
} satisfies Partial<Routes>;
