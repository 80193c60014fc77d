import {QueryClientProvider} from '@tanstack/react-query';
import {useState, type ReactElement, type ReactNode} from 'react';
import {Portal} from 'react-native-paper';
import type {Settings} from '@core/user/records';
import {ToastProvider} from '../components/Toast';
import {createQueryClient} from './queries';
import {ServicesContext, type Services} from './services';
import {SettingsProvider} from './SettingsProvider';

interface AppProvidersProps {
  services: Services;
  initialSettings: Settings;
  children: ReactNode;
}

export function AppProviders({
  services,
  initialSettings,
  children,
}: AppProvidersProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <SettingsProvider initialSettings={initialSettings}>
          <ToastProvider>
            <Portal.Host>{children}</Portal.Host>
          </ToastProvider>
        </SettingsProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
