import { Button } from "@/components/Button";
import { ErrorText } from "@/components/Field";
import { Notice } from "@/components/Notice";
import { hasPhoneBook } from "@/services/phone-book";
import { importFile, syncPhoneBook, useAccess } from "@/stores/contacts-store";
import { AccessNotice, WHAT_IS_UPLOADED } from "../shared/AccessNotice";
import { useTask } from "../shared/use-task";
import { GoalSummary } from "./GoalSummary";
import { Step } from "./Step";

export function ContactsStep({ onNext }: { onNext: () => void }) {
  const isDenied = useAccess().access === "denied";
  const start = useTask(async (source: () => Promise<boolean>) => (await source()) && onNext());
  return (
    <Step
      number={2}
      title="Start with people you know"
      body={`${hasPhoneBook ? "Use your phone's contacts, or a" : "Import a"} file: your professional network's connections export, a Google or Outlook CSV, or a vCard. An export holds job titles, so it gives the best matches.`}
      onSkip={onNext}
      footer={
        <>
          <ErrorText message={start.failure?.message} />
          {hasPhoneBook && !isDenied && (
            <Button label="Allow contacts access" onPress={() => start.run(syncPhoneBook)} />
          )}
          {isDenied && <Button label="Continue without contacts" onPress={onNext} />}
          <Button
            variant={hasPhoneBook ? "secondary" : "primary"}
            icon="file-up"
            label="Import a file"
            onPress={() => start.run(importFile)}
          />
        </>
      }
    >
      <AccessNotice whenDenied="Without your contacts, only new-people suggestions will appear." />
      {!isDenied && (
        <Notice text={hasPhoneBook ? WHAT_IS_UPLOADED : "The file is uploaded to your account. Nobody is messaged."} />
      )}
      <GoalSummary />
    </Step>
  );
}
