import { themeSchema } from "../../../core/contracts/accounts";
import { Column, Screen, Section, Segments } from "../../components";
import { t } from "../../i18n";
import { chooseTheme, useThemePreference } from "../../models/theme";
import { canChooseServer } from "../../utils/serverAddress";
import { useSession } from "../../utils/session";
import { ListAccountSection } from "../imports/ListAccountSection";
import { NotificationSwitches } from "../notifications/NotificationSwitches";
import { useDeviceWriter } from "../shared/useDeviceWriter";
import { AppOfferRow } from "../shell/AppOffer";
import { AccountSection } from "./AccountSection";
import { DeleteAccountButton } from "./DeleteAccountButton";
import { ServerSection } from "./ServerSection";
import { SignOutButton } from "./SignOutButton";

const themes = themeSchema.options.map((value) => ({
  value,
  label: t(`account.settings.themes.${value}`),
}));

export function SettingsScreen() {
  const { user, signedIn, hasAccount } = useSession();
  const write = useDeviceWriter();
  const theme = useThemePreference();
  return (
    <Screen scroll title={t("account.settings.title")} parent="/profile">
      <AccountSection />
      <Section title={t("account.settings.theme")}>
        <Segments
          label={t("account.settings.theme")}
          options={themes}
          value={theme}
          onChange={(chosen) => write(() => chooseTheme(chosen))}
        />
      </Section>
      {signedIn && <NotificationSwitches />}
      {hasAccount && <ListAccountSection />}
      {canChooseServer && <ServerSection />}
      <AppOfferRow />
      {user && (
        <Column gap="tiny">
          <SignOutButton />
          {hasAccount && <DeleteAccountButton />}
        </Column>
      )}
    </Screen>
  );
}
