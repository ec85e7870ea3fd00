/** Something the person who runs the server must put right. The command line prints its message and no stack. */
export class OperatorError extends Error {}
