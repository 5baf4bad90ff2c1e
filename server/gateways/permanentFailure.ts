/** A "no" from outside that asking again won't change, such as a mailbox that doesn't exist. */
export class PermanentFailure extends Error {}
