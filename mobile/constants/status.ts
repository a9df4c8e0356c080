import type { IconName } from '@/components/ui/Icon';
import type { Tone } from './theme';

/** A status is never shown by colour alone; its word is `common.status.<status>`. */
export const statusLook = {
  todo: { tone: 'quiet', icon: 'circle' },
  in_progress: { tone: 'blue', icon: 'play' },
  blocked: { tone: 'red', icon: 'slash' },
  done: { tone: 'green', icon: 'check-circle' },
} as const satisfies Record<string, { tone: Tone; icon: IconName }>;
