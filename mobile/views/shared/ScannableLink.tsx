import Copy from "lucide-react-native/icons/copy";
import Share from "lucide-react-native/icons/share-2";
import { isLocalAddress } from "../../../core/contracts/system";
import { Button, Column, Notice, QrCode, Text, useAnnounce } from "../../components";
import { t } from "../../i18n";
import { copyText } from "../../utils/clipboard";
import { canShareLinks, shareLink } from "../../utils/shareLink";

interface Props {
  link: string;
  /** Goes with the link when it is sent. */
  title: string;
  qrLabel: string;
}

/** A link for other phones: to scan, to send or to copy. */
export function ScannableLink({ link, title, qrLabel }: Props) {
  const announce = useAnnounce();

  async function copy() {
    if (await copyText(link)) announce({ tone: "good", message: t("common.copied") });
    else announce({ tone: "bad", message: t("connection.share.notCopied") });
  }

  return (
    <>
      {isLocalAddress(link) && (
        <Notice
          tone="attention"
          title={t("connection.share.localTitle")}
          message={t("connection.share.local")}
        />
      )}
      <Column gap="medium">
        <QrCode value={link} label={qrLabel} />
        <Text selectable quiet center style={{ maxWidth: "100%" }}>
          {link}
        </Text>
      </Column>
      <Column gap="small">
        {canShareLinks() && (
          <Button
            icon={Share}
            title={t("events.detail.sendLink")}
            onPress={() => void shareLink(title, link)}
          />
        )}
        <Button
          variant="tinted"
          icon={Copy}
          title={t("events.detail.copyLink")}
          onPress={() => void copy()}
        />
      </Column>
    </>
  );
}
