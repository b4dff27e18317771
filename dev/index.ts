import { registerRootComponent } from 'expo';

import { DevApp } from '@/dev/dev-app';
import '@/dev/preview.css';

registerRootComponent(DevApp);
