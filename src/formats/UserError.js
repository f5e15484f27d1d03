/** A failure whose message is written for the person using the app. `code` lets callers tell kinds apart. */
export class UserError extends Error {
  constructor(message, { code, cause } = {}) {
    super(message);
    this.name = 'UserError';
    this.code = code;
    this.cause = cause;
  }
}
