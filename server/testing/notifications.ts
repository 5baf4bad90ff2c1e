import { api } from "../../core/contracts/api";
import type { NotificationSwitch } from "../../core/contracts/notifications";
import type { Person } from "./client";
import { byId, publishEvent } from "./events";
import { editList, submitNewList } from "./lists";
import { bare, publishNextRound, takeBack } from "./rounds";
import type { TestServer } from "./testServer";

export const signUpThree = async (server: TestServer) => ({
  organizer: await server.signUp("Olivia Organizer"),
  ana: await server.signUp("Ana Alvarez"),
  bo: await server.signUp("Bo Bergstrom"),
});

/** Plays a one-round event in which each type is due to one of the three. */
export async function causeEveryNotification(people: Awaited<ReturnType<typeof signUpThree>>) {
  const { organizer, ana, bo } = people;
  const tournament = await publishEvent(organizer, { access: "request", roundCount: 1 });
  const event = byId(tournament.id);

  await organizer.call(api.invite, { ...event, body: { addresses: `${ana.email}\n` } });
  const { id: registrationId } = await ana.call(api.join, event);
  const request = await bo.call(api.join, event);
  await organizer.call(api.approveJoinRequest, byId(request.id));

  const { list, registration } = await submitNewList(Object.assign(ana, { registrationId }));
  await organizer.call(api.reviewList, {
    ...byId(registrationId),
    body: { submissionId: registration.submissionId ?? "", verdict: "approved" },
  });
  await editList(ana, list, { pointsLimit: 1000 });
  await organizer.call(api.remindOfLists, event);

  await organizer.call(api.editTournament, { ...event, body: { venue: "Town Hall" } });
  await takeBack({ organizer, tournament }, await publishNextRound({ organizer, tournament }));
  const round = await publishNextRound({ organizer, tournament });
  await organizer.call(api.startClock, bare(round.id));
  const match = byId(round.matches[0]?.id ?? "");
  await bo.call(api.startMatch, match);
  await bo.call(api.callJudge, match);
  await bo.call(api.finishMatch, match);
  await bo.call(api.dropPlayer, byId(request.id));
  for (const player of [bo, ana]) {
    await player.call(api.scoreMatch, { ...match, body: { vpA: 72, vpB: 60 } });
  }
  await organizer.call(api.closeRound, byId(round.id));
  return tournament;
}

export const logOf = async (person: Person) =>
  (await person.call(api.listNotifications, { query: { limit: 200 } })).items;

/** The mails that this person has had since signing up, once all have gone out. */
export async function mailsOf(server: TestServer, { email }: Pick<Person, "email">) {
  await server.settle();
  return server.mailbox.filter(({ to, summary }) => to === email && summary.startsWith("Mail to"));
}

export const setPref = (person: Person, type: NotificationSwitch, enabled: boolean) =>
  person.call(api.setNotificationPref, { params: { type }, body: { enabled } });
