import type { haptics as phoneHaptics } from './haptics';

const silent = () => {};

export const haptics: typeof phoneHaptics = { light: silent, medium: silent, success: silent };
