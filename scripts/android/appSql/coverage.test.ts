import { buildDecrement } from '../../../src/features/counter/counterRepository';
import { findUncoveredFunctions } from './coverage';
import { SCENARIO } from './scenario';

it('finds a step for every repository function', () => {
  expect(findUncoveredFunctions(SCENARIO)).toEqual([]);
});

it('reports a repository function without a step', () => {
  const steps = SCENARIO.filter(step => step.repositoryFunction !== buildDecrement);

  expect(findUncoveredFunctions(steps)).toEqual([
    'counterRepository.ts: buildDecrement has no step in appSql/scenario.ts',
  ]);
});
