import { useLingui } from '@lingui/react/macro';
import { Anchor, Button, Group, Paper, Stack, Title } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { api, useGet, useSession } from '~/api/client';
import { Brand } from '~/shell/brand';
import { DisplayTools } from '~/shell/display-tools';
import { Form } from '~/ui';
import { FirstSignIn } from './first-sign-in';

function SignIn(): ReactNode {
  const { t } = useLingui();
  const [sample, setSample] = useState<{ username: string; password: string; code: string }>();
  const inSandbox = useGet('/config').data?.mode === 'sandbox';
  return (
    <>
      <Form
        key={JSON.stringify(sample)}
        label={t`Sign in`}
        fields={{
          username: { label: t`Username`, kind: 'code', autoComplete: 'username', initial: sample?.username },
          password: {
            label: t`Password`,
            kind: 'password',
            autoComplete: 'current-password',
            initial: sample?.password,
          },
          code: { label: t`Authenticator code`, kind: 'code', autoComplete: 'one-time-code', initial: sample?.code },
        }}
        send={(body) => api.post('/operator/auth/sign-in', { body })}
        onDone={(session) => useSession.setState(session)}
      />
      {inSandbox && (
        <Group gap="xs" justify="center">
          {(['admin1', 'admin2'] as const).map((username) => (
            <Button
              key={username}
              className="pill"
              onClick={() =>
                api.post('/sandbox/operators/{username}/credentials', { path: { username } }).then(setSample)
              }
              data-testid={`sample-${username}`}
            >{t`Fill in ${username}`}</Button>
          ))}
        </Group>
      )}
    </>
  );
}

export function SignInPage(): ReactNode {
  const { t } = useLingui();
  const [first, setFirst] = useState(false);
  return (
    <Stack component="main" mih="100vh" bg="var(--plate)" p="md" align="center" justify="center">
      <title>{t`Operator console`}</title>
      <Brand />
      <Paper p="lg" w={400} maw="100%">
        <Stack>
          <Title order={1} size="h3">
            {first ? t`First sign-in` : t`Operator console`}
          </Title>
          {first ? <FirstSignIn /> : <SignIn />}
          <Group gap="xs">
            <Anchor component="button" size="sm" me="auto" onClick={() => setFirst(!first)} data-testid="first-sign-in">
              {first ? t`Back` : t`First sign-in`}
            </Anchor>
            <DisplayTools />
          </Group>
        </Stack>
      </Paper>
    </Stack>
  );
}
