import { zodResolver } from "@hookform/resolvers/zod";
import dayjs from "dayjs";
import { getLocales } from "expo-localization";
import { type Resolver, useForm } from "react-hook-form";
import {
  type Tournament,
  type TournamentInput,
  defaultPairingRules,
  defaultScoring,
  tournamentInputSchema,
} from "../../../core/contracts/tournaments";
import { thisDevice } from "../../../core/events/eventTime";
import { isCurrencyCode } from "../../../core/tickets/currencies";

const SATURDAY = 6;

function localCurrency() {
  const code = getLocales()[0]?.currencyCode;
  return code && isCurrencyCode(code) ? code : "USD";
}

/** A one-day event on the Saturday of the week after next. */
function startingSettings(): TournamentInput {
  const start = dayjs().add(2, "week").day(SATURDAY).hour(9).startOf("hour").toISOString();
  return {
    name: "",
    description: "",
    access: "open",
    format: "inPerson",
    venue: null,
    timeZone: thisDevice.timeZone,
    startAt: start,
    registrationDeadline: start,
    listDeadline: start,
    playerLimit: 16,
    roundCount: 3,
    scoring: defaultScoring,
    pairingRules: defaultPairingRules,
    priceMinor: null,
    currency: localCurrency(),
  };
}

export const useSettingsForm = (tournament?: Tournament) =>
  useForm<TournamentInput>({
    // Every field has a value here, so the schema's defaults never apply.
    resolver: zodResolver(tournamentInputSchema) as Resolver<TournamentInput>,
    defaultValues: tournament ?? startingSettings(),
  });

export type SettingsForm = ReturnType<typeof useSettingsForm>;
