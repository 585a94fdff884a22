export * from "./accounts";
export * from "./api";
export * from "./briefs";
export * from "./common";
export * from "./goals";
export * from "./people";
export * from "./recommendations";
export * from "./updates";
