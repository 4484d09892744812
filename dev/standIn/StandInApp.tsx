import { useState, type ReactElement } from 'react';
import App from '../../App';
import type { Services } from '../../src/services/device/types';
import { connectToStandIn, createStandIn } from '.';
import { seedStandIn } from './seed';
import { SwitchPanel } from './SwitchPanel';

/** The app on a seeded in-memory API, with the API's switches on top of it. */
export function StandInApp({ deviceServices }: { deviceServices: Services }): ReactElement {
  const [{ standIn, services }] = useState(() => {
    const standIn = createStandIn();
    seedStandIn(standIn.state);
    return { standIn, services: connectToStandIn(deviceServices, standIn) };
  });

  return (
    <>
      <App services={services} />
      <SwitchPanel switches={standIn.switches} />
    </>
  );
}
