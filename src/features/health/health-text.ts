import type { HealthMetric } from '@/domain/health/health-state';
import type { HealthProvider } from '@/services/health';

interface ProviderText {
  name: string;
  /** Each metric's name in the provider's own permission settings. */
  permissionNames: Record<HealthMetric, string>;
  permissionPath: string;
  ringExplanation: string;
}

export const PROVIDER_TEXT: Record<HealthProvider, ProviderText> = {
  appleHealth: {
    name: 'Apple Health',
    permissionNames: {
      steps: 'Steps',
      ring_move: 'Activity',
      ring_exercise: 'Activity',
      ring_stand: 'Activity',
    },
    permissionPath: 'tap your picture, then Apps, then Sundeck',
    ringExplanation:
      'A ring card finishes itself when you close the ring. Your goals come from the Fitness app.',
  },
  healthConnect: {
    name: 'Health Connect',
    permissionNames: {
      steps: 'Steps',
      ring_move: 'Active calories burned',
      ring_exercise: 'Exercise',
      ring_stand: 'Stand',
    },
    permissionPath: 'tap App permissions, then Sundeck',
    ringExplanation:
      'A ring card finishes itself when you reach its goal. Your fitness app must share to Health Connect.',
  },
};
