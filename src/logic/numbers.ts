/** Rounds as on paper. In binary, 4.35 is a little under itself, and would round down. */
export const rounded = (value: number, decimals: number) =>
  Math.round(Number((value * 10 ** decimals).toPrecision(12))) / 10 ** decimals;
