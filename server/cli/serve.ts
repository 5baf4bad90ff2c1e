import { resolve } from "node:path";
import { backupFolderIn } from "../db/files";
import { removeExpiredSecrets } from "../features/accounts/housekeeping";
import { trimNotifications } from "../features/notifications/log";
import { terminalMailer } from "../gateways/mail";
import { createLocalPayments } from "../gateways/payment";
import { createSmtpMailer } from "../gateways/smtp";
import { HOUR_MS } from "../time";
import { backUpAfterRounds, copyBackupsTo } from "./automaticBackups";
import { openConfigured } from "./openConfigured";
import { type ServeFlags, prepareServer } from "./prepareServer";
import { type Settings, locationOf } from "./settings";
import { openSqliteFolder } from "./sqliteCare";

function mailerFor({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings) {
  if (!SMTP_URL) return terminalMailer;
  const domain = PUBLIC_URL ? new URL(PUBLIC_URL).hostname : "localhost";
  return createSmtpMailer(SMTP_URL, MAIL_FROM ?? `Tournament Manager <noreply@${domain}>`);
}

function storageNotes(location: ReturnType<typeof locationOf>, second: string | undefined) {
  const backups = [backupFolderIn(location.folder), ...(second ? [second] : [])].join(" and ");
  return [
    `Data is kept in ${location.kind === "postgres" ? "PostgreSQL" : location.folder}.`,
    `Each closed round is backed up to ${backups}.`,
  ];
}

export async function serve(settings: Settings, flags: ServeFlags) {
  const location = locationOf(settings);
  const secondFolder = settings.BACKUP_DIR && resolve(settings.BACKUP_DIR);
  const sqlite = location.kind === "sqlite" ? await openSqliteFolder(location) : undefined;
  const { context, open } = await prepareServer(settings, flags, {
    store: sqlite?.store ?? (await openConfigured(location, "server")),
    mailer: mailerFor(settings),
    payments: createLocalPayments(settings.PAYMENT_OUTCOME),
  });
  backUpAfterRounds(context, location.folder);
  const { url, askToStop } = await open([
    ...storageNotes(location, secondFolder),
    ...(settings.SMTP_URL
      ? []
      : ["No SMTP_URL is set, so sign-in codes and other mail are printed here."]),
  ]);
  sqlite?.runsAt(url);
  sqlite?.lookAfter(context, askToStop);
  if (secondFolder) copyBackupsTo(context, location.folder, secondFolder);
  context.jobs.keepDoing(HOUR_MS, removeExpiredSecrets);
  context.jobs.keepDoing(HOUR_MS, trimNotifications);
}
