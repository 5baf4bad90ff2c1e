import { router, useLocalSearchParams } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { Refusal } from "../../../core/contracts/errors";
import type { Tournament } from "../../../core/contracts/tournaments";
import { type Capability, grants, may, roles } from "../../../core/rights";
import { screenPaths } from "../../../core/screenPaths";
import { EmptyState, Screen } from "../../components";
import { t } from "../../i18n";
import { useTournament } from "../../models/tournaments";
import { useSession } from "../../utils/session";
import { Pending, usableData } from "./Loaded";
import { SignInPrompt } from "./SignInPrompt";
import { useSignInGate } from "./useSignInGate";

interface Props {
  /** Stands in until the tournament has loaded. */
  title: string;
  /** Who may open the page. A capability admits the staff who have it. */
  audience?: "anyone" | "signedIn" | Capability;
  /** Draws the whole screen. */
  children(tournament: Tournament): ReactNode;
}

/** Loads and follows the route's tournament, and explains itself to those who can't see the page. */
export function EventFrame({ title, audience = "anyone", children }: Props) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { signedIn } = useSession();
  const query = useTournament(id);
  const tournament = usableData(query);
  const isHidden = query.error instanceof Refusal && query.error.code === "notFound";

  const findObstacle = () => {
    if (audience !== "anyone" && !signedIn) return <SignInPrompt />;
    if (isHidden) return <Hidden />;
    if (!tournament) return <Pending query={query} />;
    if (audience === "anyone" || audience === "signedIn") return null;
    if (may(tournament, audience)) return null;
    const lowestRole = roles.findLast((role) => grants(role, audience)) ?? "owner";
    return (
      <EmptyState
        icon={Lock}
        title={t(`events.detail.onlyFor.${lowestRole}`)}
        action={{
          title: t("events.detail.toEvent"),
          onPress: () => router.replace(screenPaths.event(id)),
        }}
      />
    );
  };
  const obstacle = findObstacle();
  if (tournament && !obstacle) return children(tournament);
  return (
    <Screen scroll title={title}>
      {obstacle}
    </Screen>
  );
}

function Hidden() {
  const { user, hasAccount } = useSession();
  const { signIn } = useSignInGate();
  return (
    <EmptyState
      icon={Lock}
      title={t("events.detail.hiddenTitle")}
      message={
        hasAccount
          ? t("events.detail.hidden", { email: user?.email ?? "" })
          : t("events.detail.hiddenVisitor")
      }
      action={hasAccount ? undefined : { title: t("connection.signIn"), onPress: signIn }}
    />
  );
}

/** The header of one of a tournament's pages. */
export const pageHeader = ({ id, name }: Tournament, title: string) => ({
  title,
  subtitle: name,
  parent: screenPaths.event(id),
});
