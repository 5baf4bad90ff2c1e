import LogIn from "lucide-react-native/icons/log-in";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";
import { countryName } from "../../../core/countries";
import { Emblem, Group, ListRow, Section, Sheet, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useSession } from "../../utils/session";
import { ProfileForm } from "../account/ProfileForm";
import { useSignInGate } from "../shared/useSignInGate";

export function AccountSection() {
  const announce = useAnnounce();
  const { user, signedIn, hasAccount } = useSession();
  const { signIn } = useSignInGate();
  const [editing, setEditing] = useState(false);

  function saved() {
    setEditing(false);
    announce({ tone: "good", message: t("account.settings.saved") });
  }

  return (
    <Section title={t("account.settings.account")}>
      <Group>
        {user && hasAccount ? (
          <ListRow
            chevron
            leading={<Emblem icon={UserRound} size={40} />}
            title={user.named ? user.displayName : t("account.settings.chooseName")}
            subtitle={[user.nationality && countryName(user.nationality), user.email]
              .filter(Boolean)
              .join("\n")}
            onPress={() => setEditing(true)}
          />
        ) : (
          <ListRow
            chevron
            leading={<Emblem icon={LogIn} size={40} />}
            title={t("connection.signIn")}
            subtitle={
              user?.guestOf
                ? t(signedIn ? "door.guest.row" : "door.guest.endedTitle")
                : user
                  ? t("account.signIn.expiredMessage", { email: user.email })
                  : t("connection.signInMessage")
            }
            onPress={signIn}
          />
        )}
      </Group>
      <Sheet
        visible={editing}
        onClose={() => setEditing(false)}
        title={t("account.settings.editProfile")}
      >
        <ProfileForm submitTitle={t("common.save")} onSaved={saved} />
      </Sheet>
    </Section>
  );
}
