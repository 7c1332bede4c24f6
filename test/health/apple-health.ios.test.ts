import { createHealth } from '@/adapters/health/health.ios';
import { createUniformAccess, HEALTH_METRICS } from '@/domain/health/health-state';
import { DEFAULT_RING_GOALS } from '@/domain/health/ring-goals';

import { createFakeClock, TEST_DATE } from '../fakes/fake-clock';

const mockHealthKit = {
  isHealthDataAvailable: jest.fn(),
  requestAuthorization: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  queryActivitySummary: jest.fn(),
  queryStatisticsForQuantity: jest.fn(),
};

// The library binds every native method at import, before `mockHealthKit` is initialized.
jest.mock('react-native-nitro-modules', () => {
  const hybridObject = new Proxy(
    {},
    {
      get:
        (_target, methodName) =>
        (...parameters) =>
          mockHealthKit[methodName](...parameters),
    },
  );
  return { NitroModules: { createHybridObject: () => hybridObject } };
});

const REQUEST_STATUS = { shouldRequest: 1, unnecessary: 2 };
const EMPTY_STATISTICS = { sources: [] };
const QUERY = { metrics: HEALTH_METRICS, goals: DEFAULT_RING_GOALS };

const SUMMARY = {
  dateComponents: { era: 1, year: 2027, month: 1, day: 8 },
  activityMoveMode: 1,
  activeEnergyBurned: { unit: 'kcal', quantity: 512.4 },
  activeEnergyBurnedGoal: { unit: 'kcal', quantity: 500 },
  appleExerciseTime: { unit: 'min', quantity: 12 },
  appleExerciseTimeGoal: { unit: 'min', quantity: 30 },
  appleStandHours: { unit: 'count', quantity: 12 },
  appleStandHoursGoal: { unit: 'count', quantity: 12 },
  appleMoveTime: { unit: 'min', quantity: 0 },
  appleMoveTimeGoal: { unit: 'min', quantity: 0 },
  isPaused: false,
};

const SUMMARY_WITHOUT_WATCH = {
  ...SUMMARY,
  appleExerciseTime: { unit: 'min', quantity: 0 },
  appleExerciseTimeGoal: { unit: 'min', quantity: 0 },
  appleStandHours: { unit: 'count', quantity: 0 },
  appleStandHoursGoal: { unit: 'count', quantity: 0 },
};

const health = createHealth(createFakeClock(TEST_DATE, '09:00', 'Europe/Berlin'));

beforeEach(() => {
  jest.clearAllMocks();
  mockHealthKit.getRequestStatusForAuthorization.mockResolvedValue(REQUEST_STATUS.unnecessary);
  mockHealthKit.queryActivitySummary.mockResolvedValue([SUMMARY]);
  mockHealthKit.queryStatisticsForQuantity.mockResolvedValue({
    sumQuantity: { unit: 'count', quantity: 6240.3 },
    sources: [],
  });
});

test('is unavailable on a device without HealthKit', async () => {
  mockHealthKit.isHealthDataAvailable.mockReturnValue(false);

  expect(await health.getAvailability()).toBe('unavailable');
});

test('requests read access to steps and activity summaries only', async () => {
  await health.requestPermission(HEALTH_METRICS);

  expect(mockHealthKit.requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKQuantityTypeIdentifierStepCount', 'HKActivitySummaryTypeIdentifier'],
  });
});

describe('getSnapshot', () => {
  test('returns whole steps and which rings are met', async () => {
    expect(await health.getSnapshot(TEST_DATE, QUERY)).toMatchObject({
      date: TEST_DATE,
      steps: 6240,
      moveMet: true,
      exerciseMet: false,
      standMet: true,
    });
  });

  test('reports empty results as unknown', async () => {
    mockHealthKit.queryActivitySummary.mockResolvedValue([]);
    mockHealthKit.queryStatisticsForQuantity.mockResolvedValue(EMPTY_STATISTICS);

    const { steps, rings } = await health.getSnapshot(TEST_DATE, QUERY);

    expect({ steps, rings }).toEqual({ steps: null, rings: {} });
  });

  test('does not count a goal of 0 as met', async () => {
    mockHealthKit.queryActivitySummary.mockResolvedValue([SUMMARY_WITHOUT_WATCH]);

    expect(await health.getSnapshot(TEST_DATE, QUERY)).toMatchObject({
      exerciseMet: false,
      standMet: false,
    });
  });

  test('measures the Move ring in minutes in move-time mode', async () => {
    mockHealthKit.queryActivitySummary.mockResolvedValue([
      {
        ...SUMMARY,
        activityMoveMode: 2,
        appleMoveTime: { unit: 'min', quantity: 45 },
        appleMoveTimeGoal: { unit: 'min', quantity: 60 },
      },
    ]);

    const { rings } = await health.getSnapshot(TEST_DATE, QUERY);

    expect(rings.ring_move).toEqual({ value: 45, goal: 60, unit: 'min' });
  });

  test('ends the summary query inside a local date of 25 hours', async () => {
    await health.getSnapshot('2026-10-25', QUERY);

    expect(mockHealthKit.queryActivitySummary).toHaveBeenCalledWith({
      date: {
        startDate: new Date('2026-10-24T22:00:00.000Z'),
        endDate: new Date('2026-10-25T22:59:59.999Z'),
      },
    });
  });

  test('queries no summary when only steps are requested', async () => {
    await health.getSnapshot(TEST_DATE, { ...QUERY, metrics: ['steps'] });

    expect(mockHealthKit.queryActivitySummary).not.toHaveBeenCalled();
  });
});

describe('getAccess', () => {
  test('runs no query before authorization was requested', async () => {
    mockHealthKit.getRequestStatusForAuthorization.mockResolvedValue(REQUEST_STATUS.shouldRequest);

    expect(await health.getAccess()).toEqual(createUniformAccess('notRequested'));
    expect(mockHealthKit.queryActivitySummary).not.toHaveBeenCalled();
    expect(mockHealthKit.queryStatisticsForQuantity).not.toHaveBeenCalled();
  });

  test('treats 7 days without steps or summaries as denied', async () => {
    mockHealthKit.queryActivitySummary.mockResolvedValue([]);
    mockHealthKit.queryStatisticsForQuantity.mockResolvedValue(EMPTY_STATISTICS);

    expect(await health.getAccess()).toEqual(createUniformAccess('denied'));
    expect(mockHealthKit.queryActivitySummary).toHaveBeenCalledWith({
      date: {
        startDate: new Date('2027-01-01T23:00:00.000Z'),
        endDate: new Date('2027-01-08T22:59:59.999Z'),
      },
    });
  });

  test('keeps steps when only activity is revoked', async () => {
    mockHealthKit.queryActivitySummary.mockResolvedValue([]);

    expect(await health.getAccess()).toMatchObject({ steps: 'granted', ring_move: 'denied' });
  });

  test('marks the rings without a goal as unsupported', async () => {
    mockHealthKit.queryActivitySummary.mockResolvedValue([SUMMARY_WITHOUT_WATCH]);

    expect(await health.getAccess()).toMatchObject({
      ring_move: 'granted',
      ring_exercise: 'unsupported',
      ring_stand: 'unsupported',
    });
  });

  test('rejects on a locked device, and so reports no denial', async () => {
    const lockedError = new Error(
      'Error Domain=com.apple.healthkit Code=6 "Protected health data is inaccessible"',
    );
    mockHealthKit.queryStatisticsForQuantity.mockRejectedValue(lockedError);

    await expect(health.getAccess()).rejects.toBe(lockedError);
  });
});
