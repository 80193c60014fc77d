import {createContext, useContext} from 'react';
import type {ContentStore} from '@core/content/ContentStore';
import type {UserStore} from '@core/user/UserStore';
import type {Platform} from '@platform/Platform';

export interface Services {
  platform: Platform;
  contentStore: ContentStore;
  userStore: UserStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext.');
  }
  return services;
}
