import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { api } from "../../../core/contracts/api";
import { couponInputSchema } from "../../../core/contracts/tickets";
import { Button, NumberField, Row, TextField, useIsCramped } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { ActionError } from "../shared/ActionError";
import { FormField } from "../shared/FormField";

export function CouponForm({
  tournamentId,
  onSaved,
}: {
  tournamentId: string;
  onSaved: () => void;
}) {
  const create = useAction(api.createCoupon);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(couponInputSchema),
    defaultValues: { code: "", percentOff: 10, maxUses: 10 },
  });
  const share = useIsCramped() ? ({ width: "100%" } as const) : { flex: 1 };
  const save = handleSubmit((body) =>
    create.mutate({ params: { id: tournamentId }, body }, { onSuccess: onSaved }),
  );
  return (
    <>
      <FormField control={control} name="code">
        {(field) => (
          <TextField
            {...field}
            label={t("tickets.coupon.code")}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        )}
      </FormField>
      <Row gap="small" align="flex-start" wrap>
        {(["percentOff", "maxUses"] as const).map((name) => (
          <FormField key={name} control={control} name={name}>
            {(field) => (
              <NumberField {...field} label={t(`tickets.coupon.${name}`)} style={share} />
            )}
          </FormField>
        ))}
      </Row>
      <ActionError error={create.error} />
      <Button title={t("common.save")} loading={create.isPending} onPress={save} />
    </>
  );
}
