import type { NotificationSwitch } from "../../../core/contracts/notifications";
import type { Context } from "../../context";
import type { Mail } from "../../gateways/mail";
import { enqueue } from "../../jobs/enqueue";
import { defineMailJob } from "../../jobs/mail";
import type { Work } from "../../work";
import type { Notice } from "./notify";
import { loadListeners } from "./prefs";

type Letter = Pick<Notice, "title" | "body" | "path"> & { to: string };

/** A notice as a mail, with the link to its screen. */
export function toMail(context: Context, { to, title, body, path }: Letter): Mail {
  const link = context.publicUrl() + path;
  return {
    to,
    subject: title,
    text: `${body}\n\n${link}`,
    summary: `Mail to ${to}: ${title} ${link}`,
  };
}

const letterJob = defineMailJob<Letter>({
  name: "letter",
  compose: async (context, letter) => toMail(context, letter),
});

/** Whatever the switches say. */
export const sendLetter = (work: Work, { to, title, body, path }: Letter) =>
  enqueue(work, letterJob, { to, title, body, path }, { about: to });

/** Mails each notice whose user has this switch on. */
export async function mailNotices(work: Work, type: NotificationSwitch, notices: Notice[]) {
  const listeners = await loadListeners(
    work.db,
    type,
    notices.map(({ userId }) => userId),
  );
  for (const notice of notices) {
    const to = listeners.get(notice.userId);
    if (to) await sendLetter(work, { ...notice, to });
  }
}
