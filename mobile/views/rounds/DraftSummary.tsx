import type { Preview } from "../../../core/contracts/drafts";
import type { DraftReview } from "../../../core/rounds/review";
import { listInWords } from "../../../core/rounds/wording";
import { Notice } from "../../components";
import { t } from "../../i18n";
import { describeBreaches } from "./wording";

function verdictOn({ edited, broken, tables }: DraftReview) {
  if (edited) return t("rounds.summary.edited");
  if (broken.length > 0) return t("rounds.summary.lowest");
  const count = tables.filter(({ pairedDown }) => pairedDown).length;
  return count > 0 ? t("rounds.summary.pairedDown", { count }) : t("rounds.summary.level");
}

export function DraftSummary({ preview, review }: { preview: Preview; review: DraftReview }) {
  const splitting = preview.rulesSplittingLeaders.map(
    (rule) => `“${t(`rounds.rules.name.${rule}`)}”`,
  );
  return (
    <>
      <Notice
        tone={review.broken.length > 0 || review.rightfulBye ? "attention" : "good"}
        title={describeBreaches(review)}
        message={verdictOn(review)}
      />
      {splitting.length > 0 && (
        <Notice
          tone="attention"
          title={t("rounds.summary.split", {
            count: splitting.length,
            rules: listInWords(splitting),
          })}
          message={t("rounds.summary.splitHint")}
        />
      )}
    </>
  );
}
