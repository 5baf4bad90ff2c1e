import { z } from "zod";
import { createStoredState } from "../utils/storage";

const followed = createStoredState({
  key: "followedPlayers",
  schema: z.array(z.string()),
  initial: [],
});

/** The players whose tables this device keeps on top, in every event. Visitors may follow too. */
export const useFollowedIds = () => followed.use();

export const toggleFollowed = (playerId: string) =>
  followed.update((ids) =>
    ids.includes(playerId) ? ids.filter((id) => id !== playerId) : [...ids, playerId],
  );
