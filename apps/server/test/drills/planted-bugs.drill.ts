import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { plantedBugs } from '../simulation/planted-bugs.ts';

test.each(Object.keys(plantedBugs))('the simulation notices when %s', { timeout: 600_000 }, (PLANT_BUG) => {
  const { stderr } = spawnSync('vitest', ['run', 'simulation.test', '-t', 'quick seeds'], {
    env: { ...process.env, PLANT_BUG, DRILLS: '' },
    encoding: 'utf8',
  });
  const [finding] = /Seed \d+ failed after command \d+/.exec(stderr) ?? [];
  expect(finding, stderr).toBeDefined();
  console.log(`${PLANT_BUG}: ${finding}`);
});
