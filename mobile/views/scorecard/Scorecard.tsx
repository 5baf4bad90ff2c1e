import CloudUpload from "lucide-react-native/icons/cloud-upload";
import GitCompareArrows from "lucide-react-native/icons/git-compare-arrows";
import { useState } from "react";
import type { Match } from "../../../core/contracts/matches";
import type { CellEntry } from "../../../core/contracts/scorecards";
import type { Place } from "../../../core/matches/scorecard";
import type { Side } from "../../../core/matches/sides";
import { Column, Notice, Text } from "../../components";
import { t } from "../../i18n";
import { type Clash, queueCell, useScorecard } from "../../models/scorecards";
import { useDeviceWriter } from "../shared/useDeviceWriter";
import { CardGrid } from "./CardGrid";
import { CellSheet } from "./CellSheet";
import { useLasting } from "./useLasting";
import { describePlace, describeValue } from "./wording";

interface Props {
  match: Match;
  /** The reader's, if they play here. */
  side?: Side | null;
  /** Otherwise it shows only if it has been kept. */
  editable?: boolean;
}

function ClashChoice({
  match,
  clash,
  onEnter,
}: {
  match: Match;
  clash: Clash;
  onEnter(entry: CellEntry): void;
}) {
  const { side, cell, theirs: was } = clash;
  const [mine, theirs] = [describeValue(clash.mine), describeValue(was)];
  return (
    <Notice
      tone="bad"
      icon={GitCompareArrows}
      title={t("match.scorecard.clash.title")}
      message={t("match.scorecard.clash.message", {
        place: describePlace(match, clash),
        mine,
        theirs,
      })}
      actions={[
        {
          title: t("match.scorecard.clash.keep", { vp: theirs }),
          onPress: () => onEnter({ side, cell, vp: was, was }),
        },
        {
          title: t("match.scorecard.clash.useMine", { vp: mine }),
          onPress: () => onEnter({ side, cell, vp: clash.mine, was }),
        },
      ]}
    />
  );
}

export function Scorecard({ match, side, editable }: Props) {
  const card = useScorecard(match);
  const write = useDeviceWriter();
  const [place, setPlace] = useState<Place>();
  const isWaiting = useLasting(card.waiting.length > 0);
  if (!editable && !card.isKept) return null;

  const enter = (entry: CellEntry) => void write(() => queueCell(match, entry));
  return (
    <Column gap="small">
      {card.clashes.map((clash) => (
        <ClashChoice key={clash.side + clash.cell} match={match} clash={clash} onEnter={enter} />
      ))}
      <CardGrid
        match={match}
        card={card}
        first={side ?? "a"}
        showsUnsent={isWaiting}
        onPress={editable ? setPlace : undefined}
      />
      {isWaiting && (
        <Notice
          tone="attention"
          icon={CloudUpload}
          message={t("match.scorecard.waiting", { count: card.waiting.length })}
        />
      )}
      {!card.isKept && (
        <Text variant="caption" quiet>
          {t("match.scorecard.hint")}
        </Text>
      )}
      <CellSheet
        match={match}
        card={card}
        place={editable ? place : undefined}
        onEnter={enter}
        onMove={setPlace}
      />
    </Column>
  );
}
