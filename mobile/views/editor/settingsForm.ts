import { zodResolver } from "@hookform/resolvers/zod";
import dayjs from "dayjs";
import { getLocales } from "expo-localization";
import { useEffect, useState } from "react";
import { type Resolver, type UseFormReturn, useForm } from "react-hook-form";
import { defaultBattleScale, presets } from "../../../core/contracts/formats";
import {
  type Tournament,
  type TournamentInput,
  defaultPairingRules,
  defaultScoring,
  tournamentInputSchema,
} from "../../../core/contracts/tournaments";
import { thisDevice } from "../../../core/events/eventTime";
import { keepClockTime } from "../../../core/events/timeZones";
import { isCurrencyCode } from "../../../core/tickets/currencies";
import { unsavedSettings } from "../../models/typed";

export type Setting = keyof TournamentInput;

export type SettingsForm = UseFormReturn<TournamentInput>;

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
    ...presets.standard,
    battleScale: defaultBattleScale,
    rotateTables: false,
    pointsLimit: 2000,
    priceMinor: null,
    currency: localCurrency(),
    payment: "direct",
    paymentInstructions: "",
    payBy: null,
  };
}

/** Its dates start as a new event's do, on the clock of its own zone. */
function copiedSettings(original: Tournament): TournamentInput {
  const start = keepClockTime(startingSettings().startAt, thisDevice.timeZone, original.timeZone);
  return {
    ...original,
    startAt: start,
    registrationDeadline: start,
    listDeadline: start,
    payBy: null,
  };
}

const changesIn = (values: TournamentInput, saved: TournamentInput) =>
  Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(saved[name as Setting]),
  );

function keep(key: string, changes: [string, unknown][]) {
  const kept = changes.length > 0 ? Object.fromEntries(changes) : undefined;
  // The form still holds the changes, so a full disk needs no message here.
  unsavedSettings.keep(key, kept).catch(() => {});
}

/** The editor's form. Its changes stay on the device until `forget` is called. */
export function useSettingsForm(tournament?: Tournament, original?: Tournament) {
  const key = tournament?.id ?? (original ? `copy of ${original.id}` : "new");
  const [saved] = useState<TournamentInput>(
    () => tournament ?? (original ? copiedSettings(original) : startingSettings()),
  );
  const [restored] = useState(() => unsavedSettings.get(key));
  const changes = unsavedSettings.use(key);
  const form = useForm<TournamentInput>({
    // Every field has a value here, so the schema's defaults never apply.
    resolver: zodResolver(tournamentInputSchema) as Resolver<TournamentInput>,
    defaultValues: { ...saved, ...restored },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => keep(key, changesIn(values, saved)),
      }),
    [form, key, saved],
  );

  return { form, changes, wasRestored: !!restored, forget: () => keep(key, []) };
}
