import type { RosterPlayer } from "../../core/contracts/roster";
import { countryName } from "../../core/countries";
import { dotted } from "./dotted";

export const describeEntrant = ({
  faction,
  nationality,
}: Pick<RosterPlayer, "faction" | "nationality">) =>
  dotted(faction, nationality && countryName(nationality));
