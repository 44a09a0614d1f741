import type { Answer } from '@goldsilver/client';
import type { Language } from '@goldsilver/domain/format';
import { useLingui } from '@lingui/react/macro';
import { Text } from '@mantine/core';
import { Link } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { POLL_MS, useGet } from '~/api/client';
import { pageAt } from '~/shell/pages';
import { Panel, useFormat } from '~/ui';

function ago(instant: string, now: string, language: Language): string {
  const minutes = Math.max(1, Math.floor((Date.parse(now) - Date.parse(instant)) / 60_000));
  const [size, unit] =
    minutes < 60 ? [1, 'minute' as const] : minutes < 2_880 ? [60, 'hour' as const] : [1_440, 'day' as const];
  return new Intl.RelativeTimeFormat(language).format(-Math.floor(minutes / size), unit);
}

export function Queues({ queues }: Pick<Answer<'get', '/operator/attention'>, 'queues'>): ReactNode {
  const { t } = useLingui();
  const { figure, text, moment, language } = useFormat();
  // The server's clock, since the desk's may be wrong.
  const now = useGet('/prices', { refetchInterval: POLL_MS }).data?.now;
  return (
    <Panel title={t`Queues`} testId="queues" tools={<Text size="xs" c="dimmed">{t`Oldest item, and count`}</Text>}>
      <div>
        {queues.map(({ name, label, count, oldestAt }) => {
          const page = pageAt(name);
          return (
            <Link
              key={name}
              to={`/${name}`}
              search={count ? page?.search : undefined}
              className="ruled"
              data-testid={`queue-${name}`}
            >
              {page ? <page.icon size={16} color="var(--mantine-color-dimmed)" /> : null}
              <Text flex={1} c={count ? undefined : 'dimmed'}>
                {text(label)}
              </Text>
              {oldestAt && now ? (
                <Text size="xs" c="dimmed" title={moment(oldestAt)}>
                  {ago(oldestAt, now, language)}
                </Text>
              ) : null}
              <Text
                fz={16}
                lh="22px"
                miw={24}
                ta="end"
                fw={count ? 700 : 400}
                c={count ? undefined : 'dimmed'}
                data-testid="count"
              >
                {figure(count)}
              </Text>
            </Link>
          );
        })}
      </div>
    </Panel>
  );
}
