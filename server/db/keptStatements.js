/** How many prepared statements a connection keeps. Longer ones are bulk writes, which seldom repeat. */
export const KEPT_STATEMENTS = { count: 500, longest: 4000 };
