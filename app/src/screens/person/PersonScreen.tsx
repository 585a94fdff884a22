import { CareerTimeline } from "@/components/CareerTimeline";
import { CompanyPanel } from "@/components/CompanyPanel";
import { ContactMethods } from "@/components/ContactMethods";
import { Awaiting } from "@/components/EmptyState";
import { Column } from "@/components/Layout";
import { Page, PageScroll, Section } from "@/components/Page";
import { PersonHeader, PersonTags } from "@/components/PersonHeader";
import type { ScreenProps } from "@/navigation/routes";
import { copyAndSay, reachOut, usePerson } from "@/stores/people";
import { Notes } from "./Notes";
import { PersonActions } from "./PersonActions";
import { usePersonCards, WhyTheyFit } from "./WhyTheyFit";

export function PersonScreen({ navigation, route }: ScreenProps<"Person">) {
  const { personId, goalId } = route.params;
  const { data: person, failure, reload } = usePerson(personId);
  const cards = usePersonCards(personId, goalId);
  const known = person ?? cards[0]?.person;

  return (
    <Page onBack={navigation.goBack} trailing={person && <PersonTags person={person} />}>
      <PageScroll>
        {known && (
          <Column gap="lg">
            <PersonHeader person={known} />
            {person && <PersonActions person={person} goalId={goalId ?? cards[0]?.goalId} />}
          </Column>
        )}
        <WhyTheyFit cards={cards} goalId={goalId} person={person} />
        {person ? (
          <>
            <Section title="Contact">
              <ContactMethods
                methods={person.contactMethods}
                onOpen={(method) => reachOut(person, method)}
                onCopy={copyAndSay}
              />
            </Section>
            <Notes person={person} />
            {person.experience.length > 0 && (
              <Section title="Career">
                <CareerTimeline jobs={person.experience} />
              </Section>
            )}
            {person.company && (
              <Section title="Company">
                <CompanyPanel company={person.company} />
              </Section>
            )}
          </>
        ) : (
          <Awaiting what="this profile" failure={failure} onRetry={reload} />
        )}
      </PageScroll>
    </Page>
  );
}
