import { Command } from 'commander';

const { env } = process;
const program = new Command('goldsilver').description(
  'Gold and silver trading. Settings come from the environment: see docs/configuration.md.',
);

// Each command loads only what it needs, so `serve` never loads the sandbox.
program
  .command('sandbox')
  .description('run with play money, sample data and local providers')
  .action(async () => {
    const [{ runServer }, { sandboxAssembly, sandboxBanner }] = await Promise.all([
      import('./run-server.ts'),
      import('./sandbox.ts'),
    ]);
    await runServer(await sandboxAssembly(env, console.log), sandboxBanner);
  });

program
  .command('serve')
  .description('run with real money')
  .action(async () => {
    const [{ runServer }, { liveAssembly }] = await Promise.all([import('./run-server.ts'), import('./live.ts')]);
    await runServer(liveAssembly(env));
  });

program
  .command('key')
  .description('print a new key for SECRET_KEYS')
  .action(async () => console.log((await import('../platform/keyring.ts')).generateKey()));

const keys = program.command('keys').description('change from one secret key to another');
keys
  .command('status')
  .description('show what depends on each key')
  .action(async () => (await import('./keys.ts')).showKeys(env));

keys
  .command('move')
  .description('encrypt everything again under the first key of SECRET_KEYS')
  .action(async () => (await import('./keys.ts')).moveToCurrentKey(env));

keys
  .command('retire <id>')
  .description('confirm that nothing needs an old key any more')
  .option('--reset-pins', 'give up the PINs still under it: their owners then need an identity review')
  .action(async (id: string, options: { resetPins?: boolean }) =>
    (await import('./keys.ts')).retireKey(env, id, options),
  );

program
  .command('migrate')
  .description('bring the live database up to date')
  .action(async () => (await import('./maintenance.ts')).migrateLive(env));

program
  .command('operator <username> <name>')
  .description('invite one of the first two admins')
  .action(async (username: string, name: string) =>
    (await import('./maintenance.ts')).inviteFirstOperator(env, username, name),
  );

program
  .command('backup <folder>')
  .description('copy the database and the files into an empty folder')
  .action(async (folder: string) => (await import('./backup.ts')).backUp(env, folder));

program
  .command('restore <folder>')
  .description('load a backup into an empty database')
  .action(async (folder: string) => (await import('./backup.ts')).restore(env, folder));

const books = program.command('books').description('audit the books');
books
  .command('check')
  .description('recompute the live books from their postings')
  .action(async () => (await import('./maintenance.ts')).checkLiveBooks(env));

books
  .command('verify-proof <file>')
  .description("check a customer's proof of reserves, with no server")
  .option('--key <hex>', "the dealer's published public key")
  .option('--customer <id>', 'whose proof it must be')
  .action(async (file: string, expected: { key?: string; customer?: string }) =>
    (await import('./verify-proof.ts')).verifyProofFile(file, expected),
  );

program
  .command('openapi')
  .description('print the OpenAPI document')
  .action(async () => (await import('./openapi.ts')).printOpenApi());

try {
  await program.parseAsync();
} catch (error) {
  console.error(
    env.LOG_LEVEL === 'debug' ? error : (error as Error).message || String((error as NodeJS.ErrnoException).code),
  );
  process.exitCode = 1;
}
