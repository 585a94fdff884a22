import type { Brief, BriefRequest, MeetingType } from "@networking/core";
import { useEffect, useRef, useState } from "react";
import { type ScrollView, View } from "react-native";
import type { Action } from "@/components/ActionBar";
import { BriefCard } from "@/components/BriefCard";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ChipChoice } from "@/components/Chip";
import { Awaiting, Busy } from "@/components/EmptyState";
import { ErrorText } from "@/components/Field";
import { Identity } from "@/components/Identity";
import { Column, Row } from "@/components/Layout";
import { Page, PageScroll, Section } from "@/components/Page";
import { Tag } from "@/components/Tag";
import { WhenPicker } from "@/components/WhenPicker";
import { Words } from "@/components/Words";
import { briefHeading, briefText, MEETING_TYPES } from "@/logic/brief-text";
import type { ScreenProps } from "@/navigation/routes";
import { shareBrief } from "@/services/sharing";
import { useOnline } from "@/stores/connection-store";
import { copyAndSay, prepareBrief, usePerson } from "@/stores/people";
import { showToast } from "@/stores/toast-store";
import { useResource } from "@/stores/use-resource";
import { instantLabel } from "@/utils/calendar";
import { useTask } from "./shared/use-task";

const TYPE_OPTIONS = Object.entries(MEETING_TYPES).map(([value, label]) => ({ value: value as MeetingType, label }));

const share = (text: string) => shareBrief(text).catch(() => showToast("Couldn't share. Copy the brief instead."));

export function BriefScreen({ navigation, route }: ScreenProps<"Brief">) {
  const { personId, goalId } = route.params;
  const online = useOnline();
  const person = usePerson(personId).data;
  const history = useResource("briefs", { id: personId });
  const briefs = history.data?.briefs ?? [];
  const [chosenType, setMeetingType] = useState<MeetingType>();
  const meetingType = chosenType ?? briefs[0]?.meetingType ?? "other";
  const [meetingDate, setMeetingDate] = useState<string>();
  const [shownId, setShownId] = useState<string>();
  const shown = briefs.find(({ id }) => id === shownId) ?? briefs[0];

  // A brief that was just prepared, or picked from the history, is brought into view.
  const scroller = useRef<ScrollView>(null);
  const [briefTop, setBriefTop] = useState(0);
  useEffect(() => {
    if (shownId) scroller.current?.scrollTo({ y: briefTop });
  }, [shownId, briefTop]);

  const prepare = useTask(
    async (request: BriefRequest) => {
      const isRepeat = shown?.meetingType === request.meetingType;
      const brief = await prepareBrief(request);
      setShownId(brief.id);
      if (isRepeat) showToast("Written again from the latest facts.");
    },
    () => scroller.current?.scrollTo({ y: 0 }),
  );

  function actionsFor(brief: Brief): Action[] {
    const text = briefText(brief, person?.fullName ?? "");
    const again = { personId, goalId, meetingType: brief.meetingType, meetingDate: brief.meetingDate };
    return [
      { label: "Regenerate", icon: "refresh-cw", disabled: !online || prepare.busy, onPress: () => prepare.run(again) },
      { label: "Copy", icon: "copy", tone: "accent", onPress: () => copyAndSay(text) },
      { label: "Share", icon: "share", tone: "accent", onPress: () => share(text) },
    ];
  }

  return (
    <Page title="Meeting brief" onBack={navigation.goBack}>
      <PageScroll ref={scroller}>
        {person && <Identity name={person.fullName} details={[person.currentRole, person.companyName]} />}
        <Column>
          {online && (
            <>
              <Column gap="xs">
                <Words variant="label" tone="quiet">
                  Meeting type
                </Words>
                <ChipChoice
                  wrap
                  label="Meeting type"
                  options={TYPE_OPTIONS}
                  value={meetingType}
                  onChange={setMeetingType}
                />
              </Column>
              <Column gap="xs">
                <Words variant="label" tone="quiet">
                  Date (optional)
                </Words>
                <Row wrap>
                  <WhenPicker label="Meeting date" mode="date" value={meetingDate} onChange={setMeetingDate} />
                  {meetingDate && (
                    <Button variant="quiet" label="Clear date" onPress={() => setMeetingDate(undefined)} />
                  )}
                </Row>
              </Column>
            </>
          )}
          <Button
            label="Prepare brief"
            busy={prepare.busy}
            offline={!online}
            onPress={() => prepare.run({ personId, goalId, meetingType, meetingDate })}
          />
          <ErrorText message={prepare.failure?.message} />
        </Column>
        {prepare.busy && !shown && <Busy label="Preparing your brief" />}
        {shown && (
          <View onLayout={({ nativeEvent }) => setBriefTop(nativeEvent.layout.y)}>
            <BriefCard brief={shown} actions={actionsFor(shown)} />
          </View>
        )}
        {!history.data && online && <Awaiting what="past briefs" failure={history.failure} onRetry={history.reload} />}
        {briefs.length > 0 && (
          <Section title="History">
            {briefs.map((brief) => (
              <Card key={brief.id} testID="past-brief" onPress={() => setShownId(brief.id)}>
                <Row>
                  <Column gap="none" fill>
                    <Words variant="row">{briefHeading(brief)}</Words>
                    <Words variant="note" tone="quiet">{`Prepared ${instantLabel(brief.createdAt)}`}</Words>
                  </Column>
                  {brief === shown && <Tag label="Shown above" />}
                </Row>
              </Card>
            ))}
          </Section>
        )}
      </PageScroll>
    </Page>
  );
}
