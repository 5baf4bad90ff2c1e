import { randomId } from "../../utils/randomId";

/** What a paste is for. With none of these, it makes a new list. */
export type PasteParams = {
  /** The list that it is a new version of. */
  list?: string;
  /** The tournament that it is to be submitted to. */
  event?: string;
  /** The field starts with the list's own text. */
  edit?: "1";
};

export const listPaths = {
  paste: (params: PasteParams = {}) => ({ pathname: "/lists/paste", params }),
  import: "/lists/import",
  edit: (listId: string) => `/lists/${listId}`,
  /** The id is in the address from the start, so that a reload finds what was typed. */
  build: (listId = randomId()) => `/lists/${listId}?fresh=1`,
};
