import type { Kysely } from "kysely";
import { belongsTo, primary, required } from "../columns";

export async function createAccountTables({ schema }: Kysely<unknown>) {
  await schema
    .createTable("users")
    .addColumn("id", "text", primary)
    .addColumn("kind", "text", required)
    .addColumn("email", "text", (column) => column.unique())
    .addColumn("displayName", "text", required)
    .addColumn("named", "integer", required)
    .addColumn("nationality", "text")
    .addColumn("theme", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();

  await schema
    .createTable("sessions")
    .addColumn("tokenHash", "text", primary)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("expiresAt", "text", required)
    .execute();
  await schema.createIndex("sessionsByUser").on("sessions").column("userId").execute();

  await schema
    .createTable("signInCodes")
    .addColumn("email", "text", primary)
    .addColumn("salt", "text", required)
    .addColumn("codeHash", "text", required)
    .addColumn("tries", "integer", required)
    .addColumn("expiresAt", "text", required)
    .execute();

  await schema
    .createTable("allowances")
    .addColumn("key", "text", primary)
    .addColumn("used", "integer", required)
    .addColumn("resetsAt", "text", required)
    .execute();

  await schema
    .createTable("notificationPrefs")
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("type", "text", required)
    .addColumn("enabled", "integer", required)
    .addPrimaryKeyConstraint("notificationPrefsKey", ["userId", "type"])
    .execute();

  await schema
    .createTable("notifications")
    .addColumn("id", "text", primary)
    .addColumn("userId", "text", belongsTo("users"))
    .addColumn("type", "text", required)
    .addColumn("title", "text", required)
    .addColumn("body", "text", required)
    .addColumn("path", "text", required)
    .addColumn("createdAt", "text", required)
    .execute();
  await schema
    .createIndex("notificationsByUser")
    .on("notifications")
    .columns(["userId", "createdAt"])
    .execute();

  await schema
    .createTable("notificationMentions")
    .addColumn("notificationId", "text", belongsTo("notifications"))
    .addColumn("userId", "text", belongsTo("users"))
    .addPrimaryKeyConstraint("notificationMentionsKey", ["notificationId", "userId"])
    .execute();
  await schema
    .createIndex("notificationMentionsByUser")
    .on("notificationMentions")
    .column("userId")
    .execute();
}
