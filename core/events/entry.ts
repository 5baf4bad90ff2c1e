import type { Tournament } from "../contracts/tournaments";

export const isRegistrationOpen = (
  { state, registrationDeadline }: Pick<Tournament, "state" | "registrationDeadline">,
  now: string,
) => state === "published" && now <= registrationDeadline;

export const isUnstarted = ({ state }: Pick<Tournament, "state">) =>
  state === "draft" || state === "published";

export const isOver = ({ state }: Pick<Tournament, "state">) =>
  state === "completed" || state === "cancelled";
