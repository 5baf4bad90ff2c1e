import { router, useLocalSearchParams } from "expo-router";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { screenPaths } from "../../../core/screenPaths";
import { EmptyState, Screen } from "../../components";
import { t } from "../../i18n";
import { useLists } from "../../models/lists";
import { useHasUnsaved } from "../../models/unsavedLists";
import { useSession } from "../../utils/session";
import { Loaded } from "../shared/Loaded";
import { SignInPrompt } from "../shared/SignInPrompt";
import { ListBuilder } from "./ListBuilder";

export function ListBuilderScreen() {
  const { id, fresh } = useLocalSearchParams<{ id: string; fresh?: string }>();
  const { user } = useSession();
  const query = useLists();
  const hasUnsaved = useHasUnsaved(id);
  const list = query.data?.find((each) => each.id === id);
  if (user && (list || hasUnsaved || fresh)) {
    return <ListBuilder key={`${user.id}/${id}`} listId={id} list={list} />;
  }

  const toLists = () => router.dismissTo(screenPaths.lists);
  return (
    <Screen title={t("lists.builder.editTitle")} parent={screenPaths.lists}>
      {user ? (
        <Loaded query={query}>
          {() => (
            <EmptyState
              icon={ScrollText}
              title={t("lists.builder.goneTitle")}
              message={t("lists.builder.goneMessage")}
              action={{ title: t("lists.builder.toLists"), onPress: toLists }}
            />
          )}
        </Loaded>
      ) : (
        <SignInPrompt message={t("lists.signIn")} />
      )}
    </Screen>
  );
}
