import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import Settings from "lucide-react-native/icons/settings";
import UserRound from "lucide-react-native/icons/user-round";
import type { User } from "../../../core/contracts/accounts";
import { countryName } from "../../../core/countries";
import { Column, Emblem, IconButton, Row, Screen, Text } from "../../components";
import { t } from "../../i18n";
import { useCareer } from "../../models/stats";
import { useSession } from "../../utils/session";
import { GuestPrompt } from "../door/GuestPrompt";
import { Loaded } from "../shared/Loaded";
import { SignInPrompt } from "../shared/SignInPrompt";
import { refreshOtherEvents, useRefreshWhileShown } from "../shared/useRefreshWhileShown";
import { useSignInGate } from "../shared/useSignInGate";
import { CareerSummary } from "./CareerSummary";

export function ProfileScreen() {
  const { user, signedIn, hasAccount } = useSession();
  const { signIn } = useSignInGate();
  useRefreshWhileShown();

  return (
    <Screen
      tab
      scroll
      title={t("common.tabs.profile")}
      onRefresh={refreshOtherEvents}
      actions={
        <>
          {signedIn && (
            <IconButton
              icon={Bell}
              label={t("notifications.title")}
              onPress={() => router.push("/notifications")}
            />
          )}
          <IconButton
            icon={Settings}
            label={t("account.settings.title")}
            onPress={() => router.push("/settings")}
          />
        </>
      }
    >
      {signedIn && user ? (
        <>
          <Identity user={user} />
          {hasAccount ? (
            <Career />
          ) : (
            <GuestPrompt action={{ title: t("connection.signIn"), onPress: signIn }} />
          )}
        </>
      ) : (
        <SignInPrompt message={t("stats.profile.signIn")} />
      )}
    </Screen>
  );
}

function Career() {
  return <Loaded query={useCareer()}>{(career) => <CareerSummary career={career} />}</Loaded>;
}

function Identity({ user: { displayName, nationality } }: { user: User }) {
  return (
    <Row gap="medium">
      <Emblem icon={UserRound} size={56} />
      <Column flex>
        <Text variant="title">{displayName}</Text>
        {!!nationality && <Text quiet>{countryName(nationality)}</Text>}
      </Column>
    </Row>
  );
}
