import { useMutation } from "@tanstack/react-query";
import { useMemo } from "react";
import { api } from "../../core/contracts/api";
import type { RequestOf } from "../../core/contracts/endpoint";
import { standingsOf } from "../../core/standings";
import { call } from "../utils/api";
import { printPage, saveCsv } from "../utils/documents";
import { byId } from "./cache";
import { useApi } from "./query";

/** Waits until there is an id. */
export const useLedger = (id: string | null | undefined) =>
  useApi(api.getLedger, byId(id ?? ""), { enabled: !!id });

/** Worked out on the device, so they move as soon as a followed tournament reports a result. */
export function useStandings(tournamentId: string | null | undefined) {
  const { data: ledger, error, refetch, dataUpdatedAt } = useLedger(tournamentId);
  const data = useMemo(() => ledger && { ...standingsOf(ledger), ledger }, [ledger]);
  return { data, error, refetch, dataUpdatedAt };
}

export type LiveStandings = NonNullable<ReturnType<typeof useStandings>["data"]>;

/** Fetches a printout, and hands it to the printer or saves it. */
export const usePrintout = (id: string, onError: (error: Error) => void) =>
  useMutation({
    async mutationFn(query: RequestOf<typeof api.getPrintout>["query"]) {
      const file = await call(api.getPrintout, { params: { id }, query });
      await (query.format === "html" ? printPage(file.content) : saveCsv(file));
    },
    onError,
  });
