import { Notice } from "@/components/Notice";
import { openSystemSettings } from "@/services/links";
import { shareMoreContacts, useAccess } from "@/stores/contacts-store";

export const WHAT_IS_UPLOADED =
  "Names, job titles, companies, emails, phone numbers and links are uploaded to your account. Notes, photos and addresses never are, and nobody is messaged.";

export const OPEN_SETTINGS = { label: "Open system settings", onPress: openSystemSettings };

/** Explains a contacts permission that is denied or limited. */
export function AccessNotice({ whenDenied }: { whenDenied?: string }) {
  const { access } = useAccess();
  if (access === "denied" && whenDenied) {
    return <Notice tone="caution" title="Contacts access is off" text={whenDenied} actions={[OPEN_SETTINGS]} />;
  }
  if (access !== "limited") return null;
  return (
    <Notice
      text="Only the contacts that you chose to share are imported."
      actions={[{ label: "Choose contacts", onPress: shareMoreContacts }]}
    />
  );
}
