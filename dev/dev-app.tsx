import type { ReactNode } from 'react';

import { App } from '@/app/app';
import { DevPanel } from '@/dev/panel/dev-panel';
import { createDevServices } from '@/dev/services';

const services = createDevServices();

export function DevApp(): ReactNode {
  return (
    <>
      <App services={services} />
      <DevPanel />
    </>
  );
}
