import type { Brief, MeetingType } from "@networking/core";
import { dateLabel } from "@/utils/calendar";
import { joined } from "@/utils/words";

export const MEETING_TYPES: Record<MeetingType, string> = {
  investor: "Investor",
  sales: "Sales",
  candidate: "Candidate",
  other: "Other",
};
const NO_COMPANY_UPDATES = "No company updates are known.";

export const briefHeading = ({ meetingType, meetingDate }: Brief): string =>
  joined(
    [
      meetingType === "other" ? "Meeting" : `${MEETING_TYPES[meetingType]} meeting`,
      meetingDate && dateLabel(meetingDate),
    ],
    ", ",
  );

/** A talking point is a question, which a fact or a topic may lead into. */
export function splitTalkingPoint(point: string): { lead?: string; question: string } {
  const [, lead, question = point] = /^(.+)(?: Ask|, ask): (.+)$/.exec(point) ?? [];
  return { lead, question };
}

const bulleted = (lines: string[]) => lines.map((line) => `- ${line}`).join("\n");

/** The brief as it is copied and shared. */
export const briefText = (brief: Brief, personName: string): string =>
  [
    `${personName}\n${briefHeading(brief)}`,
    brief.summary,
    `Talking points\n${bulleted(brief.talkingPoints)}`,
    `Company updates\n${bulleted(brief.companyUpdates) || NO_COMPANY_UPDATES}`,
  ].join("\n\n");
