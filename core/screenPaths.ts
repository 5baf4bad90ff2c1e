/** The app's screens that the server links to, in mail and notifications. */
export const screenPaths = {
  events: "/",
  lists: "/lists",
  /** Both take a code after `#`. */
  pass: "/pass",
  door: "/door",
  match: (matchId: string) => `/matches/${matchId}`,
  event: (tournamentId: string) => `/events/${tournamentId}`,
  eventPage: (tournamentId: string, page: EventPage) => `/events/${tournamentId}/${page}`,
};

export type EventPage =
  | "board"
  | "checkout"
  | "control"
  | "duplicate"
  | "edit"
  | "invite"
  | "live"
  | "log"
  | "requests"
  | "review"
  | "roster"
  | "seat"
  | "staff"
  | "terrain"
  | "tickets";
