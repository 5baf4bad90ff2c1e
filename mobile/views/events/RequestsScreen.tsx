import UserCheck from "lucide-react-native/icons/user-check";
import X from "lucide-react-native/icons/x";
import { api } from "../../../core/contracts/api";
import type { JoinRequest } from "../../../core/contracts/registrations";
import type { Tournament } from "../../../core/contracts/tournaments";
import { countryName } from "../../../core/countries";
import { formatEventTime } from "../../../core/events/eventTime";
import {
  Button,
  EmptyState,
  GroupedList,
  IconButton,
  ListRow,
  Screen,
  Text,
  dotted,
} from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useJoinRequests } from "../../models/tournaments";
import { useAdmit } from "../roster/useAdmit";
import { ActionError } from "../shared/ActionError";
import { EventFrame, pageHeader } from "../shared/EventFrame";
import { Loaded } from "../shared/Loaded";
import { describeClaims } from "./labels";
import { useTakeOff } from "./useTakeOff";

export function RequestsScreen() {
  return (
    <EventFrame audience="requests" title={t("events.tools.requests")}>
      {(tournament) => <Requests tournament={tournament} />}
    </EventFrame>
  );
}

function Requests({ tournament }: { tournament: Tournament }) {
  const query = useJoinRequests(tournament.id);
  const takeOff = useTakeOff("waitlist");
  const answers = {
    reject: useAction(api.rejectJoinRequest),
    approve: useAdmit(tournament.state === "running" ? api.admitLateEntry : api.approveJoinRequest),
  };

  function renderButton(
    { registrationId: id, displayName }: JoinRequest,
    answer: keyof typeof answers,
  ) {
    const action = answers[answer];
    const title = t(`events.requests.${answer}`);
    const button = {
      label: t("common.labelled", { label: title, value: displayName }),
      loading: action.isPending && action.variables.params.id === id,
      onPress() {
        Object.values(answers).forEach(({ reset }) => reset());
        action.mutate({ params: { id } });
      },
    };
    return answer === "approve" ? (
      <Button {...button} compact variant="tinted" tone="good" title={title} />
    ) : (
      <IconButton {...button} icon={X} tone="bad" />
    );
  }

  const describe = ({ nationality, waitlistPlace: place, holdExpiresAt: end }: JoinRequest) =>
    dotted(
      place !== null && t("events.requests.place", { place }),
      end && t("events.requests.held", { time: formatEventTime(end, tournament) }),
      nationality && countryName(nationality),
    );
  // Before round 1, those in line get their seats in turn.
  const mayApprove = ({ rejected, waitlistPlace }: JoinRequest) =>
    tournament.state === "published" ? waitlistPlace === null : !rejected;

  const error = answers.approve.error ?? answers.reject.error;
  return (
    <Screen
      {...pageHeader(
        tournament,
        t(
          `events.tools.${query.data?.items.some(({ waitlisted }) => waitlisted) ? "waitlist" : "requests"}`,
        ),
      )}
      pinned={error && <ActionError error={error} />}
    >
      {takeOff.sheet}
      <Loaded query={query}>
        {({ items }) => (
          <GroupedList
            items={items}
            keyOf={({ registrationId }) => registrationId}
            sectionOf={({ rejected, waitlisted }) =>
              t(`events.requests.${rejected ? "declined" : waitlisted ? "waitlist" : "waiting"}`)
            }
            header={
              <Text quiet>
                {dotted(
                  t("events.seats", {
                    count: tournament.playerCount,
                    limit: tournament.playerLimit,
                  }),
                  describeClaims(tournament),
                )}
              </Text>
            }
            empty={
              <EmptyState
                icon={UserCheck}
                title={t("events.requests.emptyTitle")}
                message={t("events.requests.empty")}
              />
            }
            onRefresh={query.refetch}
            renderItem={(request, position) => (
              <ListRow
                {...position}
                title={request.displayName}
                subtitle={describe(request)}
                actions={
                  request.waitlisted
                    ? takeOff.button(request)
                    : !request.rejected && renderButton(request, "reject")
                }
                buttons={mayApprove(request) && renderButton(request, "approve")}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
