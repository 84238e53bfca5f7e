/** The most items that one page of any list holds. */
export const LARGEST_PAGE_SIZE = 200;
