import { registerRootComponent } from 'expo';

import { DevApp } from '@/dev/dev-app';

registerRootComponent(DevApp);
