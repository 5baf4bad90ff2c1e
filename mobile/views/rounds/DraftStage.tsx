import { useMemo, useState } from "react";
import type { Preview } from "../../../core/contracts/drafts";
import type { RoundSummary } from "../../../core/contracts/rounds";
import { searchFor } from "../../../core/live/tables";
import { type ReviewedTable, reviewDraft } from "../../../core/rounds/review";
import { GroupedList, NoMatches } from "../../components";
import { t } from "../../i18n";
import { type DraftEditor, useDraft } from "../../models/drafts";
import { useSession } from "../../utils/session";
import { Pending, usableData } from "../shared/Loaded";
import { HeldSeats } from "../tickets/HeldSeats";
import { AbsenteeNotice } from "./AbsenteeNotice";
import { BetweenRounds, type BetweenRoundsProps } from "./BetweenRounds";
import { ControlFrame } from "./ControlFrame";
import { DraftFooter } from "./DraftFooter";
import { DraftRow } from "./DraftRow";
import { DraftSummary } from "./DraftSummary";
import { DraftTools, isFlagged } from "./DraftTools";
import { ExplanationSheet } from "./ExplanationSheet";
import { describeBye } from "./wording";

interface Props extends BetweenRoundsProps {
  round: RoundSummary;
}

const seats = ({ a, b }: ReviewedTable, playerId: string | undefined) =>
  playerId !== undefined && (a.id === playerId || b?.id === playerId);

const asSearchable = ({ table, a, b }: ReviewedTable) => ({
  table,
  playerBId: b?.id ?? null,
  nameA: a.name,
  nameB: b?.name ?? null,
  factionA: a.faction,
  factionB: b?.faction ?? null,
});

function DraftTables(props: Props & { editor: DraftEditor; preview: Preview }) {
  const { tournament, round, header, generate, editor, preview } = props;
  const { user } = useSession();
  const review = useMemo(() => reviewDraft(preview), [preview]);
  const [search, setSearch] = useState<string | null>(null);
  const [flaggedOnly, setFlaggedOnly] = useState(false);
  const [explained, setExplained] = useState<number>();
  const [tappedId, setTappedId] = useState<string>();
  const pickedId = review.tables.some((table) => seats(table, tappedId)) ? tappedId : undefined;

  function pick(playerId: string) {
    setTappedId(pickedId ? undefined : playerId);
    if (pickedId && pickedId !== playerId) editor.swap([pickedId, playerId]);
  }

  const matchesSearch = searchFor(search ?? "");
  const tables = review.tables.filter((table) =>
    search ? matchesSearch(asSearchable(table)) : !flaggedOnly || isFlagged(table),
  );

  return (
    <ControlFrame
      tournament={tournament}
      search={search}
      onSearch={setSearch}
      footer={
        <DraftFooter
          round={round}
          preview={preview}
          review={review}
          editor={editor}
          generate={generate}
          pickedName={pickedId && preview.names[pickedId]}
          onUnpick={() => setTappedId(undefined)}
        />
      }
    >
      <GroupedList
        items={tables}
        keyOf={({ table }) => String(table)}
        onRefresh={editor.query.refetch}
        header={
          search === null && (
            <>
              {header}
              <DraftSummary preview={preview} review={review} />
              <HeldSeats tournament={tournament} />
              <AbsenteeNotice tournamentId={tournament.id} preview={preview} generate={generate} />
              <DraftTools
                round={round}
                preview={preview}
                review={review}
                generate={generate}
                disabled={editor.isSaving}
                flaggedOnly={flaggedOnly}
                onFlaggedOnly={setFlaggedOnly}
              />
            </>
          )
        }
        empty={<NoMatches message={search ? undefined : t("rounds.draft.noFlags")} />}
        renderItem={(table, position) => (
          <DraftRow
            {...position}
            table={table}
            mine={seats(table, user?.id)}
            pickedId={pickedId}
            showsPath={preview.basis.pairingOrder === "winPath"}
            onPick={pick}
            onExplain={setExplained}
          />
        )}
      />
      <ExplanationSheet
        preview={preview}
        review={review}
        table={review.tables.find(({ table }) => table === explained)}
        byeWorth={describeBye(tournament)}
        onClose={() => setExplained(undefined)}
      />
    </ControlFrame>
  );
}

/** A round that only organizers can see. It may still be waiting for its pairings. */
export function DraftStage(props: Props) {
  const editor = useDraft(props.round.id, props.generate.isPending);
  const known = usableData(editor.query) !== undefined;
  if (known && editor.preview) {
    return <DraftTables {...props} editor={editor} preview={editor.preview} />;
  }
  if (known || props.generate.isPending) return <BetweenRounds {...props} />;
  return (
    <ControlFrame tournament={props.tournament}>
      <Pending query={editor.query} />
    </ControlFrame>
  );
}
