import Shuffle from "lucide-react-native/icons/shuffle";
import type { Preview } from "../../../core/contracts/drafts";
import type { RoundSummary } from "../../../core/contracts/rounds";
import type { DraftReview, ReviewedTable } from "../../../core/rounds/review";
import { Button, Chip, Column, Row, Text, useAnnounce, useIsCramped } from "../../components";
import { t } from "../../i18n";
import { RoundPlanButton } from "../desk/RoundPlanButton";
import type { Generate } from "./useGenerate";
import { usePairAgain } from "./usePairAgain";

interface Props {
  round: RoundSummary;
  preview: Preview;
  review: DraftReview;
  generate: Generate;
  disabled: boolean;
  flaggedOnly: boolean;
  onFlaggedOnly: (flaggedOnly: boolean) => void;
}

export const isFlagged = ({ violations, clubmates, pairedDown, swapped }: ReviewedTable) =>
  violations.length > 0 || clubmates || pairedDown || swapped;

export function DraftTools(props: Props) {
  const { round, preview, review, generate, disabled, flaggedOnly, onFlaggedOnly } = props;
  const announce = useAnnounce();
  const isCramped = useIsCramped();
  const flagged = review.tables.filter(isFlagged).length;
  const message = t(round.number === 1 ? "rounds.again.drawn" : "rounds.again.best");
  const again = usePairAgain(preview, () =>
    generate.run(preview.version, () => announce({ message })),
  );

  return (
    <Column>
      <Row wrap justify="space-between">
        {flagged > 0 || flaggedOnly ? (
          <Chip
            title={t("rounds.draft.flagged")}
            dot="attention"
            count={flagged}
            selected={flaggedOnly}
            onPress={() => onFlaggedOnly(!flaggedOnly)}
          />
        ) : (
          <Text variant="heading">{t("rounds.draft.title", { number: round.number })}</Text>
        )}
        <Button
          compact
          variant="plain"
          icon={Shuffle}
          title={t("rounds.again.title")}
          loading={generate.isPending}
          disabled={disabled}
          onPress={again.ask}
        />
      </Row>
      <Row wrap={isCramped} gap="small" justify="space-between">
        <Text variant="caption" quiet>
          {t("rounds.draft.hint")}
        </Text>
        <RoundPlanButton round={round} />
      </Row>
      {again.question}
    </Column>
  );
}
