import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share-2";
import { isLocalAddress } from "../../../core/contracts/system";
import type { Tournament } from "../../../core/contracts/tournaments";
import { screenPaths } from "../../../core/screenPaths";
import { Button, Column, Notice, QrCode, Sheet, Text, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { useServerInfo } from "../../models/server";
import { copyText } from "../../utils/clipboard";
import { canShareLinks, shareLink } from "../../utils/shareLink";
import { Loaded } from "../shared/Loaded";

interface Props {
  tournament: Tournament;
  visible: boolean;
  onClose: () => void;
}

export function ShareSheet({ tournament, ...sheet }: Props) {
  const server = useServerInfo();
  const announce = useAnnounce();
  const isPrivate = tournament.state === "draft" || tournament.access === "invite";

  async function copy(link: string) {
    if (await copyText(link)) announce({ tone: "good", message: t("common.copied") });
    else announce({ tone: "bad", message: t("connection.share.notCopied") });
  }

  return (
    <Sheet
      {...sheet}
      title={t("common.share")}
      subtitle={t(isPrivate ? "events.detail.scanPrivate" : "events.detail.scan")}
    >
      <Loaded query={server}>
        {({ publicUrl }) => {
          const link = publicUrl + screenPaths.event(tournament.id);
          return (
            <>
              {isLocalAddress(publicUrl) && (
                <Notice
                  tone="attention"
                  title={t("connection.share.localTitle")}
                  message={t("connection.share.local")}
                />
              )}
              <Column gap="medium" align="center">
                <QrCode value={link} label={t("events.detail.qrLabel")} size={200} />
                <Text selectable quiet center>
                  {link}
                </Text>
              </Column>
              <Column gap="small">
                {canShareLinks() && (
                  <Button
                    icon={Share}
                    title={t("events.detail.sendLink")}
                    onPress={() => void shareLink(tournament.name, link)}
                  />
                )}
                <Button
                  variant="tinted"
                  icon={Copy}
                  title={t("events.detail.copyLink")}
                  onPress={() => void copy(link)}
                />
              </Column>
            </>
          );
        }}
      </Loaded>
    </Sheet>
  );
}
