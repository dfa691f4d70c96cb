import type { ReactElement } from 'react';

import { setLocale } from '@/i18n/locale';
import { deviceLocale } from '@/platform/locale';

import { Frame } from './Frame';
import { Navigation } from './Navigation';
import { Startup } from './Startup';

setLocale(deviceLocale());

export function App(): ReactElement {
  return (
    <Frame>
      <Startup>
        <Navigation />
      </Startup>
    </Frame>
  );
}
