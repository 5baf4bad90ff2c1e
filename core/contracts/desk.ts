import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { idParams, itemsOf, optionalLine, was } from "./fields";

// What passes between the tables and the desk.

const judgeCallSchema = z.object({
  matchId: z.string(),
  tournamentId: z.string(),
  table: z.number(),
  nameA: z.string(),
  nameB: z.string(),
  calledAt: z.string(),
  judgeId: z.string().nullable().describe("Who is on the way"),
  judgeName: z.string().nullable(),
});
export type JudgeCall = z.output<typeof judgeCallSchema>;

export const announcementSchema = z.object({
  text: optionalLine(200).describe("Empty takes the announcement down"),
});

const onCall = { path: "/matches/:id/judge-call", auth: "required", params: idParams } as const;
const onAnnouncement = {
  path: "/tournaments/:id/announcement",
  params: idParams,
  reply: z.object({ text: z.string().describe("Empty while there is none") }),
} as const;

export const deskEndpoints = defineEndpoints({
  listJudgeCalls: {
    method: "GET",
    path: "/tournaments/:id/judge-calls",
    summary: "The open round's calls, oldest first: all for staff, their own table's for a player",
    allowed: ["viewer"],
    auth: "required",
    params: idParams,
    reply: itemsOf(judgeCallSchema),
  },
  callJudge: {
    ...onCall,
    method: "POST",
    summary: "Call a judge to your table. A call that is open keeps its place",
    allowed: ["player"],
    reply: judgeCallSchema,
  },
  takeJudgeCall: {
    ...onCall,
    method: "POST",
    path: "/matches/:id/judge-call/take",
    summary: "Tell the table that you are on your way",
    allowed: ["results"],
    reply: judgeCallSchema,
  },
  endJudgeCall: {
    ...onCall,
    method: "DELETE",
    summary: "Withdraw a call, or mark it as dealt with",
    allowed: ["player", "results"],
  },
  getAnnouncement: {
    ...onAnnouncement,
    method: "GET",
    summary: "What the staff have pinned on phones and the board",
    allowed: ["viewer"],
    auth: "optional",
  },
  setAnnouncement: {
    ...onAnnouncement,
    method: "PUT",
    summary: "Pin an announcement in place of the last one",
    allowed: ["clock"],
    auth: "required",
    body: announcementSchema.extend({ was }),
  },
});

export const deskMessages = [
  z.object({ type: z.literal("judgeCallsChanged") }),
  z.object({ type: z.literal("announcementChanged") }),
] as const;
