import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {createRoot} from 'react-dom/client';
import {BackOffice} from './BackOffice';
import {Surroundings} from './Surroundings';

createRoot(document.getElementById('panel') as HTMLElement).render(
  <QueryClientProvider client={new QueryClient()}>
    <BackOffice>
      <Surroundings />
    </BackOffice>
  </QueryClientProvider>,
);
