/** The sign-in codes that the mail stand-in holds for an address, as written and oldest first. */
export const codesMailedTo = (mailbox, email) =>
  mailbox.messagesTo(email).flatMap(({ text }) => text.match(/^\d{4} \d{4}$/m) ?? []);
