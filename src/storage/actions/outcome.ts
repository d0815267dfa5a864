/** The records that were added, or why none was, in words for the person. */
export type Outcome = { added: { id: string }[]; refusal?: undefined } | { added?: undefined; refusal: string };
