/** How many prepared statements a connection keeps. Longer ones are bulk writes, which seldom repeat. */
export const KEPT_STATEMENTS = { count: 500, longest: 4000 };

/** How long a request waits for the database: half of what the app waits, so that it hears why. */
export const LONGEST_WAIT_MS = 10_000;
