import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../app/src/App';
import { findServerUrl } from '../app/src/services/api/serverUrl';
import { createRealServices } from '../app/src/services/realServices';
import { placeholderAds } from './app/ads';
import { createFixedBilling } from './app/billing';
import { DevPanel } from './app/DevPanel';
import { FollowOpenHole } from './app/FollowOpenHole';
import { withWalkingGolfer } from './app/location';

const real = createRealServices(process.env.EXPO_PUBLIC_SERVER_URL ?? findServerUrl());
const services = {
  ...real,
  location: withWalkingGolfer(real.location),
  // Lets a key be tried in one browser tab without building again.
  mapsKey: globalThis.sessionStorage?.getItem('mapsKey') ?? real.mapsKey,
  billing: createFixedBilling(),
  ads: placeholderAds,
};

registerRootComponent(() => createElement(App, { services }, createElement(DevPanel), createElement(FollowOpenHole)));
