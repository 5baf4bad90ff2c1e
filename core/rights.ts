/** From most to fewest rights. The owner created the event, and names the others. */
export const roles = ["owner", "organizer", "judge"] as const;
export type Role = (typeof roles)[number];

const allStaff = roles;
const organizers = ["owner", "organizer"] as const;

const holders = {
  /** Start, finish, settle and correct any table, answer its calls, and read both reports of a dispute. */
  results: allStaff,
  /** With extra minutes and the announcement. */
  clock: allStaff,
  listReview: allStaff,
  /** Read the roster; walk-ins, their passes, the door, check-in, drops and their return. */
  roster: allStaff,
  notes: allStaff,
  log: allStaff,
  /** Drafts, fixed tables and pairing rules; publish, close and take back; end and resume. */
  pairing: organizers,
  /** Edit and publish the event. */
  settings: organizers,
  invitations: organizers,
  /** Decide who has a seat: approve, admit, decline and remove. */
  requests: organizers,
  /** With coupons. */
  tickets: organizers,
  terrain: organizers,
  staff: ["owner"],
  /** Cancel the event, or delete its draft. */
  cancel: ["owner"],
  /** Review one's own list, overrule one's own game, and erase a note on oneself. */
  ownCase: ["owner"],
} satisfies Record<string, readonly Role[]>;

export type Capability = keyof typeof holders;
export const capabilities = Object.keys(holders) as Capability[];

export const grants = (role: Role | null, capability: Capability) =>
  holders[capability].some((holder) => holder === role);

export const capabilitiesOf = (role: Role | null) =>
  capabilities.filter((capability) => grants(role, capability));

/** Whether the reader of a tournament may do this, as the server has told them. */
export const may = (
  tournament: { myCapabilities?: readonly Capability[] } | undefined,
  capability: Capability,
) => tournament?.myCapabilities?.includes(capability) ?? false;

/**
 * Who may make a call on a tournament or one of its parts: staff with a capability, the `player`
 * whose registration or table it is, a `viewer` who can see the event, or `anyone` at all.
 */
export type Allowed = Capability | "player" | "viewer" | "anyone";
