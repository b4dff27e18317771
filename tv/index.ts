import { init as initSpatialNavigation } from '@noriginmedia/norigin-spatial-navigation';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import type { SessionServices } from '@/lib/auth/session';
import { plainTokenStorage } from '@/lib/services/plain-token-storage';
import { registerMediaKeys } from '@/tv/lib/platform';
import { installPolyfills } from '@/tv/lib/polyfills';
import '@/tv/reduced-motion.css';
import { TvApp } from '@/tv/tv-app';

const services: SessionServices = {
  apiUrl: process.env.EXPO_PUBLIC_TV_API_URL ?? location.origin,
  tokenStorage: plainTokenStorage,
};

installPolyfills();
// A TV's screen reader follows the DOM focus. Lists scroll themselves, with transforms.
initSpatialNavigation({ shouldFocusDOMNode: true, domNodeFocusOptions: { preventScroll: true } });
registerMediaKeys();
registerRootComponent(() => createElement(TvApp, { services }));
