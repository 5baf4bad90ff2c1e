import AsyncStorage from "@react-native-async-storage/async-storage";
import Copy from "lucide-react-native/icons/copy";
import { useEffect, useState } from "react";
import { Button, Group, Notice, Screen, Text } from "../../components";
import { t } from "../../i18n";
import { copyText } from "../../utils/clipboard";
import { SESSION_KEY } from "../../utils/session";
import { UNSENT_PREFIX } from "../../utils/storage";

function parseState(text: string | null): unknown {
  try {
    return (JSON.parse(text ?? "") as { state: unknown }).state;
  } catch {
    return undefined;
  }
}

/** Reads storage directly, because the code that normally does may be what crashed. */
async function readUnsent() {
  const session = parseState(await AsyncStorage.getItem(SESSION_KEY)) as { user?: { id: string } };
  const isOwn = (item?: { userId?: string }) => item?.userId === session?.user?.id;
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(UNSENT_PREFIX));
  return (await AsyncStorage.multiGet(keys))
    .map(([key, text]) => {
      const items = parseState(text);
      // Other accounts' work may wait here too.
      return [key, Array.isArray(items) ? JSON.stringify(items.filter(isOwn)) : text];
    })
    .filter(([, text]) => text !== "[]")
    .map((lines) => lines.join("\n"))
    .join("\n\n");
}

interface Props {
  error: Error;
  resetError: () => void;
}

export function CrashScreen({ error, resetError }: Props) {
  const [unsent, setUnsent] = useState("");
  const [copied, setCopied] = useState<boolean>();
  useEffect(() => void readUnsent().then(setUnsent), []);

  const copy = async () => setCopied(await copyText(unsent));

  return (
    <Screen tab scroll title={t("common.crash.title")}>
      <Text>{t("common.crash.message")}</Text>
      <Notice tone="bad" message={error.message} />
      <Button title={t("common.crash.tryAgain")} onPress={resetError} />
      {unsent !== "" && (
        <Button variant="tinted" icon={Copy} title={t("common.crash.copyUnsent")} onPress={copy} />
      )}
      {copied && <Notice tone="good" message={t("common.copied")} />}
      {copied === false && (
        <>
          <Notice tone="attention" message={t("common.crash.copyFailed")} />
          <Group padded>
            <Text selectable variant="caption">
              {unsent}
            </Text>
          </Group>
        </>
      )}
    </Screen>
  );
}
