import type { Brief, MeetingType, OutreachLog, Recommendation } from "@networking/core";
import type { Json } from "./columns";

/** Text written from a person's facts. */
interface Writing {
  id: string;
  userId: string;
  personId: string;
  /** Those of the facts that came from the phone's contacts. Revoking access to one hides the text. */
  deviceFacts: Json<string[]>;
}

export interface RecommendationRow extends Writing, Pick<Recommendation, "goalId" | "batchDate" | "status"> {
  position: number;
  verdict: Json<Pick<Recommendation, "scores" | "reasons" | "gaps">>;
  statusSince: string;
  dismissReason: string | null;
}

export interface BriefRow extends Writing {
  goalId: string | null;
  meetingType: MeetingType;
  meetingDate: string | null;
  content: Json<Pick<Brief, "summary" | "talkingPoints" | "companyUpdates">>;
  createdAt: string;
}

export interface FeedTables {
  recommendations: RecommendationRow;
  briefs: BriefRow;
  outreach: OutreachLog & { userId: string };
}
