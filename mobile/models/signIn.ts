import { useMutation } from "@tanstack/react-query";
import { z } from "zod";
import type { Session } from "../../core/contracts/accounts";
import { api } from "../../core/contracts/api";
import { LONG_CODE_MINUTES } from "../../core/signInCode";
import { call } from "../utils/api";
import { session } from "../utils/session";
import { createStoredState } from "../utils/storage";
import { handOverUnsent } from "../utils/unsent";
import { useAction } from "./action";
import { useApi } from "./query";

// Stored, because a phone may close the app while its owner fetches the code from their mail.
const awaitedCode = createStoredState({
  key: "awaitedCode",
  schema: z
    .object({ email: z.string(), expiresAt: z.number(), asked: z.boolean().default(true) })
    .nullable(),
  initial: null,
});

export const stopAwaitingCode = () => awaitedCode.update(() => null);

/** The address whose code is to be entered, and whether this device had one sent. */
export const useAwaitedCode = () =>
  awaitedCode.use((awaited) => (awaited && awaited.expiresAt > Date.now() ? awaited : null));

export const awaitCode = (email: string, asked: boolean) =>
  awaitedCode.update(() => ({ email, asked, expiresAt: Date.now() + LONG_CODE_MINUTES * 60_000 }));

async function requestCode(email: string) {
  await call(api.requestCode, { body: { email } });
  await awaitCode(email, true);
}

export async function begin({ token, user }: Session) {
  await session.update(() => ({ token, user }));
  await stopAwaitingCode();
}

/** A server without a mail server prints the codes in its terminal. */
export const useCodesArePrinted = () => useApi(api.getCodeDelivery).data?.mailed === false;

export const useRequestCode = () => useMutation({ mutationFn: requestCode });

/** `onGuestsSeat` hears whether the seat of a guest who signs in has moved to the account. */
export const useSignIn = (onGuestsSeat: (moved: boolean) => void) =>
  useAction(api.signIn, {
    async onSuccess({ seatMoved, ...opened }) {
      const guestId = session.get().user?.id;
      if (seatMoved && guestId) await handOverUnsent(guestId, opened.user.id).catch(() => {});
      await begin(opened);
      if (seatMoved !== undefined) onGuestsSeat(seatMoved);
    },
  });
