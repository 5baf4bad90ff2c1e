import Link2 from "lucide-react-native/icons/link-2";
import { api } from "../../../core/contracts/api";
import { Button, Emblem, Group, ListRow, Section } from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { useListAccount } from "../../models/imports";
import { ActionError } from "../shared/ActionError";
import { Loaded } from "../shared/Loaded";
import { ConnectedAccount } from "./ConnectedAccount";
import { SyncedResults } from "./SyncedResults";

function NotConnected() {
  const connect = useAction(api.connectListAccount);
  return (
    <>
      <Group>
        <ListRow
          leading={<Emblem icon={Link2} tone="neutral" size={40} />}
          title={t("imports.notConnected")}
          subtitle={t("imports.purpose")}
          actions={
            <Button
              compact
              title={t("imports.connect")}
              loading={connect.isPending}
              onPress={() => connect.mutate({})}
            />
          }
        />
      </Group>
      <ActionError error={connect.error} />
    </>
  );
}

/** The connected account's part of Settings. */
export function ListAccountSection() {
  const connection = useListAccount();
  return (
    <>
      <Section title={t("imports.account")}>
        <Loaded query={connection}>
          {({ account }) => (account ? <ConnectedAccount account={account} /> : <NotConnected />)}
        </Loaded>
      </Section>
      {connection.data?.account && <SyncedResults />}
    </>
  );
}
