type Options = {
  headers?: Record<string, string>;
  /** Sent in the body beside `message`. */
  details?: object;
  /** Logged for a 5xx status, and never sent. */
  cause?: unknown;
};

/** A refusal. Its message is sent to the client, which can show it to the user. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly options: Options = {},
  ) {
    super(message, { cause: options.cause });
  }
}
