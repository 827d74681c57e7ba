import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { createReleaseServices } from '@/services/createReleaseServices';

const services = createReleaseServices();

registerRootComponent(() => createElement(App, { services }));
