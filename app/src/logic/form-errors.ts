import type { z } from "zod";
import type { Failure } from "./failure";

/** Messages by field. `form` holds one that belongs to no field. */
export type FormErrors = Partial<Record<string, string>>;

export function errorsOf({ issues }: z.ZodError): FormErrors {
  const errors: FormErrors = {};
  for (const { path, message } of issues) errors[String(path[0] ?? "form")] ??= message;
  return errors;
}

/** Puts a refusal beside the field that it names, if the form shows that field. */
export const placeFailure = ({ field, message }: Failure, fields: string[]): FormErrors => ({
  [field && fields.includes(field) ? field : "form"]: message,
});
