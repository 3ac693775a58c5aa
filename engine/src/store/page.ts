/** A slice of a list that runs from the newest entry to the oldest. */
export interface Page {
  offset: number;
  limit: number;
}
