export * from "./ledger";
export * from "./result";
export * from "./table";
