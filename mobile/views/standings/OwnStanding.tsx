import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import type { Standing } from "../../../core/contracts/standings";
import { IconButton, space } from "../../components";
import { RankRow } from "../../components/RankRow";
import { ScreenMargins } from "../../components/screenMargins";
import { t } from "../../i18n";

interface Props {
  standing: Standing;
  onPress(): void;
  onLocate(): void;
}

/** Your own row, docked under the list wherever that is scrolled to. */
export function OwnStanding({ standing, onPress, onLocate }: Props) {
  const { bottom } = useContext(ScreenMargins);
  return (
    <View style={[styles.dock, { paddingBottom: bottom - space.small }]}>
      <RankRow
        first
        last
        mine
        selected
        entry={standing}
        onPress={onPress}
        actions={
          <IconButton icon={LocateFixed} label={t("standings.showMine")} onPress={onLocate} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ dock: { paddingTop: space.small } });
