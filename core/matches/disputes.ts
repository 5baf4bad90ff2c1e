import type { Match } from "../contracts/matches";
import { type Role, grants } from "../rights";
import { isSameScore, scoreOf, sideOf } from "./sides";

/** Whether a report differs from the other one, or from the result that staff have set. */
export const isDisputed = (match: Match) =>
  [match.reportA, match.reportB].some((report) => report && !isSameScore(report, scoreOf(match)));

/** The match as everybody may see it. Who claimed what stays with that table and the staff. */
export const withoutDispute = (match: Match): Match =>
  isDisputed(match) ? { ...match, reportA: null, reportB: null } : match;

export const mayReadDispute = (match: Match, userId: string | undefined, role: Role | null) =>
  sideOf(match, userId) !== null || grants(role, "results");
