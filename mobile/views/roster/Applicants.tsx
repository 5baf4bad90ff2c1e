import { api } from "../../../core/contracts/api";
import type { Applicant } from "../../../core/contracts/roster";
import { countryName } from "../../../core/countries";
import { Button, Group, ListRow, Section } from "../../components";
import { t } from "../../i18n";
import { ActionError } from "../shared/ActionError";
import { useAdmit } from "./useAdmit";

/** Players with an account who have asked for a seat. */
export function Applicants({ applicants }: { applicants: Applicant[] }) {
  const admit = useAdmit(api.admitLateEntry);
  if (applicants.length === 0) return null;
  return (
    <Section title={t("roster.asking")}>
      <ActionError error={admit.error} />
      <Group>
        {applicants.map(({ registrationId: id, displayName: name, nationality }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={nationality ? countryName(nationality) : ""}
            buttons={
              <Button
                compact
                title={t("roster.admit")}
                label={t("roster.admitLabel", { name })}
                loading={admit.isPending && admit.variables.params.id === id}
                onPress={() => admit.mutate({ params: { id } })}
              />
            }
          />
        ))}
      </Group>
    </Section>
  );
}
