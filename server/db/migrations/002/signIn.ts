import { type Kysely, sql } from "kysely";
import { required } from "../columns";

/** An address may now have several codes, and long ones. */
export async function extendSignIn(db: Kysely<unknown>) {
  const { schema } = db;
  await schema.alterTable("signInCodes").renameTo("singleSignInCodes").execute();
  await schema
    .createTable("signInCodes")
    .addColumn("email", "text", required)
    .addColumn("salt", "text", required)
    .addColumn("codeHash", "text", required)
    .addColumn("tries", "integer", required)
    .addColumn("expiresAt", "text", required)
    .addColumn("length", "text", required)
    .addPrimaryKeyConstraint("signInCodesKey", ["email", "codeHash"])
    .execute();
  await sql`
    insert into "signInCodes"
    select "email", "salt", "codeHash", "tries", "expiresAt", 'short' from "singleSignInCodes"
  `.execute(db);
  await schema.dropTable("singleSignInCodes").execute();
}
