import type { Voice } from '@/domain/records';

export const VOICE_NAMES: Record<Voice, string> = {
  gentle: 'Gentle',
  balanced: 'Balanced',
  direct: 'Direct',
  savage: 'Savage',
};
