import { createRandom } from '../dev/random';

const random = createRandom(11);

export function createGoalFields(overrides = {}) {
  return {
    parameter: 'maxBatSpeed',
    comparison: 'atLeast',
    target: 100,
    period: 'session',
    startDate: '2027-01-01',
    endDate: '2027-03-31',
    ...overrides,
  };
}

export function createGoal(overrides = {}) {
  return {
    ...createGoalFields(),
    id: random.createUuid(),
    playerId: random.createUuid(),
    coachId: null,
    assignmentId: null,
    archivedAt: null,
    archivedDate: null,
    ...overrides,
  };
}

export function createScheduleFields(overrides = {}) {
  return {
    date: '2027-01-08',
    drill: 'High-finish drill',
    targetShots: 30,
    focusParameter: 'followThroughAngle',
    notes: 'Hold the finish for two seconds.',
    ...overrides,
  };
}

export function createScheduleItem(overrides = {}) {
  return {
    ...createScheduleFields(),
    id: random.createUuid(),
    playerId: random.createUuid(),
    coachId: null,
    seriesId: random.createUuid(),
    weekIndex: 0,
    done: false,
    ...overrides,
  };
}
