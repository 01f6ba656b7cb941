import { createGoal } from '@cricket/core/test/goalFactories';
import { screen } from '@testing-library/react-native';
import { renderComponent } from '../../../test/renderComponent';
import { CheckCircle } from '../../ui/CheckCircle';
import { GoalsMetCard } from './GoalsMetCard';

const createResult = (isMet, lastDate = '2027-01-08') => ({ lastDate, average: 100, isMet });

describe('a goal with 290 misses before 10 successes', () => {
  beforeEach(() => {
    const results = Array.from({ length: 300 }, (_, index) => createResult(index >= 290));
    renderComponent(<GoalsMetCard goals={[{ goal: createGoal(), results }]} />);
  });

  test('has a dot for each of the last ten results', () => {
    const dots = screen.UNSAFE_getAllByType(CheckCircle);

    expect(dots.map(({ props }) => props.isChecked)).toEqual(Array(10).fill(true));
  });

  test('counts every result', () => {
    expect(screen.getByText('10/300')).toBeOnTheScreen();
  });
});

describe('of 13 goals, the one that was judged longest ago', () => {
  beforeEach(() => {
    const oldest = {
      goal: createGoal({ target: 80 }),
      results: [createResult(false, '2027-01-01')],
    };
    const others = Array.from({ length: 12 }, () => ({
      goal: createGoal(),
      results: [createResult(true)],
    }));
    renderComponent(<GoalsMetCard goals={[oldest, ...others]} />);
  });

  test('has no row', () => {
    expect(screen.queryByText('At least 80 km/h · session')).toBeNull();
  });

  test('counts in the total', () => {
    expect(screen.getByText('12 of 13 results')).toBeOnTheScreen();
  });
});
