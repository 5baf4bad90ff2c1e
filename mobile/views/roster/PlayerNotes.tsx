import { zodResolver } from "@hookform/resolvers/zod";
import dayjs from "dayjs";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { api } from "../../../core/contracts/api";
import { type PlayerNote, playerNoteInputSchema } from "../../../core/contracts/playerNotes";
import type { RosterPlayer } from "../../../core/contracts/roster";
import {
  Button,
  ConfirmSheet,
  Group,
  IconButton,
  ListRow,
  Section,
  Text,
  TextField,
  dotted,
} from "../../components";
import { t } from "../../i18n";
import { useAction } from "../../models/action";
import { usePlayerNotes } from "../../models/staff";
import { playerNotes } from "../../models/typed";
import { ActionError } from "../shared/ActionError";
import { FormField } from "../shared/FormField";
import { Loaded } from "../shared/Loaded";
import { useDeviceWriter } from "../shared/useDeviceWriter";

interface Props {
  player: RosterPlayer;
  mayErase: boolean;
}

function Notes({ player, mayErase }: Props) {
  const query = usePlayerNotes(player.registrationId);
  const erase = useAction(api.removePlayerNote);
  const [erasing, setErasing] = useState<PlayerNote>();
  const close = () => {
    erase.reset();
    setErasing(undefined);
  };
  return (
    <>
      {player.noteCount > 0 && (
        <Section title={t("staff.notes.title")}>
          <Loaded query={query}>
            {({ items }) => (
              <Group>
                {items.map((note) => (
                  <ListRow
                    key={note.id}
                    title={<Text selectable>{note.text}</Text>}
                    subtitle={
                      <Text variant="caption" quiet>
                        {dotted(note.authorName, dayjs(note.createdAt).format("D MMM, HH:mm"))}
                      </Text>
                    }
                    actions={
                      mayErase && (
                        <IconButton
                          icon={Trash}
                          tone="neutral"
                          label={t("common.labelled", {
                            label: t("staff.notes.erase"),
                            value: note.text,
                          })}
                          onPress={() => setErasing(note)}
                        />
                      )
                    }
                  />
                ))}
              </Group>
            )}
          </Loaded>
        </Section>
      )}
      <ConfirmSheet
        danger
        visible={!!erasing}
        icon={Trash}
        title={t("staff.notes.eraseTitle")}
        message={erasing?.text}
        confirmTitle={t("staff.notes.erase")}
        loading={erase.isPending}
        error={erase.error?.message}
        onConfirm={() =>
          erasing && erase.mutate({ params: { id: erasing.id } }, { onSuccess: close })
        }
        onClose={close}
      />
    </>
  );
}

export function PlayerNotes(notes: Props) {
  const id = notes.player.registrationId;
  const write = useDeviceWriter();
  const keep = (text: string) => write(() => playerNotes.keep(id, text));
  // Also when the sheet has been closed meanwhile, or the note would wait to be added again.
  const add = useAction(api.addPlayerNote, { onSuccess: () => keep("") });
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(playerNoteInputSchema),
    defaultValues: { text: playerNotes.get(id) ?? "" },
  });
  const submit = handleSubmit((body) =>
    add.mutate({ params: { id }, body }, { onSuccess: () => reset({ text: "" }) }),
  );
  return (
    <>
      <Notes {...notes} />
      <FormField control={control} name="text">
        {(field) => (
          <>
            <TextField
              {...field}
              label={t("staff.notes.label")}
              hint={t("staff.notes.hint")}
              onChange={(text) => {
                void keep(text);
                field.onChange(text);
              }}
              onSubmitEditing={() => void submit()}
            />
            <ActionError error={add.error} />
            {field.value !== "" && (
              <Button
                title={t("staff.notes.add")}
                loading={add.isPending}
                onPress={() => void submit()}
              />
            )}
          </>
        )}
      </FormField>
    </>
  );
}
