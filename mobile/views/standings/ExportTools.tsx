import FileDown from "lucide-react-native/icons/file-down";
import Printer from "lucide-react-native/icons/printer";
import { useState } from "react";
import type { RoundSummary } from "../../../core/contracts/rounds";
import {
  type PrintoutFormat,
  type PrintoutKind,
  printoutKindSchema,
} from "../../../core/contracts/standings";
import type { Tournament } from "../../../core/contracts/tournaments";
import { Group, Icon, ListRow, PillButton, Sheet, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { usePrintout } from "../../models/standings";

interface Props {
  tournament: Pick<Tournament, "id">;
  /** Without one, the pills go straight to the standings. */
  round?: Pick<RoundSummary, "id" | "number"> | null;
}

const icons = { html: Printer, csv: FileDown };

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
  const announce = useAnnounce();
  const printout = usePrintout(tournament.id, ({ message }) => announce({ tone: "bad", message }));
  const title = t(`standings.printouts.${format}`);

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
        onPress={() => (round ? setChoosing(true) : make("standings"))}
      />
      {round && (
        <Sheet
          visible={choosing}
          onClose={() => setChoosing(false)}
          title={title}
          subtitle={t("standings.games.round", { number: round.number })}
        >
          <Group>
            {printoutKindSchema.options.map((kind) => (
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
