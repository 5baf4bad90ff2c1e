import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Eye from "lucide-react-native/icons/eye";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isUnstarted } from "../../../core/events/entry";
import { takesLists } from "../../../core/submissions/review";
import {
  Button,
  Group,
  Icon,
  ListRow,
  Notice,
  PillButton,
  Sheet,
  useAnnounce,
} from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { fromNow } from "../armies/wording";
import { ActionError } from "../shared/ActionError";
import { useNow } from "../shared/useNow";

/** Round 1 opens the lists to the players, whatever the organizer has chosen. */
export const audienceOf = (tournament: Tournament) =>
  tournament.listsPublishedTo ?? (isUnstarted(tournament) ? "nobody" : "players");

function PublishForm({ tournament, onClose }: { tournament: Tournament; onClose: () => void }) {
  const announce = useAnnounce();
  const now = useNow();
  const publish = useAction(api.publishLists);
  const current = audienceOf(tournament);
  const [chosen, setChosen] = useState<typeof current>(current === "nobody" ? "players" : current);
  const audiences = (["nobody", "players", "everyone"] as const).filter(
    (audience) => audience !== "nobody" || isUnstarted(tournament),
  );
  const isEarly = chosen !== "nobody" && takesLists(tournament, now);

  const save = () =>
    publish.mutate(
      { params: { id: tournament.id }, body: { to: chosen === "nobody" ? null : chosen } },
      {
        onSuccess() {
          onClose();
          announce({ tone: "good", message: t(`review.publish.state.${chosen}`) });
        },
      },
    );
  return (
    <>
      <Group>
        {audiences.map((audience) => (
          <ListRow
            key={audience}
            selected={audience === chosen}
            leading={
              audience === chosen ? (
                <Icon icon={CircleCheck} tone="accent" />
              ) : (
                <Icon icon={Circle} />
              )
            }
            title={t(`review.publish.to.${audience}`)}
            subtitle={t(`review.publish.hint.${audience}`)}
            onPress={() => setChosen(audience)}
          />
        ))}
      </Group>
      {isEarly && (
        <Notice
          tone="attention"
          message={t("review.publish.early", { when: fromNow(tournament.listDeadline) })}
        />
      )}
      <ActionError error={publish.error} />
      <Button
        title={t(chosen === "nobody" ? "review.publish.hide" : "review.publish.confirm")}
        disabled={chosen === current}
        loading={publish.isPending}
        onPress={save}
      />
    </>
  );
}

/** A pill, to stand in a `PillBar`. */
export function PublishLists({ tournament }: { tournament: Tournament }) {
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <PillButton title={t("review.publish.title")} icon={Eye} onPress={() => setOpen(true)} />
      <Sheet
        visible={open}
        onClose={close}
        title={t("review.publish.question")}
        subtitle={tournament.name}
      >
        <PublishForm tournament={tournament} onClose={close} />
      </Sheet>
    </>
  );
}
