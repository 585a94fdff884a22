import type { MeetingType, Reason } from "@networking/core";

export type Topic = Reason["kind"] | "news" | "activity";

/** Each topic has two questions, so that a regenerated brief differs. `open` ones assume nothing about the person. */
export const BRIEF_QUESTIONS: Record<MeetingType, Record<Topic | "open", readonly string[]>> = {
  investor: {
    responsibility: [
      "What part do you play in an investment decision, and who else has to agree?",
      "What would you need to see before you would champion a deal?",
    ],
    company: [
      "Which stages and cheque sizes interest you now, and do you lead rounds?",
      "What made your most recent investment an easy yes?",
    ],
    experience: [
      "What has that taught you about which founders to back?",
      "With that background, where are you most useful to a company after you invest?",
    ],
    news: ["Does that change what you want to back this year?", "What does that mean for the pace of new investments?"],
    activity: ["How does that shape what you look for in a pitch?", "What would a company have to show to fit that?"],
    open: [
      "What kinds of company do you invest in, and at what stage?",
      "How long does it take from a first meeting to a decision?",
      "What most often makes you pass on a deal?",
      "Which other investors should I speak to?",
    ],
  },
  sales: {
    responsibility: [
      "Which problem in that role costs you the most time or money?",
      "Is a purchase like this yours to approve, and who else has a say?",
    ],
    company: [
      "How does the company handle this today, and where does that fall short?",
      "What does a new supplier have to go through there?",
    ],
    experience: [
      "Which suppliers have worked well for you in that time, and why?",
      "What have you seen go wrong when a new supplier comes in?",
    ],
    news: ["Has that changed your priorities or your budget?", "What new demands does that put on your team?"],
    activity: ["What is getting in the way there?", "Is there a project or a budget behind that?"],
    open: [
      "What are your team's priorities this year?",
      "What do you use today, and what would make you switch?",
      "Who is involved in a buying decision, and when are budgets set?",
      "What would a successful trial look like?",
    ],
  },
  candidate: {
    responsibility: [
      "Which result in that role are you proudest of, and what was your own part in it?",
      "What do you want from your next role that this one doesn't give you?",
    ],
    company: [
      "What about working there would you keep, and what would you change?",
      "How are decisions made there, and does that suit you?",
    ],
    experience: [
      "What was the hardest problem in that work, and how did you solve it?",
      "What did you learn there that you would bring to this role?",
    ],
    news: ["How has that changed your work?", "What was your part in that, if any?"],
    activity: ["What drew you to that?", "Would you want more of that in your next role?"],
    open: [
      "What work have you done that is closest to this role?",
      "What would make you consider a move?",
      "In what kind of team do you do your best work?",
      "When could you start, and what pay do you expect?",
    ],
  },
  other: {
    responsibility: ["What is taking most of your attention in that role?", "What do outsiders get wrong about it?"],
    company: ["Where is the company heading this year?", "What is changing fastest in that field?"],
    experience: ["What do you know now that you wish you had known at the start?", "How did that lead to what you do?"],
    news: ["What is the story behind that?", "What comes next after that?"],
    activity: ["What prompted that?", "What response have you had?"],
    open: [
      "What are you working on at the moment?",
      "What would you do first in my position?",
      "Who else should I talk to?",
      "Is there anything that I can help you with?",
    ],
  },
};
