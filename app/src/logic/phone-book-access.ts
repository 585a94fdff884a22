export type PhoneBookAccess = "unasked" | "denied" | "limited" | "full";

export const isReadable = (access: PhoneBookAccess): boolean => access === "limited" || access === "full";
