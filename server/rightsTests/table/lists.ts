import { byId, inDays } from "../../testing/events";
import { editList, listBody } from "../../testing/lists";
import { fieldAndOrganizer, organizer, owner, signedIn } from "../roles";
import { type Scene, marks } from "../scene";
import { type Rows, after, onEvent, onList, onRegistration, plain } from "./row";

const closeLists = (scene: Scene) => scene.edit({ listDeadline: inDays(-1) });

export const listRows = {
  listLists: plain(signedIn, { query: {} }),
  createList: plain(signedIn, { body: listBody() }),
  getList: onList(owner, "joined"),
  updateList: onList(owner, "joined", { body: listBody() }),
  deleteList: onList(owner, "joined", { query: {} }),

  submitList: {
    may: owner,
    at: "joined",
    async request({ cast, list, registrationId }) {
      await editList(cast.owner, list, { name: "Second thoughts" });
      return { ...byId(registrationId), body: { listId: list.id } };
    },
  },
  requestReopen: after(closeLists, onRegistration(owner, "joined")),
  getSubmittedList: onRegistration(fieldAndOrganizer, "playing"),
  listEventEntries: plain(signedIn),

  listReviewQueue: onEvent(organizer, "joined"),
  reviewList: {
    may: organizer,
    at: "joined",
    request: ({ registrationId, submissionId }) => ({
      ...byId(registrationId),
      body: { submissionId, verdict: "rejected", note: marks.reviewNote },
    }),
  },
  reopenList: after(closeLists, onRegistration(organizer, "joined")),
} satisfies Partial<Rows>;
