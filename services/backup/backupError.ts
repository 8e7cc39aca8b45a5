/** Thrown when a backup cannot be written or read. `message` names the invalid field or slot. */
export class BackupError extends Error {
  /** The same cause in the user's words. */
  readonly userMessage: string;

  constructor(message: string, userMessage: string) {
    super(message);
    this.userMessage = userMessage;
  }
}
