import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { plantedBugs } from '../simulation/planted-bugs.ts';

test.each(Object.keys(plantedBugs))('the simulation notices when %s', (PLANT_BUG) => {
  const { stderr } = spawnSync('vitest', ['run', 'simulation'], {
    env: { ...process.env, PLANT_BUG, DRILLS: '' },
    encoding: 'utf8',
  });
  expect(stderr).toMatch(/AssertionError.*(after command|\/orders)/);
});
