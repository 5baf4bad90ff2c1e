/** Something that the person who runs the server can put right. Shown without a stack trace. */
export class OperatorError extends Error {}
