import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Hermes has no `crypto`, and a browser on plain HTTP has no `randomUUID`.
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
