import type { User } from "../../../../core/contracts/accounts";
import { isOver } from "../../../../core/events/entry";
import { screenPaths } from "../../../../core/screenPaths";
import { accountIdsOf } from "../../access/people";
import { isPublic } from "../../access/rights";
import { invitationTitle, mailInvitation } from "../../invitations/mail";
import { sendLetter } from "../../notifications/mail";
import { notify } from "../../notifications/notify";
import { loadRegistrations } from "../../registrations/queries";
import { describeMoves } from "../../tournaments/moves";
import type { Story } from "../story";
import { describeRefund } from "./seatNews";
import { tell, tellAhead } from "./tell";

/** Those who have a seat or wait for one, as far as they can see the event. */
const loadInterested = ({ work, tournament }: Story) =>
  work.db
    .selectFrom("registrations")
    .innerJoin("users", "users.id", "registrations.userId")
    .select(["userId", "email"])
    .where("tournamentId", "=", tournament.id)
    .where(
      "status",
      "in",
      isPublic(tournament) || isOver(tournament)
        ? ["requested", "waitlisted", "registered"]
        : ["waitlisted", "registered"],
    )
    .execute();

async function ofMoves(story: Story) {
  const { tournament, was } = story;
  const moves = was === tournament ? [] : describeMoves(was, tournament);
  if (moves.length === 0) return;
  const entrants = (await loadInterested(story)).map(({ userId }) => userId);
  await tellAhead(story, "eventChanged", [...entrants, ...(await story.staffWith("roster"))], {
    title: `${tournament.name} has changed`,
    body: moves.join(" "),
    path: screenPaths.event(tournament.id),
  });
}

export const wasCancelled = (story: Story) =>
  story.changed("state") && story.tournament.state === "cancelled";

/** Nobody should travel to a cancelled event, so its mail has no switch. */
async function ofCancellation(story: Story) {
  const { work, tournament } = story;
  const seats = new Map(story.seats.map(({ before, after }) => [after.userId, before]));
  const refunds = new Map(
    (await loadRegistrations(work.db, tournament.id)).map((seat) => [
      seat.userId,
      describeRefund(tournament, seats.get(seat.userId) ?? seat, seat),
    ]),
  );
  const noticeFor = (userId: string) => ({
    userId,
    title: `${tournament.name} is cancelled`,
    body: `The organizer has cancelled ${tournament.name}. ${refunds.get(userId) ?? ""}`.trim(),
    path: screenPaths.event(tournament.id),
  });
  const entrants = await loadInterested(story);
  for (const { userId, email } of entrants) {
    if (email) await sendLetter(work, { ...noticeFor(userId), to: email });
  }
  const readers = new Set([
    ...entrants.map(({ userId }) => userId),
    ...(await story.staffWith("roster")),
  ]);
  await notify(
    work,
    "eventChanged",
    [...readers].filter((userId) => userId !== story.user?.id).map(noticeFor),
  );
}

async function ofInvitations(story: Story, inviter: User) {
  const { work, tournament } = story;
  const addresses = story.of("invitations").flatMap(({ sent = [] }) => sent);
  for (const email of addresses) {
    await mailInvitation(work, { tournamentId: tournament.id, email, inviterId: inviter.id });
  }
  await tell(story, "inviteReceived", await accountIdsOf(work.db, addresses), {
    title: invitationTitle(tournament),
    body: `${inviter.displayName} invites you to play.`,
    mentions: [inviter.id],
    path: screenPaths.event(tournament.id),
  });
}

async function ofStaff(story: Story, owner: User) {
  const { work, tournament } = story;
  for (const { email, after: role } of story.of("staff")) {
    if (!role) continue;
    const news = {
      title: `You're ${role === "judge" ? "a judge" : "an organizer"} at ${tournament.name}`,
      body: `${owner.displayName} has put you on the staff.`,
      mentions: [owner.id],
      path: screenPaths.event(tournament.id),
    };
    await tell(story, "inviteReceived", await accountIdsOf(work.db, [email]), news);
    const body = `${news.body} Sign in as ${email}, and find the event under Organizing.`;
    await sendLetter(work, { ...news, body, to: email });
  }
}

export async function tellOfEvent(story: Story) {
  await (wasCancelled(story) ? ofCancellation(story) : ofMoves(story));
  if (!story.user) return;
  await ofInvitations(story, story.user);
  await ofStaff(story, story.user);
}
