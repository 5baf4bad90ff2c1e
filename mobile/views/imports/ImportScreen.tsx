import { router } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Download from "lucide-react-native/icons/download";
import { useState } from "react";
import { api } from "../../../core/contracts/api";
import type { ImportedList } from "../../../core/contracts/imports";
import { Button, EmptyState, Notice, Screen } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useImportLists, useListAccount } from "../../models/imports";
import { useSession } from "../../utils/session";
import { ActionError } from "../shared/ActionError";
import { SignInPrompt } from "../shared/SignInPrompt";
import { ImportReport } from "./ImportReport";

function Importer() {
  const connection = useListAccount();
  const account = connection.data?.account;
  const connect = useAction(api.connectListAccount);
  // Kept apart from the call, so that it stays in view while the next one runs or fails.
  const [report, setReport] = useState<ImportedList[]>();
  const { run, replaceEdits, ...importing } = useImportLists(setReport);

  const footer = (
    <>
      <ActionError error={account ? importing.error : connect.error} />
      {account ? (
        <Button
          variant={report ? "tinted" : "filled"}
          title={t(report ? "imports.importAgain" : "imports.importNow")}
          loading={importing.isPending}
          onPress={() => run()}
        />
      ) : (
        <Button
          title={t("imports.connectAccount")}
          loading={connect.isPending || connection.isLoading}
          onPress={() => connect.mutate({})}
        />
      )}
      <Button
        variant="plain"
        icon={ClipboardPaste}
        title={t("imports.paste")}
        onPress={() => router.replace("/lists/paste")}
      />
    </>
  );

  return (
    <Screen
      scroll
      title={t("imports.title")}
      subtitle={account?.accountName}
      parent="/lists"
      footer={footer}
    >
      {account?.sample && <Notice message={t("imports.sampleNotice")} />}
      {report ? (
        <ImportReport report={report} onReplace={replaceEdits} />
      ) : (
        <EmptyState
          icon={Download}
          title={t("imports.introTitle")}
          message={t("imports.introMessage")}
        />
      )}
    </Screen>
  );
}

export function ImportScreen() {
  if (useSession().hasAccount) return <Importer />;
  return (
    <Screen scroll title={t("imports.title")} parent="/lists">
      <SignInPrompt message={t("imports.signInMessage")} />
    </Screen>
  );
}
