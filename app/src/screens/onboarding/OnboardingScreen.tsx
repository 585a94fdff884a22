import { useState } from "react";
import { peek } from "@/stores/cache-store";
import { ContactsStep } from "./ContactsStep";
import { EnrichStep } from "./EnrichStep";
import { GoalStep } from "./GoalStep";

export function OnboardingScreen() {
  // Someone who left after writing their goal isn't asked for it again.
  const [step, setStep] = useState(peek("goals")?.goals.length ? "contacts" : "goal");
  if (step === "goal") return <GoalStep onNext={() => setStep("contacts")} />;
  if (step === "contacts") return <ContactsStep onNext={() => setStep("enrich")} />;
  return <EnrichStep />;
}
