import type { Logger } from "pino";
import type { Settings } from "../settings";
import { directoryProvider, readDirectory } from "./directory";
import { serviceProvider } from "./service";
import type { ProfileProvider } from "./types";

type ProviderSettings = Pick<Settings, "DIRECTORY_FILE" | "PROFILE_PROVIDER_URL" | "PROFILE_PROVIDER_TOKEN">;

/** The directory, which may be empty, and behind it the operator's service where one is set. */
export async function loadProvider(
  { DIRECTORY_FILE, PROFILE_PROVIDER_URL, PROFILE_PROVIDER_TOKEN }: ProviderSettings,
  log: Pick<Logger, "warn">,
): Promise<ProfileProvider> {
  const profiles = DIRECTORY_FILE ? await readDirectory(DIRECTORY_FILE, (problem) => log.warn(problem)) : [];
  const directory = directoryProvider(profiles);
  if (!PROFILE_PROVIDER_URL) return directory;
  const service = serviceProvider({ url: PROFILE_PROVIDER_URL, token: PROFILE_PROVIDER_TOKEN });
  return {
    ...directory,
    concurrency: service.concurrency,
    lookUp: async (person) => (await directory.lookUp(person)) ?? service.lookUp(person),
    search: async (criteria) => [...profiles, ...(await service.search(criteria))],
  };
}
