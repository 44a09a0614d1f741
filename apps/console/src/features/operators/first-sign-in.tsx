import { useLingui } from '@lingui/react/macro';
import { Center, Code, Text } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';
import { type ReactNode, useState } from 'react';
import { api, useSession } from '~/api/client';
import { Form } from '~/ui';

export function FirstSignIn(): ReactNode {
  const { t } = useLingui();
  const [invitation, setInvitation] = useState<{ username: string; setupCode: string; secret: string; uri: string }>();
  if (!invitation) {
    return (
      <Form
        label={t`Continue`}
        fields={{
          username: { label: t`Username`, kind: 'code', autoComplete: 'username' },
          setupCode: { label: t`Set-up code`, kind: 'code', hint: t`From the admin who invited you.` },
        }}
        send={async (body) => ({ ...body, ...(await api.post('/operator/auth/invitation', { body })) })}
        onDone={setInvitation}
      />
    );
  }
  return (
    <>
      <Text>{t`Scan this with an authenticator app, or type the key into it.`}</Text>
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
          password: { label: t`New password`, kind: 'password', autoComplete: 'new-password' },
          code: { label: t`Authenticator code`, kind: 'code', autoComplete: 'one-time-code' },
        }}
        send={(values) => api.post('/operator/auth/set-up', { body: { ...invitation, ...values } })}
        onDone={(session) => useSession.setState(session)}
      />
    </>
  );
}
