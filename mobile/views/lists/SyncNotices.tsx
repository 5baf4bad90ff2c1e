import Copy from "lucide-react-native/icons/copy";
import { useState } from "react";
import { Notice, Sheet } from "../../components";
import { t } from "../../i18n";
import { listOutbox, ofKind } from "../../models/listOutbox";
import { type DeviceList, saveList } from "../../models/lists";
import { ListDifferences } from "../armies/ListDifferences";
import { copyName } from "../armies/wording";
import { useDeviceWriter } from "../shared/useDeviceWriter";

function CopyNotice({ copy, original }: { copy: DeviceList; original: DeviceList }) {
  const write = useDeviceWriter();
  const [comparing, setComparing] = useState(false);
  // Saving a copy by its own id makes it a list like any other.
  const keep = () => saveList(copy.id, { ...copy, name: copyName(copy) }, copy.contentHash);
  return (
    <>
      <Notice
        icon={Copy}
        title={t("lists.sync.copyTitle")}
        message={t("lists.sync.copyMessage", { list: original.name })}
        actions={[
          { title: t("lists.sync.keepBoth"), onPress: () => write(keep) },
          { title: t("lists.alert.compare"), onPress: () => setComparing(true) },
        ]}
      />
      <Sheet
        visible={comparing}
        onClose={() => setComparing(false)}
        title={t("lists.compare.title")}
        subtitle={t("lists.compare.copy", { list: original.name })}
      >
        <ListDifferences before={original} after={copy} />
      </Sheet>
    </>
  );
}

export const originalOf = (list: DeviceList, lists: DeviceList[]) =>
  list.copyOf === null ? undefined : lists.find(({ id }) => id === list.copyOf);

/** What syncing has to tell: edits that clashed, and changes that the server turned down. */
export function SyncNotices({ lists }: { lists: DeviceList[] }) {
  const write = useDeviceWriter();
  const refusedDeletions = ofKind(listOutbox.useOwn(), "delete").filter(({ refusal }) => refusal);
  return (
    <>
      {lists.map((list) => {
        const original = originalOf(list, lists);
        if (original) return <CopyNotice key={list.id} copy={list} original={original} />;
        const retry = () => write(() => saveList(list.id, list, list.contentHash));
        return (
          list.unsent?.refusal && (
            <Notice
              key={list.id}
              tone="bad"
              title={t("lists.sync.refusedTitle", { list: list.name })}
              message={list.unsent.refusal.message}
              actions={[{ title: t("common.retry"), onPress: retry }]}
            />
          )
        );
      })}
      {refusedDeletions.map(({ id, refusal }) => (
        <Notice
          key={id}
          tone="attention"
          title={t("lists.sync.notDeleted")}
          message={refusal?.message}
          actions={[
            { title: t("lists.dismiss"), onPress: () => write(() => listOutbox.remove(id)) },
          ]}
        />
      ))}
    </>
  );
}
