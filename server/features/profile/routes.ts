import { api } from "../../../core/contracts/api";
import { handle } from "../../http/route";
import { deleteAccount } from "./deletion";
import { changeProfile } from "./profile";

export const profileRoutes = [
  handle(api.updateMe, ({ context, user, body }) => changeProfile(context, user, body)),
  handle(api.deleteMe, ({ context, user }) => deleteAccount(context, user)),
  handle(api.getAccountState, async ({ context: { db }, params }) => {
    const user = await db
      .selectFrom("users")
      .select("kind")
      .where("id", "=", params.id)
      .executeTakeFirst();
    return { deleted: user?.kind === "deleted" };
  }),
];
