export interface Mail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export interface Mailer {
  /** Resolves once the mail has been handed over. */
  send(mail: Mail): Promise<void>;
}
