import { listOf, record, type Check } from './shapes';

/** What a row's text holds. If it is not `whole`, the value is what could be saved of it. */
export interface Reading {
  value: unknown;
  whole: boolean;
}

/** Undefined for text that is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** A repeat holds periods, which hold weekdays. Anything deeper is damage. */
const DEEPEST_RECORD = 3;

/** The object that starts at this place in the text, up to its closing brace. */
function objectAt(text: string, start: number): string {
  const tokens = /"[^"\\]*(?:\\.[^"\\]*)*"|[{}]/g;
  tokens.lastIndex = start;
  let depth = 0;
  for (let token = tokens.exec(text); token && depth <= DEEPEST_RECORD; token = tokens.exec(text)) {
    if (token[0] === '{') depth += 1;
    else if (token[0] === '}' && (depth -= 1) === 0) return text.slice(start, tokens.lastIndex);
  }
  return '';
}

/** Each record is looked for afresh, so that a lost quote or brace costs only the record that it is in. */
function intactRecords(text: string, shape: Check): unknown[] {
  return [...text.matchAll(/\{\s*"/g)].map(({ index }) => parseJson(objectAt(text, index))).filter(shape);
}

export function readList(text: string, shape: Check): Reading {
  const value = parseJson(text);
  return listOf(shape)(value) ? { value, whole: true } : { value: intactRecords(text, shape), whole: false };
}

/** A field that is missing or wrong takes its default, and the others stay. */
export function readFields(text: string, fields: Record<string, Check>, defaults: object): Reading {
  const value = parseJson(text);
  if (record(fields)(value)) return { value, whole: true };
  const intact = Object.entries(fields).flatMap(([name, check]) => {
    const found = parseJson(new RegExp(`"${name}":\\s*("(?:[^"\\\\]|\\\\.)*"|\\w+)`).exec(text)?.[1] ?? '');
    return check(found) ? [[name, found]] : [];
  });
  return { value: { ...defaults, ...Object.fromEntries(intact) }, whole: false };
}

export function readWhole(text: string, shape: Check): Reading {
  const value = parseJson(text);
  return shape(value) ? { value, whole: true } : { value: undefined, whole: false };
}
