/** A page cannot stop screenshots. */
export const blockScreenshots = () => undefined;
