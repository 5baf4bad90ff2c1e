import { byId, inDays } from "../../testing/events";
import { editList, listBody } from "../../testing/lists";
import { fieldAndStaff, player, signedIn, staff } from "../roles";
import type { Scene } from "../scene";
import { marks } from "../scene";
import { type Rows, after, onEvent, onList, onRegistration, plain } from "./row";

const closeLists = (scene: Scene) => scene.edit({ listDeadline: inDays(-1) });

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
  requestReopen: after(closeLists, onRegistration(player, "joined")),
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
} satisfies Partial<Rows>;
