/** A fault in how the program was set up or called. The command prints its message without a stack. */
export class StartError extends Error {}
