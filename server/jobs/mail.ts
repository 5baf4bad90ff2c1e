import type { Context } from "../context";
import { MAIL_CONNECTIONS, type Mail } from "../gateways/mail";
import type { Work } from "../work";
import { type EnqueueOptions, enqueue } from "./enqueue";
import { type JobOptions, type Lane, defineJob } from "./job";

export const mailLane: Lane = { atOnce: MAIL_CONNECTIONS };

interface MailJobOptions<Payload> extends Pick<
  JobOptions<Payload>,
  "name" | "patienceMs" | "urgent"
> {
  /** Written at each attempt, so it is never out of date. Nothing, if there is no more to say. */
  compose(context: Context, payload: Payload): Promise<Mail | undefined>;
  /** Once the mail server has taken it, or it has been given up. */
  report?(context: Context, payload: Payload, delivered: boolean): Promise<unknown>;
}

export const defineMailJob = <Payload>({ compose, report, ...options }: MailJobOptions<Payload>) =>
  defineJob<Payload>({
    ...options,
    lane: mailLane,
    async run(context, payload, signal) {
      const mail = await compose(context, payload);
      if (!mail) return;
      await context.mailer.send(mail, signal);
      await report?.(context, payload, true);
    },
    giveUp: async (context, payload) => report?.(context, payload, false),
  });

const finishedMail = defineMailJob<Mail>({ name: "mail", compose: async (_, mail) => mail });

/** The text waits in the database, so a mail with a secret needs a job that composes it. */
export const queueMail = (work: Work, mail: Mail, options?: Omit<EnqueueOptions, "about">) =>
  enqueue(work, finishedMail, mail, { ...options, about: mail.to });
