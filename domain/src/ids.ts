import { parse, v5 } from 'uuid';

const NAMESPACE = parse('7c1f3b52-6a0e-4d0b-9a57-2f6f0c8e41d3');

/** The same id for the same parts, on every phone and on the server. */
export const stableId = (...parts: string[]): string => v5(JSON.stringify(parts), NAMESPACE);
