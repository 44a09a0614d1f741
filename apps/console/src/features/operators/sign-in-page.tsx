import { useLingui } from '@lingui/react/macro';
import { Button, Center, Code, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';
import { type ReactNode, useState } from 'react';
import { api, useGet, useSession } from '~/api/client';
import { DisplayTools } from '~/shell/display-tools';
import { Form } from '~/ui';

const signedIn = (session: { token: string }): void => void useSession.setState(session);

function FirstSignIn(): ReactNode {
  const { t } = useLingui();
  const [invitation, setInvitation] = useState<{ username: string; setupCode: string; secret: string; uri: string }>();
  if (!invitation) {
    return (
      <Form
        label={t`Continue`}
        fields={{ username: { label: t`Username`, kind: 'code' }, setupCode: { label: t`Set-up code`, kind: 'code' } }}
        send={async (body) => ({ ...body, ...(await api.post('/operator/auth/invitation', { body })) })}
        onDone={setInvitation}
      />
    );
  }
  return (
    <>
      <Text size="sm">{t`Scan this with an authenticator app, or type the key into it.`}</Text>
      <Center>
        <QRCodeSVG value={invitation.uri} marginSize={2} size={168} title={t`Authenticator key`} />
      </Center>
      <Code dir="ltr" ta="center" data-testid="totp-secret">
        {invitation.secret}
      </Code>
      <Form
        key="set-up"
        label={t`Save`}
        fields={{
          password: { label: t`A new password`, kind: 'password' },
          code: { label: t`Authenticator code`, kind: 'code' },
        }}
        send={(values) => api.post('/operator/auth/set-up', { body: { ...invitation, ...values } })}
        onDone={signedIn}
      />
    </>
  );
}

export function SignInPage(): ReactNode {
  const { t } = useLingui();
  const [first, setFirst] = useState(false);
  const [sample, setSample] = useState<{ username: string; password: string; code: string }>();
  const samples = useGet('/config').data?.mode === 'sandbox' ? (['admin1', 'admin2'] as const) : [];
  const fields = {
    username: { label: t`Username`, kind: 'code', initial: sample?.username },
    password: { label: t`Password`, kind: 'password', initial: sample?.password },
    code: { label: t`Authenticator code`, kind: 'code', initial: sample?.code },
  } as const;
  return (
    <Center component="main" mih="100vh" bg="var(--plate)" p="md">
      <Paper p="xl" w={400}>
        <Stack>
          <Group gap="xs" justify="end">
            <DisplayTools />
          </Group>
          <Title order={1} size="h3">{t`Operator console`}</Title>
          {first ? (
            <FirstSignIn />
          ) : (
            <Form
              key={JSON.stringify(sample)}
              label={t`Enter`}
              fields={fields}
              send={(body) => api.post('/operator/auth/sign-in', { body })}
              onDone={signedIn}
            />
          )}
          <Group gap="xs" grow>
            {samples.map((username) => (
              <Button
                key={username}
                size="xs"
                onClick={() =>
                  api.post('/sandbox/operators/{username}/credentials', { path: { username } }).then(setSample)
                }
                data-testid={`sample-${username}`}
              >{t`Fill in ${username}`}</Button>
            ))}
          </Group>
          <Button size="xs" onClick={() => setFirst(!first)} data-testid="first-sign-in">
            {first ? t`Back` : t`First sign-in`}
          </Button>
        </Stack>
      </Paper>
    </Center>
  );
}
