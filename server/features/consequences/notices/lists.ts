import type { LogAction } from "../../../../core/contracts/log";
import type { Registration } from "../../../../core/contracts/registrations";
import { screenPaths } from "../../../../core/screenPaths";
import { hasSeat } from "../../../../core/tickets/price";
import { retractNotifications } from "../../notifications/log";
import { mailNotices } from "../../notifications/mail";
import { notify } from "../../notifications/notify";
import { loadRegistrations } from "../../registrations/queries";
import { timeAt } from "../../tournaments/moves";
import { type HappeningOf, type Story, differIn } from "../story";
import { tell } from "./tell";

type SeatChange = HappeningOf<"registration">;

const sentences = (...parts: (string | null)[]) => parts.filter(Boolean).join(" ");

function describeDecision(event: string, seat: Registration, action?: LogAction) {
  const list = `Your list for ${event}`;
  switch (action) {
    case "listReviewed":
      return {
        title: `${list} was ${seat.listStatus}`,
        body: seat.reviewNote ?? "You're ready to play.",
      };
    case "listReopened":
      return {
        title: `${list} is open again`,
        body: sentences("You can submit once more.", seat.answerNote),
      };
    case "listClosed":
      return { title: `${list} is closed again`, body: "The organizer took the reopening back." };
    case "lateListAccepted":
      return {
        title: `Your late list for ${event} was accepted`,
        body: sentences("It now stands, and waits for review.", seat.answerNote),
      };
    case "lateListDeclined":
      return {
        title: `Your late list for ${event} was declined`,
        body: sentences(
          seat.submissionId ? "Your earlier list stands." : "You have no list in this event.",
          seat.answerNote,
        ),
      };
  }
}

/** All but an approval may need the player to act, so it has to reach a closed app. */
async function ofDecision({ work, tournament }: Story, { after, action }: SeatChange) {
  const news = describeDecision(tournament.name, after, action);
  if (!news) return;
  const notices = [{ ...news, userId: after.userId, path: screenPaths.event(tournament.id) }];
  await notify(work, "listReviewed", notices);
  if (action !== "listReviewed" || after.listStatus === "rejected") {
    await mailNotices(work, "listReviewed", notices);
  }
}

async function ofEdit({ work, tournament }: Story, { before, after }: SeatChange) {
  if (!after.listChanged || before?.listChanged) return;
  const list = await work.db
    .selectFrom("lists")
    .select("name")
    .where("id", "=", after.listId)
    .executeTakeFirstOrThrow();
  await notify(work, "listChangedAfterSubmit", [
    {
      userId: after.userId,
      title: `Your list for ${tournament.name} has changed`,
      body: `“${list.name}” is no longer the version that you submitted.`,
      path: screenPaths.lists,
    },
  ]);
}

/** News of a changed list leads to the player's lists, so it stays while any has an alert. */
async function ofResubmission({ work }: Story, { before, after }: SeatChange) {
  if (!before?.listChanged || before.submissionId === after.submissionId) return;
  const stillChanged = await work.db
    .selectFrom("registrations")
    .select("id")
    .where("userId", "=", after.userId)
    .where("listChanged", "=", 1)
    .executeTakeFirst();
  if (stillChanged) return;
  work.sendTo(await retractNotifications(work.db, [after.userId], [screenPaths.lists]), {
    type: "notificationsRemoved",
  });
}

async function ofRequest(story: Story, { before, after }: SeatChange) {
  const { tournament, user } = story;
  const isNew = differIn(before, after, ["reopenRequested", "wantedSubmissionId"]);
  if (!user || !after.reopenRequested || !isNew) return;
  await tell(story, "listChangedAfterSubmit", await story.staffWith("listReview"), {
    title: `${user.displayName} asks you to reopen their list`,
    body: after.reopenReason
      ? `${tournament.name}: “${after.reopenReason}”`
      : `The list deadline of ${tournament.name} has passed.`,
    path: screenPaths.eventPage(tournament.id, "review"),
    mentions: [user.id],
  });
}

function describeLack(event: string, { listStatus, reviewNote }: Registration) {
  if (listStatus === "none") return [`${event} is waiting for your list`, "You haven't sent one."];
  if (listStatus === "rejected") {
    return [`Your list for ${event} needs fixing`, `It was rejected: “${reviewNote}”`];
  }
  return [`Resubmit your list for ${event}`, "You have edited it since you submitted it."];
}

async function ofReminders(story: Story) {
  const { work, tournament } = story;
  for (const { registrations } of story.of("listReminder")) {
    const due = `Lists are due by ${timeAt(tournament, tournament.listDeadline)}.`;
    const notices = registrations.map((seat) => {
      const [title = "", lack = ""] = describeLack(tournament.name, seat);
      const path = screenPaths.event(tournament.id);
      return { userId: seat.userId, title, body: sentences(lack, due), path };
    });
    await notify(work, "listReminder", notices);
    await mailNotices(work, "listReminder", notices);
  }
}

async function ofPublication(story: Story) {
  const { work, tournament, was } = story;
  if (was.listsPublishedTo || !tournament.listsPublishedTo || tournament.state !== "published") {
    return;
  }
  const seats = (await loadRegistrations(work.db, tournament.id)).filter(hasSeat);
  await tell(
    story,
    "eventChanged",
    seats.map(({ userId }) => userId),
    {
      title: `The lists of ${tournament.name} are out`,
      body: "Tap a player to read theirs.",
      path: screenPaths.event(tournament.id),
    },
  );
}

export async function tellOfLists(story: Story) {
  // One by one, since a flag that is raised afterwards would hide the action in the net change.
  for (const change of story.of("registration")) await ofDecision(story, change);
  for (const change of story.seats) {
    await ofEdit(story, change);
    await ofResubmission(story, change);
    await ofRequest(story, change);
  }
  await ofReminders(story);
  await ofPublication(story);
}
