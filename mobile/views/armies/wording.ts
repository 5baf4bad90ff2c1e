import dayjs from "dayjs";
import relativeTime from "dayjs/plugin/relativeTime";
import { listLimits } from "../../../core/contracts/lists";
import type {
  Gear,
  ListComparison,
  ListContent,
  ListUnit,
  ListUnitChange,
} from "../../../core/lists";
import { dotted } from "../../components";
import { t } from "../../i18n";
import { serverNow } from "../../utils/serverClock";

dayjs.extend(relativeTime);

export const figure = (value: number) => value.toLocaleString("en");

export const signed = (value: number) => `${value < 0 ? "−" : "+"}${figure(Math.abs(value))}`;

/** "in 2 days" or "an hour ago", by the server's clock. */
export const fromNow = (instant: string) => dayjs(instant).from(serverNow());

/** For what has happened, so that a clock a second out never puts it in the future. */
export const ago = (instant: string) =>
  dayjs(Math.min(Date.parse(instant), serverNow())).from(serverNow());

export const describeArmy = ({
  faction,
  detachments,
}: Pick<ListContent, "detachments"> & { faction: string | null }) =>
  dotted(faction || t("lists.noFaction"), ...detachments);

export function copyName({ name }: Pick<ListContent, "name">) {
  const suffix = t("lists.copySuffix");
  const fitting = name.slice(0, listLimits.nameLength - suffix.length);
  return fitting.replace(/\p{Surrogate}$/u, "") + suffix;
}

export const sentences = (...parts: (string | false | undefined)[]) =>
  parts.filter(Boolean).join(" ");

export const fromTo = (before: string, after: string) =>
  before === after ? after : t("lists.compare.beforeAfter", { before, after });

/** "5 models, 65 points", or with a later version, "5 → 10 models, 65 → 130 points". */
export const describeUnit = (unit: ListUnit, later = unit) =>
  t("lists.unitFigures", {
    models:
      unit.count === later.count
        ? t("lists.models", { count: unit.count })
        : t("lists.modelsChanged", { change: fromTo(figure(unit.count), figure(later.count)) }),
    points: fromTo(figure(unit.points), figure(later.points)),
  });

const listGear = (gear: Gear[]) =>
  gear.map(({ name, count }) => (count > 1 ? `${count}× ${name}` : name)).join(", ");

/** "Killkannon → Zzap gun", or nothing where a unit's wargear is as it was. */
export function describeGear({ lost, gained }: Pick<ListUnitChange, "lost" | "gained">) {
  const [before, after] = [listGear(lost), listGear(gained)];
  if (before && after) return fromTo(before, after);
  return before
    ? t("lists.change.lost", { gear: before })
    : after && t("lists.change.gained", { gear: after });
}

export const describeWarlord = ({ before, after }: NonNullable<ListComparison["warlord"]>) =>
  t("lists.compare.beforeAfter", {
    before: before || t("lists.compare.noWarlord"),
    after: after || t("lists.compare.noWarlord"),
  });

const MOST_UNITS_NAMED = 2;

/** "Battlewagon: Killkannon → Zzap gun; 2 units added, 1 removed, +35 points" */
export function describeChange(comparison: ListComparison) {
  const { fields, pointsDifference, reordered, textChanged, warlord } = comparison;
  // More models bring more wargear, which is no news. A swap always is.
  const rearmed = comparison.changed.filter(({ before, after, lost, gained }) =>
    before.count === after.count ? lost.length + gained.length > 0 : lost[0] && gained[0],
  );
  const counts = {
    added: comparison.added.length,
    removed: comparison.removed.length,
    changed: comparison.changed.length - rearmed.length,
  };
  const units = (["added", "removed", "changed"] as const)
    .filter((kind) => counts[kind] > 0)
    .map((kind, index) =>
      t(index === 0 ? "lists.change.firstUnits" : "lists.change.moreUnits", {
        count: counts[kind],
        verb: t(`lists.change.${kind}`),
      }),
    );
  const named = [
    ...rearmed
      .slice(0, MOST_UNITS_NAMED)
      .map((unit) => t("lists.change.gear", { unit: unit.after.name, change: describeGear(unit) })),
    ...(warlord ? [t("lists.change.warlord", { change: describeWarlord(warlord) })] : []),
  ];
  const unnamed = rearmed.length - MOST_UNITS_NAMED;
  const summed = [
    unnamed > 0 && t("lists.change.moreGear", { count: unnamed }),
    ...units,
    pointsDifference !== 0 && t("lists.change.points", { difference: signed(pointsDifference) }),
    ...fields.map(({ field }) =>
      t("lists.change.field", { field: t(`lists.field.${field}`).toLowerCase() }),
    ),
    reordered && t("lists.change.reordered"),
    textChanged && units.length + named.length === 0 && t("lists.change.text"),
  ];
  return [...named, summed.filter(Boolean).join(", ")].filter(Boolean).join("; ");
}
