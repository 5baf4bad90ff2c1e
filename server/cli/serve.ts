import type { Context } from "../context";
import { HOUR_MS, MINUTE_MS } from "../features/accounts/allowances";
import { removeExpiredSecrets } from "../features/accounts/housekeeping";
import { trimNotifications } from "../features/notifications/log";
import { reconcilePayments } from "../features/tickets/payments";
import { createSmtpMailer, terminalMailer } from "../gateways/mail";
import { createLocalPayments } from "../gateways/payment";
import { followUp } from "../work";
import { openConfigured } from "./openConfigured";
import { prepareServer } from "./prepareServer";
import { type Settings, locationOf } from "./settings";

function mailerFor({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Settings) {
  if (!SMTP_URL) return terminalMailer;
  const domain = PUBLIC_URL ? new URL(PUBLIC_URL).hostname : "localhost";
  return createSmtpMailer(SMTP_URL, MAIL_FROM ?? `Tournament Manager <noreply@${domain}>`);
}

/** Also at once, since a laptop's server may never live a whole period. */
function keepDoing(
  context: Context,
  periodMs: number,
  chore: (context: Context) => Promise<unknown>,
) {
  followUp(context, chore);
  setInterval(() => followUp(context, chore), periodMs).unref();
}

export async function serve(settings: Settings) {
  const location = locationOf(settings);
  const { context, open } = await prepareServer(settings, settings.HOST ?? "0.0.0.0", {
    store: await openConfigured(location),
    mailer: mailerFor(settings),
    payments: createLocalPayments(settings.PAYMENT_OUTCOME),
  });
  await open([
    `Data is kept in ${location.kind === "postgres" ? "PostgreSQL" : location.folder}.`,
    ...(settings.SMTP_URL
      ? []
      : ["No SMTP_URL is set, so sign-in codes and other mail are printed here."]),
  ]);
  keepDoing(context, MINUTE_MS, reconcilePayments);
  keepDoing(context, HOUR_MS, removeExpiredSecrets);
  keepDoing(context, HOUR_MS, trimNotifications);
}
