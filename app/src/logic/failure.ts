import type { ErrorCode } from "@networking/core";

/** `superseded` is an answer that came after its user signed out or deleted their data. */
export type FailureCode = ErrorCode | "unreachable" | "superseded";

/** A failure whose message is fit to show. */
export class Failure extends Error {
  constructor(
    readonly code: FailureCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

export const asFailure = (error: unknown): Failure =>
  error instanceof Failure ? error : new Failure("internal", "That didn't work. Try again.");

export const unreachable = () =>
  new Failure("unreachable", "Couldn't reach the server. Check your connection and try again.");
