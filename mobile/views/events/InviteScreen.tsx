import Send from "lucide-react-native/icons/send";
import { api } from "../../../core/contracts/api";
import type { Invitation } from "../../../core/contracts/invitations";
import type { Tournament } from "../../../core/contracts/tournaments";
import {
  Badge,
  Button,
  GroupedList,
  IconButton,
  ListRow,
  Notice,
  Row,
  Screen,
  Text,
} from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useInvitations } from "../../models/tournaments";
import { ActionError } from "../shared/ActionError";
import { EventFrame, pageHeader } from "../shared/EventFrame";
import { Pending, usableData } from "../shared/Loaded";
import { InviteForm } from "./InviteForm";

const statusTones = { sent: "accent", accepted: "good", expired: "neutral" } as const;

const mailFailed = ({ status, mail }: Invitation) => status === "sent" && mail === "failed";

function StatusBadge({ invitation }: { invitation: Invitation }) {
  const { status, mail, left } = invitation;
  if (left) return <Badge title={t("events.invite.status.left")} />;
  if (mailFailed(invitation)) return <Badge tone="bad" title={t("events.invite.failed")} />;
  if (status === "sent" && mail === "sending") return <Badge title={t("events.invite.sending")} />;
  return <Badge tone={statusTones[status]} title={t(`events.invite.status.${status}`)} />;
}

export function InviteScreen() {
  return (
    <EventFrame audience="invitations" title={t("events.tools.invite")}>
      {(tournament) => <Invitations tournament={tournament} />}
    </EventFrame>
  );
}

function Invitations({ tournament }: { tournament: Tournament }) {
  const query = useInvitations(tournament.id);
  const invitations = usableData(query)?.items;
  const resend = useAction(api.invite);
  const revoke = useAction(api.revokeInvitation);

  const failed = invitations?.filter(mailFailed) ?? [];
  const sendAgain = (again: Invitation[]) =>
    resend.mutate({
      params: { id: tournament.id },
      body: { addresses: again.map(({ email }) => email).join("\n") },
    });

  function renderAction(invitation: Invitation) {
    const { id, email, status, left } = invitation;
    const labelled = (label: string) => t("common.labelled", { label, value: email });
    if (status === "accepted" && !left) return null;
    return (
      <>
        {status !== "sent" && (
          <IconButton
            icon={Send}
            tone="accent"
            label={labelled(t("events.invite.resend"))}
            onPress={() => sendAgain([invitation])}
          />
        )}
        {status !== "expired" && (
          <Button
            compact
            variant="plain"
            tone="neutral"
            title={t("events.invite.revoke")}
            label={labelled(t("events.invite.revoke"))}
            onPress={() => revoke.mutate({ params: { id } })}
          />
        )}
      </>
    );
  }

  const error = resend.error ?? revoke.error;
  return (
    <Screen
      {...pageHeader(tournament, t("events.tools.invite"))}
      pinned={error && <ActionError error={error} />}
    >
      <GroupedList
        items={invitations ?? []}
        keyOf={({ id }) => id}
        sectionOf={() => t("events.invite.list")}
        header={
          <>
            {tournament.state === "draft" && <Notice message={t("events.invite.draft")} />}
            <InviteForm tournamentId={tournament.id} />
            {failed.length > 0 && (
              <Notice
                tone="bad"
                title={t("events.invite.failedTitle", { count: failed.length })}
                message={t("events.invite.failedMessage")}
                actions={[
                  {
                    title: t("events.invite.resend"),
                    loading: resend.isPending,
                    onPress: () => sendAgain(failed),
                  },
                ]}
              />
            )}
          </>
        }
        empty={
          invitations ? (
            <Text quiet center>
              {t("events.invite.none")}
            </Text>
          ) : (
            <Pending query={query} />
          )
        }
        onRefresh={query.refetch}
        renderItem={(invitation, position) => (
          <ListRow
            {...position}
            title={invitation.email}
            subtitle={
              <Row>
                <StatusBadge invitation={invitation} />
              </Row>
            }
            actions={renderAction(invitation)}
          />
        )}
      />
    </Screen>
  );
}
