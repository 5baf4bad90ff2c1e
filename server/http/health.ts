import { sql } from "kysely";
import { api } from "../../core/contracts/api";
import { handle } from "./route";

export const healthRoute = handle(api.getHealth, async ({ context }) => {
  context.assertStoreWorks();
  await sql`select 1`.execute(context.db);
  return {
    status: "ok" as const,
    publicUrl: context.publicUrl(),
    demo: context.demo,
    testPayments: context.payments.test ?? false,
  };
});
