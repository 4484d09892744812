import type { Services } from './device/types';

let installedServices: Services | undefined;

export function installServices(services: Services): void {
  installedServices = services;
}

export function getServices(): Services {
  if (!installedServices) throw new Error('getServices was called before installServices.');
  return installedServices;
}
