import { router } from "expo-router";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import Hammer from "lucide-react-native/icons/hammer";
import { Emblem, Group, ListRow } from "../../components";
import { t } from "../../i18n";
import { listPaths } from "./listPaths";

interface Props {
  /** The tournament that the list is wanted for. */
  event?: string;
  onLeave?: () => void;
}

export function WaysToCreate({ event, onLeave }: Props) {
  const ways = [
    { name: "paste", icon: ClipboardPaste, path: () => listPaths.paste(event ? { event } : {}) },
    { name: "build", icon: Hammer, path: listPaths.build },
    { name: "import", icon: CloudDownload, path: () => listPaths.import },
  ] as const;
  return (
    <Group>
      {ways.map(({ name, icon, path }) => (
        <ListRow
          key={name}
          chevron
          leading={<Emblem icon={icon} size={40} />}
          title={t(`lists.ways.${name}`)}
          subtitle={t(`lists.ways.${name}Hint`)}
          label={t(`lists.ways.${name}`)}
          onPress={() => {
            onLeave?.();
            router.push(path());
          }}
        />
      ))}
    </Group>
  );
}
