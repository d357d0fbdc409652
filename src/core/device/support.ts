export interface Mail {
  subject: string;
  body: string;
}

/** The ways to the app's publisher. */
export interface Support {
  /** Such as "1.0.0 (12)". */
  version: string;
  /** Such as "ios 18.2". */
  system: string;
  feedbackAddress: string;
  /** Opens the mail composer. Rejects when the phone has no mail app. */
  compose(mail: Mail): Promise<unknown>;
  rate(): Promise<unknown>;
}
