/** `owner` is the player whose registration, list and table a call is about. */
export const roles = [
  "visitor",
  "outsider",
  "invitee",
  "otherPlayer",
  "opponent",
  "owner",
  "organizer",
] as const;
export type Role = (typeof roles)[number];

export const accesses = ["open", "invite"] as const;
export type Access = (typeof accesses)[number];

/** Who has a right, in a public and in an invite-only event. */
export type Audience = Record<Access, readonly Role[]>;

export const only = (...chosen: Role[]): Audience => ({ open: chosen, invite: chosen });

const accounts = roles.filter((role) => role !== "visitor");
const insiders = accounts.filter((role) => role !== "outsider");

export const anyone = only(...roles);
export const signedIn = only(...accounts);
export const onlookers: Audience = { open: roles, invite: insiders };
export const entrants: Audience = { open: accounts, invite: insiders };
export const fieldAndOrganizer = only("otherPlayer", "opponent", "owner", "organizer");
export const tableAndOrganizer = only("opponent", "owner", "organizer");
export const ownerAndOrganizer = only("owner", "organizer");
export const owner = only("owner");
export const organizer = only("organizer");
