import { Linking } from 'react-native';
import * as healthConnect from 'react-native-health-connect';

import { createHealth } from '@/adapters/health/health.android';
import { HEALTH_METRICS } from '@/domain/health/health-state';

import { createFakeClock, TEST_DATE } from '../fakes/fake-clock';

// Each function of the library forwards its arguments to the native module.
jest.mock('react-native-health-connect');

const library = jest.mocked(healthConnect);
const QUERY = { metrics: HEALTH_METRICS, goals: { ring_move: 400, ring_exercise: 30 } };

const health = createHealth(createFakeClock(TEST_DATE, '09:00', 'America/Chicago'));

function mockTotals({ steps = 0, kilocalories = 0, exerciseSeconds = 0 }) {
  const results = {
    Steps: { COUNT_TOTAL: steps },
    ActiveCaloriesBurned: {
      ACTIVE_CALORIES_TOTAL: {
        inCalories: kilocalories * 1000,
        inKilocalories: kilocalories,
        inJoules: kilocalories * 4184,
        inKilojoules: kilocalories * 4.184,
      },
    },
    ExerciseSession: { EXERCISE_DURATION_TOTAL: { inSeconds: exerciseSeconds } },
  };
  library.aggregateRecord.mockImplementation(async ({ recordType }) => ({
    ...results[recordType],
    dataOrigins: [],
  }));
}

beforeEach(() => {
  jest.clearAllMocks();
  library.initialize.mockResolvedValue(true);
  mockTotals({});
});

test.each([
  [1, 'unavailable'],
  [2, 'updateRequired'],
  [3, 'available'],
])('maps SDK status %d to %s', async (sdkStatus, expectedAvailability) => {
  library.getSdkStatus.mockResolvedValue(sdkStatus);

  expect(await health.getAvailability()).toBe(expectedAvailability);
});

test('opens Google Play when Health Connect is missing', async () => {
  library.getSdkStatus.mockResolvedValue(2);

  await health.openSettings();

  expect(Linking.openURL).toHaveBeenCalledWith(
    'market://details?id=com.google.android.apps.healthdata',
  );
});

test('requests read access to steps, active calories and exercise only', async () => {
  await health.requestPermission(HEALTH_METRICS);

  expect(library.requestPermission).toHaveBeenCalledWith([
    { accessType: 'read', recordType: 'Steps' },
    { accessType: 'read', recordType: 'ActiveCaloriesBurned' },
    { accessType: 'read', recordType: 'ExerciseSession' },
  ]);
});

test('reports access for each metric after a partial grant', async () => {
  library.getGrantedPermissions.mockResolvedValue([
    { accessType: 'read', recordType: 'Steps' },
    { accessType: 'read', recordType: 'ExerciseSession' },
  ]);

  expect(await health.getAccess()).toEqual({
    steps: 'granted',
    ring_move: 'denied',
    ring_exercise: 'granted',
    ring_stand: 'unsupported',
  });
});

describe('getSnapshot', () => {
  test('compares kilocalories and minutes with the goals of the query', async () => {
    mockTotals({ steps: 6240, kilocalories: 410, exerciseSeconds: 29 * 60 });

    expect(await health.getSnapshot(TEST_DATE, QUERY)).toMatchObject({
      steps: 6240,
      moveMet: true,
      exerciseMet: false,
      rings: {
        ring_move: { value: 410, goal: 400, unit: 'kcal' },
        ring_exercise: { value: 29, goal: 30, unit: 'min' },
      },
    });
  });

  test('reports totals of 0 as unknown', async () => {
    const { steps, rings } = await health.getSnapshot(TEST_DATE, QUERY);

    expect({ steps, rings }).toEqual({ steps: null, rings: {} });
  });

  test('aggregates only the requested metric, over the local date', async () => {
    await health.getSnapshot(TEST_DATE, { ...QUERY, metrics: ['steps'] });

    const timeRangeFilter = {
      operator: 'between',
      startTime: '2027-01-08T06:00:00.000Z',
      endTime: '2027-01-09T06:00:00.000Z',
    };
    expect(library.aggregateRecord.mock.calls).toEqual([
      [{ recordType: 'Steps', timeRangeFilter }],
    ]);
  });

  test('rejects when permission is revoked during the read', async () => {
    const permissionError = Object.assign(new Error('java.lang.SecurityException'), {
      code: 'PERMISSION_ERROR',
    });
    library.aggregateRecord.mockRejectedValue(permissionError);

    await expect(health.getSnapshot(TEST_DATE, QUERY)).rejects.toBe(permissionError);
  });

  test('rejects when the client does not initialize', async () => {
    library.initialize.mockResolvedValue(false);

    await expect(health.getSnapshot(TEST_DATE, QUERY)).rejects.toThrow('initialize()');
  });
});
