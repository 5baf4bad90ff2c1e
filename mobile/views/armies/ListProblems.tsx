import { useMemo } from "react";
import type { ListProblem } from "../../../core/contracts/review";
import type { ListContent } from "../../../core/lists";
import { checkList } from "../../../core/submissions/checks";
import { Column, Notice, Text } from "../../components";
import { t } from "../../i18n";
import { figure } from "./wording";

export function describeProblem({ code, ...numbers }: ListProblem) {
  const figures = Object.entries<number>(numbers).map(([name, value]) => [name, figure(value)]);
  return t(`review.problem.${code}`, Object.fromEntries(figures));
}

export const useListProblems = (list: ListContent, eventLimit: number | null) =>
  useMemo(() => checkList(list, eventLimit), [list, eventLimit]);

interface Props {
  list: ListContent;
  eventLimit: number | null;
  /** It is the player who reads this, before submitting. */
  own?: boolean;
}

/** The event's checks that this list fails, if any. */
export function ListProblems({ list, eventLimit, own }: Props) {
  const problems = useListProblems(list, eventLimit);
  if (problems.length === 0) return null;
  return (
    <Notice tone="attention" title={t("review.problems", { count: problems.length })}>
      <Column gap="tiny">
        {problems.map((problem) => (
          <Text key={problem.code}>{describeProblem(problem)}</Text>
        ))}
        {own && <Text tone="attention">{t("review.problemsAllowed")}</Text>}
      </Column>
    </Notice>
  );
}
