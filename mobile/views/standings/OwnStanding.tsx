import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { useContext } from "react";
import { StyleSheet, View } from "react-native";
import { type StoreApi, useStore } from "zustand";
import type { Measure } from "../../../core/contracts/formats";
import type { Standing } from "../../../core/contracts/standings";
import { IconButton, RankRow, ScreenMargins, space } from "../../components";
import { t } from "../../i18n";
import { asRanked } from "./wording";

interface Props {
  standing: Standing;
  ranking: Measure[];
  /** Its place in the list. */
  index: number;
  rowsInView: StoreApi<number[]>;
  onPress(): void;
  onLocate(): void;
}

/** Your own row, docked under the list for as long as it is out of sight there. */
export function OwnStanding({ standing, ranking, index, rowsInView, onPress, onLocate }: Props) {
  const { bottom } = useContext(ScreenMargins);
  const inView = useStore(rowsInView, (indexes) => indexes.includes(index));
  if (inView) return null;
  return (
    <View style={[styles.dock, { paddingBottom: bottom - space.small }]}>
      <RankRow
        first
        last
        mine
        selected
        {...asRanked(standing, ranking)}
        onPress={onPress}
        actions={
          <IconButton icon={LocateFixed} label={t("standings.showMine")} onPress={onLocate} />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ dock: { paddingTop: space.small } });
