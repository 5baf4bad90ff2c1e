import { z } from "zod";
import { defineEndpoints } from "./endpoint";
import { idParams, itemsOf, text } from "./fields";

export const MAX_NOTES_PER_PLAYER = 20;

export const playerNoteInputSchema = z.object({ text: text(500).trim().min(1, "Write the note.") });

const playerNoteSchema = z.object({
  id: z.string(),
  text: z.string(),
  authorName: z.string(),
  createdAt: z.string(),
});
export type PlayerNote = z.output<typeof playerNoteSchema>;

const forStaff = { auth: "required", allowed: ["notes"], params: idParams } as const;

export const playerNoteEndpoints = defineEndpoints({
  listPlayerNotes: {
    ...forStaff,
    method: "GET",
    path: "/registrations/:id/notes",
    summary: "What staff have noted on a player, oldest first",
    reply: itemsOf(playerNoteSchema),
  },
  addPlayerNote: {
    ...forStaff,
    method: "POST",
    path: "/registrations/:id/notes",
    summary: "Note a warning, a card or anything else on a player. Only staff see it",
    body: playerNoteInputSchema,
    reply: playerNoteSchema,
  },
  removePlayerNote: { ...forStaff, method: "DELETE", path: "/notes/:id", summary: "Erase a note" },
});

export const playerNoteMessages = [z.object({ type: z.literal("notesChanged") })] as const;
