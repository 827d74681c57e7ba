import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';

import { App } from '@/App';

import { BillingControls } from './billing/BillingControls';
import { createDevServices } from './createDevServices';

const servicesPromise = createDevServices();

function DevApp(): ReactElement {
  const services = use(servicesPromise);
  return (
    <>
      <App services={services} />
      <BillingControls billing={services.billing} />
    </>
  );
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
