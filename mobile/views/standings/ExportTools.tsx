import FileDown from "lucide-react-native/icons/file-down";
import Printer from "lucide-react-native/icons/printer";
import { useState } from "react";
import type { RoundSummary } from "../../../core/contracts/rounds";
import type { PrintoutFormat, PrintoutKind } from "../../../core/contracts/standings";
import type { Tournament } from "../../../core/contracts/tournaments";
import { Group, Icon, ListRow, PillButton, Sheet } from "../../components";
import { t } from "../../i18n";
import { usePrintout } from "../../models/standings";
import { useAnnounceError } from "../shared/useAnnounceError";

interface Props {
  tournament: Pick<Tournament, "id">;
  /** Without one, only what concerns the whole event is offered. */
  round?: Pick<RoundSummary, "id" | "number"> | null;
}

const icons = { html: Printer, csv: FileDown };

const offers: Record<PrintoutFormat, Record<"round" | "event", PrintoutKind[]>> = {
  html: { round: ["pairingsByName", "pairingsByTable", "slips"], event: ["standings"] },
  csv: { round: ["pairingsByName", "pairingsByTable"], event: ["standings", "games"] },
};

/** The Print and Export CSV pills, to stand in a `PillBar`. */
export function ExportTools(props: Props) {
  return (
    <>
      <ExportPill {...props} format="html" />
      <ExportPill {...props} format="csv" />
    </>
  );
}

function ExportPill({ tournament, round, format }: Props & { format: PrintoutFormat }) {
  const [choosing, setChoosing] = useState(false);
  const onError = useAnnounceError();
  const printout = usePrintout(tournament.id, onError);
  const title = t(`standings.printouts.${format}`);
  const kinds = [...(round ? offers[format].round : []), ...offers[format].event];

  function make(kind: PrintoutKind) {
    setChoosing(false);
    printout.mutate({ kind, format, roundId: round?.id });
  }

  return (
    <>
      <PillButton
        title={title}
        icon={icons[format]}
        loading={printout.isPending}
        onPress={() => (kinds.length > 1 ? setChoosing(true) : make("standings"))}
      />
      {kinds.length > 1 && (
        <Sheet
          visible={choosing}
          onClose={() => setChoosing(false)}
          title={title}
          subtitle={round ? t("standings.games.round", { number: round.number }) : undefined}
        >
          <Group>
            {kinds.map((kind) => (
              <ListRow
                key={kind}
                title={t(`standings.printouts.${kind}`)}
                subtitle={t(`standings.printouts.hints.${kind}`)}
                trailing={<Icon icon={icons[format]} tone="accent" />}
                onPress={() => make(kind)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
