import type { NotificationPref } from "../../../core/contracts/notifications";
import { Group, Section, SwitchRow, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useNotificationPrefs } from "../../models/notifications";
import { useSession } from "../../utils/session";
import { Loaded } from "../shared/Loaded";
import { PermissionNotice } from "./PermissionNotice";

/** It stands apart and first, as the one that starts off and reaches a closed app. */
const isByMail = ({ type }: NotificationPref) => type === "tableByMail";

export function NotificationSwitches() {
  const { hasAccount } = useSession();
  const announce = useAnnounce();
  const { prefs, setPref } = useNotificationPrefs(({ message }) =>
    announce({ tone: "bad", message: t("notifications.notSaved", { reason: message }) }),
  );
  return (
    <Section title={t("notifications.title")}>
      <PermissionNotice />
      <Loaded query={prefs}>
        {({ items }) =>
          [
            ...(hasAccount ? [items.filter(isByMail)] : []),
            items.filter((pref) => !isByMail(pref)),
          ].map((group, index) => (
            <Group key={index}>
              {group.map(({ type, enabled }) => (
                <SwitchRow
                  key={type}
                  title={t(`notifications.types.${type}.title`)}
                  subtitle={t(`notifications.types.${type}.hint`)}
                  value={enabled}
                  onChange={(enabled) => setPref({ type, enabled })}
                />
              ))}
            </Group>
          ))
        }
      </Loaded>
    </Section>
  );
}
