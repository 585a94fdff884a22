import type { BriefRequest, ContactMethod, Person } from "@networking/core";
import { outreachLink } from "@/logic/outreach-link";
import { personWithEdits } from "@/logic/with-edits";
import { copyText } from "@/services/clipboard";
import { openLink } from "@/services/links";
import { randomId } from "@/utils/ids";
import { peek, remember } from "./cache-store";
import { useWaitingEdits } from "./queue-store";
import { submit, submitQuietly } from "./replay";
import { call } from "./server";
import { showToast } from "./toast-store";
import { type Resource, useResource } from "./use-resource";

const isBeingEnriched = ({ enrichment }: Person) => enrichment === "pending";

export function usePerson(id: string): Resource<Person> {
  const { data, ...resource } = useResource("person", { id, pollWhile: isBeingEnriched });
  const edits = useWaitingEdits();
  return { ...resource, data: data && personWithEdits(data, edits) };
}

export const saveNotes = (person: Person, notes: string, baseNotes: string) =>
  submit({ call: "updateNotes", id: person.id, body: { notes, baseNotes } }, `Notes on ${person.fullName}`);

/** Opens the mail app, the dialler or the browser, and logs the outreach if it opened. */
export async function reachOut(person: Person, method: ContactMethod): Promise<void> {
  const link = outreachLink(method);
  if (!link) return;
  try {
    await openLink(link);
  } catch {
    return showToast("No app here can open that. Copy it instead.");
  }
  const body = {
    id: randomId(),
    personId: person.id,
    method: method.type === "profile_url" ? ("profile" as const) : method.type,
    at: new Date().toISOString(),
  };
  await submitQuietly({ call: "logOutreach", body }, person.fullName);
}

export const copyAndSay = async (text: string): Promise<void> =>
  showToast((await copyText(text)) ? "Copied" : "Couldn't copy. Select the text instead.");

export async function prepareBrief(body: BriefRequest) {
  const brief = await call("createBrief", { body });
  const others = peek("briefs", body.personId)?.briefs.filter(({ id }) => id !== brief.id) ?? [];
  remember("briefs", body.personId, { briefs: [brief, ...others] });
  return brief;
}
