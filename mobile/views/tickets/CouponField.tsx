import { Button, Column, Row, TextField } from "../../components";
import { t } from "../../i18n";
import { ActionError } from "../shared/ActionError";

interface Props {
  code: string;
  loading: boolean;
  error: Error | null;
  onChange: (code: string) => void;
  onApply: () => void;
}

export function CouponField({ code, loading, error, onChange, onApply }: Props) {
  return (
    <Column gap="small">
      <Row gap="small" align="flex-end">
        <TextField
          label={t("tickets.checkout.couponCode")}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={40}
          value={code}
          onChange={onChange}
          onSubmitEditing={onApply}
          style={{ flex: 1 }}
        />
        <Button
          variant="tinted"
          title={t("tickets.checkout.apply")}
          loading={loading}
          onPress={onApply}
        />
      </Row>
      <ActionError error={error} />
    </Column>
  );
}
