/** How many records were added, or why none was, in words for the person. */
export type Outcome = { added: number; refusal?: undefined } | { added?: undefined; refusal: string };
