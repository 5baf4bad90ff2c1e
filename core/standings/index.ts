export * from "./result";
export * from "./table";
