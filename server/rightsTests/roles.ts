/** `player` is the one whose registration, list and table a call is about. */
export const roles = [
  "visitor",
  "outsider",
  "formerJudge",
  "invitee",
  "otherPlayer",
  "opponent",
  "player",
  "judge",
  "organizer",
  "owner",
] as const;
export type Role = (typeof roles)[number];

export const accesses = ["open", "invite"] as const;
export type Access = (typeof accesses)[number];

/** Who has a right, in a public and in an invite-only event. */
export type Audience = Record<Access, readonly Role[]>;

export const only = (...chosen: Role[]): Audience => ({ open: chosen, invite: chosen });

const accounts = roles.filter((role) => role !== "visitor");
const insiders = accounts.filter((role) => role !== "outsider" && role !== "formerJudge");

export const anyone = only(...roles);
export const signedIn = only(...accounts);
export const onlookers: Audience = { open: roles, invite: insiders };
export const signedInOnlookers: Audience = { open: accounts, invite: insiders };
/** A judge needs an invitation like anybody else. */
export const entrants: Audience = {
  open: accounts,
  invite: insiders.filter((role) => role !== "judge"),
};

export const owner = only("owner");
export const organizers = only("organizer", "owner");
export const staff = only("judge", ...organizers.open);
export const player = only("player");
export const playerAndOrganizers = only("player", ...organizers.open);
export const playerAndStaff = only("player", ...staff.open);
export const tableAndStaff = only("opponent", ...playerAndStaff.open);
export const fieldAndStaff = only("otherPlayer", ...tableAndStaff.open);
