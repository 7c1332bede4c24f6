// expo-router reads the address when it is imported, so the launch options are consumed first.
import './launch-options';
import './preview.css';

import { registerRootComponent } from 'expo';

import { DevApp } from './dev-app';
import { createDevServices } from './dev-services';

const services = createDevServices();
globalThis.sundeckServices = services;

registerRootComponent(() => <DevApp services={services} />);
