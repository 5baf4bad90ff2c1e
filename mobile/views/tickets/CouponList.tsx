import Plus from "lucide-react-native/icons/plus";
import TicketPercent from "lucide-react-native/icons/ticket-percent";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { Coupon } from "../../../core/contracts/tickets";
import type { Tournament } from "../../../core/contracts/tournaments";
import { isExhausted } from "../../../core/tickets/price";
import {
  Badge,
  Button,
  ConfirmSheet,
  EmptyState,
  GroupedList,
  IconButton,
  ListRow,
  Sheet,
  dotted,
} from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useCoupons } from "../../models/tickets";
import { Loaded } from "../shared/Loaded";
import { CouponForm } from "./CouponForm";

export function CouponList({ tournament }: { tournament: Tournament }) {
  const query = useCoupons(tournament.id);
  const remove = useAction(api.removeCoupon);
  const [adding, setAdding] = useState(false);
  const [chosen, setChosen] = useState<Coupon>();
  const close = () => {
    setAdding(false);
    setChosen(undefined);
  };

  function askToRemove(coupon: Coupon) {
    remove.reset();
    setChosen(coupon);
  }

  return (
    <>
      <Sheet visible={adding} onClose={close} title={t("tickets.coupon.add")}>
        <CouponForm tournamentId={tournament.id} onSaved={close} />
      </Sheet>
      <ConfirmSheet
        danger
        visible={!!chosen}
        icon={Trash}
        title={t("tickets.coupon.removeTitle", { code: chosen?.code ?? "" })}
        message={t("tickets.coupon.removeMessage")}
        confirmTitle={t("common.remove")}
        loading={remove.isPending}
        error={remove.error?.message}
        onConfirm={() =>
          chosen && remove.mutate({ params: { id: chosen.id } }, { onSuccess: close })
        }
        onClose={close}
      />
      <Loaded query={query}>
        {({ items }) => (
          <GroupedList
            items={items}
            keyOf={({ id }) => id}
            header={
              <Button
                variant="tinted"
                icon={Plus}
                title={t("tickets.coupon.add")}
                onPress={() => setAdding(true)}
              />
            }
            empty={
              <EmptyState
                icon={TicketPercent}
                title={t("tickets.coupon.none")}
                message={t("tickets.coupon.noneMessage")}
              />
            }
            onRefresh={query.refetch}
            renderItem={(coupon, position) => (
              <ListRow
                {...position}
                title={coupon.code}
                badges={
                  isExhausted(coupon) && (
                    <Badge tone="attention" title={t("tickets.coupon.usedUp")} />
                  )
                }
                subtitle={dotted(
                  t("tickets.checkout.percentOff", { percent: coupon.percentOff }),
                  t("tickets.coupon.uses", { uses: coupon.uses, maxUses: coupon.maxUses }),
                )}
                actions={
                  <IconButton
                    icon={Trash}
                    tone="neutral"
                    label={t("common.labelled", { label: t("common.remove"), value: coupon.code })}
                    onPress={() => askToRemove(coupon)}
                  />
                }
              />
            )}
          />
        )}
      </Loaded>
    </>
  );
}
