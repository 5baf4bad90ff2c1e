import MailCheck from "lucide-react-native/icons/mail-check";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { SIGN_IN_CODE_DIGITS, SIGN_IN_CODE_MINUTES } from "../../../core/contracts/accounts";
import { Button, Notice, Row, TextField, space, typeScale } from "../../components";
import { t } from "../../i18n";
import { useRequestCode, useSignIn } from "../../models/signIn";
import { ActionError } from "../shared/ActionError";
import { StepIntro } from "./StepIntro";

interface Props {
  email: string;
  printed: boolean;
  onChangeAddress: () => void;
}

export function CodeStep({ email, printed, onChangeAddress }: Props) {
  const delivery = printed ? "printed" : "mailed";
  const [code, setCode] = useState("");
  const signIn = useSignIn();
  const resend = useRequestCode();

  function submit(digits: string) {
    if (digits.length !== SIGN_IN_CODE_DIGITS || signIn.isPending) return;
    resend.reset();
    signIn.mutate({ body: { email, code: digits } });
  }

  // People paste the code with spaces, or with the sentence around it.
  function type(typed: string) {
    const digits = typed.replace(/\D/g, "").slice(0, SIGN_IN_CODE_DIGITS);
    if (digits === code) return;
    setCode(digits);
    if (signIn.isError) signIn.reset();
    submit(digits);
  }

  function sendAgain() {
    setCode("");
    signIn.reset();
    resend.mutate(email);
  }

  return (
    <>
      <StepIntro
        icon={printed ? SquareTerminal : MailCheck}
        title={t(`account.signIn.${delivery}.title`)}
        message={t(`account.signIn.${delivery}.message`, { email, minutes: SIGN_IN_CODE_MINUTES })}
      />
      <TextField
        label={t("account.signIn.code")}
        error={signIn.error?.message}
        value={code}
        onChange={type}
        onSubmitEditing={() => submit(code)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={styles.code}
      />
      <Button
        title={t("account.signIn.title")}
        loading={signIn.isPending}
        disabled={code.length < SIGN_IN_CODE_DIGITS}
        onPress={() => submit(code)}
      />
      {resend.isSuccess && <Notice tone="good" message={t("account.signIn.resent")} />}
      <ActionError error={resend.error} />
      <Row wrap justify="center">
        <Button
          variant="plain"
          title={t("account.signIn.resend")}
          loading={resend.isPending}
          onPress={sendAgain}
        />
        <Button
          variant="plain"
          title={t("account.signIn.changeAddress")}
          onPress={onChangeAddress}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 56,
    fontSize: typeScale.display.fontSize,
    fontWeight: "700",
    letterSpacing: space.small,
    textAlign: "center",
  },
});
