import type { Registration } from "../../../core/contracts/registrations";
import { screenPaths } from "../../../core/screenPaths";

export const queuePath = (tournamentId: string) => screenPaths.eventPage(tournamentId, "review");

export const reviewPath = ({ tournamentId, id }: Registration) =>
  `${queuePath(tournamentId)}/${id}`;
