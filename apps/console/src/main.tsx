import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './ui/theme.css';
import './ui/parts.css';
import './ui/tables.css';
import './shell/sidebar.css';
import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { DirectionProvider, MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { RouterProvider } from '@tanstack/react-router';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { queries, useSession } from './api/client';
import { messages as en } from './locales/en';
import { messages as fa } from './locales/fa';
import { router } from './shell/router';
import { colours, theme } from './ui/theme';

function activateLanguage(): void {
  const { language } = useSession.getState();
  i18n.activate(language);
  Object.assign(document.documentElement, { lang: language, dir: language === 'fa' ? 'rtl' : 'ltr' });
}

i18n.load({ en, fa });
activateLanguage();
useSession.subscribe(activateLanguage);

function Console(): ReactNode {
  return (
    <DirectionProvider>
      <MantineProvider theme={theme} cssVariablesResolver={colours} defaultColorScheme="auto">
        <I18nProvider i18n={i18n}>
          <QueryClientProvider client={queries}>
            <Notifications />
            <RouterProvider router={router} />
          </QueryClientProvider>
        </I18nProvider>
      </MantineProvider>
    </DirectionProvider>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(<Console />);
