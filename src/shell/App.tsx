// It must be listening before the first key of the first scan.
import '@/platform/device/scanner-keys';

import type { ReactElement } from 'react';

import { applyLanguage, useChosenLanguage, useLanguage } from '@/common/language/app-language';
import { SampleSwitch } from '@/features/sample/SampleSwitch';
import { setLocale } from '@/i18n/locale';
import { readNotes } from '@/platform/device/device-notes';
import { deviceLocale } from '@/platform/device/locale';
import { logUncaughtErrors } from '@/platform/errors/uncaught-errors';

import { ErrorBoundary } from './ErrorBoundary';
import { Frame } from './Frame';
import { Navigation } from './Navigation';
import { Startup } from './Startup';

logUncaughtErrors();
setLocale(deviceLocale());
// Until the books open and say otherwise. The recovery screen has nothing else to go by.
void applyLanguage(readNotes().language ?? null);

function InChosenLanguage(): ReactElement | null {
  return useChosenLanguage() ? <Navigation /> : null;
}

export function App(): ReactElement {
  useLanguage();
  return (
    <Frame>
      <ErrorBoundary>
        <Startup>
          <SampleSwitch>
            <InChosenLanguage />
          </SampleSwitch>
        </Startup>
      </ErrorBoundary>
    </Frame>
  );
}
