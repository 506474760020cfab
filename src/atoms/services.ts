import {atom} from 'jotai';

import type {Services} from '@/services/Services';

const providedServicesAtom = atom<Services | null>(null);

/** Gives write actions access to the device services. */
export const servicesAtom = atom(
  get => {
    const services = get(providedServicesAtom);
    if (services === null) {
      throw new Error('servicesAtom was read before createAppStore set it');
    }
    return services;
  },
  (_get, set, services: Services) => set(providedServicesAtom, services),
);
