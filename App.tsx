import {QueryClient, QueryClientProvider} from '@tanstack/react-query';
import {type FC, useState} from 'react';
import {ModalQueue, Toasts} from './src/components';
import {CoreProvider} from './src/core';
import {Navigation} from './src/navigation/Navigation';
import {AutoSyncContainer} from './src/screens/Shell/AutoSyncContainer';
import {ResumeContainer} from './src/screens/Shell/ResumeContainer';
import {Surface} from './src/screens/Shell/Surface';
import {ThemeContainer} from './src/screens/Shell/ThemeContainer';
import {SignInFlowContainer} from './src/screens/SignIn/SignInFlowContainer';
import {TutorialContainer} from './src/screens/Tutorial/TutorialContainer';
import type {Platform} from './src/services/ports';

interface AppProps {
  platform: Platform;
}

export const App: FC<AppProps> = ({platform}) => {
  const [queryClient] = useState(() => new QueryClient());
  return (
    <Surface>
      <CoreProvider platform={platform}>
        <ResumeContainer />
        <QueryClientProvider client={queryClient}>
          <AutoSyncContainer />
          <ThemeContainer>
            <ModalQueue>
              <TutorialContainer>
                <SignInFlowContainer>
                  <Navigation />
                </SignInFlowContainer>
              </TutorialContainer>
            </ModalQueue>
            <Toasts />
          </ThemeContainer>
        </QueryClientProvider>
      </CoreProvider>
    </Surface>
  );
};
