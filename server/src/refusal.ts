import { type ErrorCode, MAX_PEOPLE } from "@networking/core";

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  signed_out: 401,
  wrong_credentials: 401,
  not_found: 404,
  goal_limit: 409,
  edit_clash: 409,
  data_deleted: 409,
  too_large: 413,
  invalid: 422,
  too_fast: 429,
  internal: 500,
  generation_failed: 502,
  storage_full: 507,
};

/** An answer of "no" whose message is written for the user. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
    this.status = STATUS_BY_CODE[code];
  }
}

/** Also the answer for what belongs to another user. */
export const notFound = (what: string): Refusal => new Refusal("not_found", `That ${what} wasn't found`);

export const tooManyPeople = (): Refusal =>
  new Refusal("too_large", `You can keep up to ${MAX_PEOPLE.toLocaleString("en")} contacts, and this would be more`);

export const dataDeleted = (): Refusal => new Refusal("data_deleted", "Your data was deleted, so this wasn't saved");
