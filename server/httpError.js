/** An error whose status, `kind` and message are sent to the client. */
export class HttpError extends Error {
  constructor(statusCode, kind, message) {
    super(message);
    this.statusCode = statusCode;
    this.kind = kind;
  }
}
