import { hash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { root, run } from './run.ts';
import { takeTurn } from './take-turn.mjs';

interface Step {
  title: string;
  sources: string[];
  output: string;
  build(): Promise<unknown>;
}

const shared = ['package-lock.json', 'packages/*/src/**/*.ts'];
const quiet = true;

/** Libraries of hundreds of small modules, which load far faster as one. The last must share our copy of zod. */
const BUNDLED = ['kysely', 'pg-boss', 'zod', 'fastify-type-provider-zod'];

const catalogue = (app: string): Step => ({
  title: `the ${app} translations`,
  sources: [`apps/${app}/src/locales/*.po`],
  output: `apps/${app}/src/locales/fa.ts`,
  build: () => run('lingui compile --typescript', { cwd: `apps/${app}`, quiet }),
});

const steps = {
  mobileText: catalogue('mobile'),
  consoleText: catalogue('console'),
  types: {
    title: "the API's types",
    sources: ['apps/server/src/**/*.ts'],
    output: 'packages/client/src/schema.generated.ts',
    async build() {
      await run('node apps/server/src/cli/main.ts openapi > .cache/openapi.json', { quiet });
      await run(
        'npm exec -- openapi-typescript ../../.cache/openapi.json --default-non-nullable=false -o src/schema.generated.ts',
        { cwd: 'packages/client', quiet },
      );
    },
  },
  server: {
    title: 'the server',
    sources: [...shared, 'apps/server/src/**/*.ts', 'scripts/build-steps.ts'],
    output: 'apps/server/dist/cli/main.js',
    async build() {
      const { build } = await import('esbuild');
      const { dependencies } = JSON.parse(readFileSync(path.join(root, 'package.json'), 'utf8'));
      rmSync(path.join(root, 'apps/server/dist'), { recursive: true, force: true });
      await build({
        absWorkingDir: root,
        entryPoints: ['apps/server/src/cli/main.ts'],
        outdir: 'apps/server/dist/cli',
        bundle: true,
        splitting: true,
        platform: 'node',
        format: 'esm',
        external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
        // Their CommonJS parts call `require`, which an ES module lacks.
        banner: { js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);" },
      });
    },
  },
  app: {
    title: 'the app (about a minute)',
    sources: [
      ...shared,
      'apps/mobile/{src,public,assets}/**/*.*',
      'apps/mobile/*.{json,js,ts}',
      'scripts/finish-web-build.ts',
    ],
    output: 'apps/mobile/dist/service-worker.js',
    async build() {
      await run('expo export -p web', {
        cwd: 'apps/mobile',
        env: { CI: '1', WEB_BASE: '/app', EXPO_PUBLIC_API_URL: '' },
        quiet,
      });
      await (await import('./finish-web-build.ts')).finishApp(path.join(root, 'apps/mobile/dist'));
    },
  },
  console: {
    title: 'the console',
    sources: [...shared, 'apps/console/src/**/*.*', 'apps/console/*.{html,ts}'],
    output: 'apps/console/dist/index.html',
    async build() {
      await run('vite build', { cwd: 'apps/console', quiet });
      await (await import('./finish-web-build.ts')).finishConsole(path.join(root, 'apps/console/dist'));
    },
  },
} satisfies Record<string, Step>;

export type StepName = keyof typeof steps;

function fingerprint({ sources }: Step): string {
  const files = globSync(sources, { cwd: root }).filter((file) => !/\.(test|generated)\./.test(file));
  return hash(
    'sha1',
    files
      .sort()
      .map((file) => `${file} ${statSync(path.join(root, file)).mtimeMs}`)
      .join(),
  );
}

async function buildIfStale(name: StepName): Promise<void> {
  const step: Step = steps[name];
  const [stamp, wanted] = [path.join(root, '.cache', `${name}.built`), fingerprint(step)];
  if (existsSync(path.join(root, step.output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  console.error(`Building ${step.title}…`);
  await step.build();
  writeFileSync(stamp, wanted);
}

/** Builds what is stale. The steps of a stage run side by side. */
export function build(...stages: StepName[][]): Promise<void> {
  return takeTurn(path.join(root, '.cache/build.lock'), async () => {
    for (const stage of stages) await Promise.all(stage.map(buildIfStale));
  });
}

export const translations: StepName[] = ['mobileText', 'consoleText'];
export const product: StepName[][] = [translations, ['server', 'app', 'console']];
