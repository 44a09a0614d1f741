import formBody from '@fastify/formbody';
import type { Api } from './routes.ts';

/**
 * Only the routes declared here take a browser's form. Any site can make its visitors post one, and a biometric
 * signature covers JSON alone, so everywhere else a form is refused.
 */
export function withBrowserForms(api: Api, declare: (forms: Api) => void): void {
  api.register(async (scope) => {
    await scope.register(formBody);
    declare(scope as Api);
  });
}
