import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/App';
import { findServerUrl } from './src/services/api/serverUrl';
import { keepAppOffline } from './src/services/offline/keepAppOffline';
import { createRealServices } from './src/services/realServices';

const services = createRealServices(findServerUrl());

registerRootComponent(() => createElement(App, { services }));
keepAppOffline();
