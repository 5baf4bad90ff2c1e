import { randomId } from "../../utils/randomId";

export const listPaths = {
  paste: "/lists/paste",
  import: "/lists/import",
  edit: (listId: string) => `/lists/${listId}`,
  /** The id is in the address from the start, so that a reload finds the draft. */
  build: (listId = randomId()) => `/lists/${listId}?fresh=1`,
};
