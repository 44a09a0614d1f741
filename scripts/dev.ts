import { build, translations } from './build-steps.ts';
import { run } from './run.ts';

const port = process.env.PORT ?? '4000';
await build([...translations, 'types']);
console.log('App: http://localhost:8081   Console: http://localhost:5173/console/');
await Promise.all([
  run('node --watch --watch-preserve-output apps/server/src/cli/main.ts sandbox', {
    env: { CORS_ORIGIN: 'http://localhost:8081' },
  }),
  run('vite', { cwd: 'apps/console' }),
  run('expo start', {
    cwd: 'apps/mobile',
    env: { EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://127.0.0.1:${port}` },
  }),
  ...['mobile', 'console'].map((app) =>
    run('lingui compile --typescript --watch', { cwd: `apps/${app}`, quiet: true }),
  ),
]);
