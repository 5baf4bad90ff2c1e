import { Tabs } from "expo-router/js-tabs";
import ChartColumn from "lucide-react-native/icons/chart-column";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Swords from "lucide-react-native/icons/swords";
import { t } from "../../i18n";
import { useListAlerts } from "../../models/submissions";
import { FreshForEachAccount } from "./FreshForEachAccount";
import { TabButton } from "./TabButton";
import { TabRail } from "./TabRail";

const tabs = [
  { route: "index", name: "events", icon: Swords },
  { route: "lists", name: "lists", icon: ScrollText },
  { route: "stats", name: "stats", icon: ChartColumn },
  { route: "profile", name: "profile", icon: CircleUserRound },
] as const;

function TabButtons({ shown, onShow }: { shown?: string; onShow(route: string): void }) {
  const changedLists = useListAlerts().length;
  return tabs.map(({ route, name, icon }) => (
    <TabButton
      key={route}
      title={t(`common.tabs.${name}`)}
      icon={icon}
      count={name === "lists" ? changedLists : undefined}
      selected={shown === route}
      onPress={() => onShow(route)}
    />
  ));
}

export function TabBar() {
  return (
    <Tabs
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <FreshForEachAccount>{children}</FreshForEachAccount>}
      tabBar={({ state, navigation }) => (
        <TabRail>
          <TabButtons shown={state.routes[state.index]?.name} onShow={navigation.navigate} />
        </TabRail>
      )}
    >
      {tabs.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
