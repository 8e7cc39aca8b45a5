/** Thrown by an edit that would break a panel rule. `message` is shown to the user as it is. */
export class RefusedEditError extends Error {}
