import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { DraftReview } from "../../../core/rounds/review";
import { Button, Column, Icon, Row, Text } from "../../components";
import { t } from "../../i18n";
import { describeBreaches, describeSwapCost } from "./wording";

// These stand in the footer, so they stay in sight however far down the list the swap is made.

export function SwapPrompt({ name, onCancel }: { name: string; onCancel: () => void }) {
  return (
    <Row gap="small">
      <Icon icon={ArrowLeftRight} tone="accent" />
      <Column flex accessible role="status">
        <Text bold numberOfLines={1}>
          {t("rounds.swap.picked", { name })}
        </Text>
        <Text variant="caption" quiet>
          {t("rounds.swap.pickOther")}
        </Text>
      </Column>
      <Button
        compact
        variant="tinted"
        tone="neutral"
        title={t("common.cancel")}
        onPress={onCancel}
      />
    </Row>
  );
}

function toneOf({ penalty, bestPenalty, extraBye, deadEnd }: DraftReview) {
  if (penalty > bestPenalty) return "bad";
  return extraBye || deadEnd ? "attention" : undefined;
}

export function SwapCost({ review, onUndo }: { review: DraftReview; onUndo: () => void }) {
  return (
    <Row gap="small">
      <Column flex accessible role="status">
        <Text bold tone={toneOf(review)}>
          {describeSwapCost(review)}
        </Text>
        <Text variant="caption" quiet>
          {review.rightfulBye
            ? t("rounds.reason.byeMoved", { name: review.rightfulBye })
            : describeBreaches(review)}
        </Text>
      </Column>
      <Button
        compact
        variant="tinted"
        icon={Undo2}
        title={t("rounds.swap.undo")}
        onPress={onUndo}
      />
    </Row>
  );
}
