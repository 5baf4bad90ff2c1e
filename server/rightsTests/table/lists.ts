import { api } from "../../../core/contracts/api";
import { byId, inDays } from "../../testing/events";
import { editList, listBody } from "../../testing/lists";
import { fieldAndStaff, organizers, player, signedIn, staff } from "../roles";
import type { Scene } from "../scene";
import { marks } from "../scene";
import { type Rows, after, onEvent, onList, onRegistration, plain } from "./row";

const closeLists = (scene: Scene) => scene.edit({ listDeadline: inDays(-1) });

async function askLate(scene: Scene) {
  const { cast, list, registrationId } = scene;
  await closeLists(scene);
  await editList(cast.player, list, { name: marks.wantedList });
  const body = { listId: list.id, reason: marks.lateReason };
  return cast.player.call(api.requestReopen, { ...byId(registrationId), body });
}

async function reopen(scene: Scene) {
  await closeLists(scene);
  await scene.organizer.call(api.reopenList, byId(scene.registrationId));
}

export const listRows = {
  listLists: plain(signedIn, { query: {} }),
  createList: plain(signedIn, { body: listBody() }),
  getList: onList(player, "joined"),
  updateList: onList(player, "joined", { body: listBody() }),
  deleteList: onList(player, "joined", { query: {} }),

  submitList: {
    may: player,
    at: "joined",
    async request({ cast, list, registrationId }) {
      await editList(cast.player, list, { name: "Second thoughts" });
      return { ...byId(registrationId), body: { listId: list.id } };
    },
  },
  requestReopen: after(
    closeLists,
    onRegistration(player, "joined", { body: { reason: marks.lateReason } }),
  ),
  withdrawReopenRequest: after(askLate, onRegistration(player, "joined")),
  publishLists: onEvent(organizers, "joined", { body: { to: "players" as const } }),
  downloadLists: onEvent(fieldAndStaff, "playing"),
  getSubmittedList: onRegistration(fieldAndStaff, "playing"),
  listEventEntries: plain(signedIn),

  listReviewQueue: onEvent(staff, "joined"),
  reviewList: {
    may: staff,
    at: "joined",
    request: ({ registrationId, submissionId }) => ({
      ...byId(registrationId),
      body: { submissionId, verdict: "rejected", note: marks.reviewNote },
    }),
  },
  reopenList: after(closeLists, onRegistration(staff, "joined")),
  closeList: after(reopen, onRegistration(staff, "joined")),
  answerReopenRequest: {
    may: staff,
    at: "joined",
    async request(scene) {
      const { id, wantedSubmissionId } = await askLate(scene);
      return { ...byId(id), body: { answer: "declined", wantedSubmissionId } };
    },
  },
  remindOfLists: onEvent(staff, "joined"),
} satisfies Partial<Rows>;
