import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import type { Tournament } from "../../../core/contracts/tournaments";
import { IconButton, Screen, SearchField, space } from "../../components";
import { t } from "../../i18n";
import { ConnectionBadge } from "../shared/ConnectionBadge";
import { pageHeader } from "../shared/EventFrame";

interface Props {
  tournament: Tournament;
  /** Null while the search field is put away. */
  search?: string | null;
  onSearch?: (text: string | null) => void;
  scroll?: boolean;
  maxWidth?: number;
  footer?: ReactNode;
  children: ReactNode;
}

export function ControlFrame({ tournament, search = null, onSearch, ...screen }: Props) {
  const searching = search !== null;
  return (
    <Screen
      {...screen}
      {...pageHeader(tournament, t("rounds.title"))}
      actions={
        <>
          <ConnectionBadge
            tournament={tournament}
            style={!onSearch && { marginRight: space.small }}
          />
          {onSearch && (
            <IconButton
              icon={searching ? X : Search}
              label={t(searching ? "rounds.search.close" : "rounds.search.open")}
              onPress={() => onSearch(searching ? null : "")}
            />
          )}
        </>
      }
      pinned={
        searching &&
        onSearch && (
          <SearchField
            autoFocus
            label={t("rounds.search.label")}
            value={search}
            onChange={onSearch}
          />
        )
      }
    />
  );
}
