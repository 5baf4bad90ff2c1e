import KeyRound from "lucide-react-native/icons/key-round";
import MailCheck from "lucide-react-native/icons/mail-check";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import { useState } from "react";
import { StyleSheet } from "react-native";
import {
  LONG_CODE_DIGITS,
  SHORT_CODE_DIGITS,
  SHORT_CODE_MINUTES,
  readSignInCode,
} from "../../../core/signInCode";
import { Button, Notice, Row, TextField, space, typeScale } from "../../components";
import { t } from "../../i18n";
import { useRequestCode } from "../../models/signIn";
import { ActionError } from "../shared/ActionError";
import { StepIntro } from "./StepIntro";
import { useSignInStep } from "./useSignInStep";

const icons = { mailed: MailCheck, printed: SquareTerminal, atHand: KeyRound };

interface Props {
  email: string;
  origin: keyof typeof icons;
  onChangeAddress: () => void;
}

const isWhole = ({ length }: string) => length === SHORT_CODE_DIGITS || length === LONG_CODE_DIGITS;

export function CodeStep({ email, origin, onChangeAddress }: Props) {
  const [code, setCode] = useState("");
  const [unreadable, setUnreadable] = useState(false);
  const signIn = useSignInStep();
  const resend = useRequestCode();

  function submit(digits: string) {
    if (!isWhole(digits) || (signIn.isPending && signIn.variables.body.code === digits)) return;
    resend.reset();
    signIn.mutate({ body: { email, code: digits } });
  }

  function type(typed: string) {
    const digits = readSignInCode(typed, email)?.slice(0, LONG_CODE_DIGITS);
    setUnreadable(digits === undefined);
    if (digits === undefined || digits === code) return;
    setCode(digits);
    signIn.reset();
    // Six digits may be the start of a long code, whose seventh then clears the refusal.
    if (!code.startsWith(digits)) submit(digits);
  }

  function sendAgain() {
    setCode("");
    setUnreadable(false);
    signIn.reset();
    resend.mutate(email);
  }

  return (
    <>
      <StepIntro
        icon={icons[origin]}
        title={t(`account.signIn.${origin}.title`)}
        message={t(`account.signIn.${origin}.message`, { email, minutes: SHORT_CODE_MINUTES })}
      />
      <TextField
        label={t("account.signIn.code")}
        error={unreadable ? t("account.signIn.noCode") : signIn.error?.message}
        value={code}
        onChange={type}
        onSubmitEditing={() => submit(code)}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        inputStyle={[styles.code, code.length <= SHORT_CODE_DIGITS && styles.shortCode]}
      />
      <Button
        title={t("account.signIn.title")}
        loading={signIn.isPending}
        disabled={!isWhole(code)}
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
  code: { minHeight: 56, fontWeight: "700", textAlign: "center" },
  shortCode: { fontSize: typeScale.display.fontSize, letterSpacing: space.small },
});
