import { useEffect, useRef } from "react";
import { useAnnounce } from "../../components";
import { t } from "../../i18n";
import { discardCells, useLostCells } from "../../models/scorecards";

/** A queue is refused one entry after another, and its sender is told once. */
const GATHER_MS = 1000;

/** Tells, on whichever screen is open, of entries that came too late for their card. */
export function LostCells() {
  const announce = useAnnounce();
  const lost = useLostCells();
  const told = useRef(new Set<string>());
  useEffect(() => {
    const [first] = lost.filter(({ id }) => !told.current.has(id));
    if (!first) return;
    const timer = setTimeout(() => {
      const alike = lost.filter(({ item }) => item.matchId === first.item.matchId);
      const facts = {
        table: first.item.table,
        count: alike.length,
        reason: first.refusal?.message ?? "",
      };
      announce({ tone: "attention", message: t("match.scorecard.lost", facts) });
      alike.forEach(({ id }) => told.current.add(id));
      discardCells(alike).catch(() => {});
    }, GATHER_MS);
    return () => clearTimeout(timer);
  }, [lost, announce]);
  return null;
}
