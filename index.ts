import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createProductionServices } from '@/adapters/production-services';
import { App } from '@/app-root';

const services = createProductionServices();

registerRootComponent(() => createElement(App, { services }));
