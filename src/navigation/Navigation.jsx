import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BottomSheetHost } from '../components/BottomSheetHost';
import { useFeedback } from '../hooks/useFeedback';
import { useServices } from '../hooks/useRuntime';
import { RootStack } from './RootStack';

// The locked widget opens this URL.
const PREMIUM_URL = 'thrum://premium';

export function Navigation({ theme }) {
  const navigationRef = useNavigationContainerRef();
  const { appLifecycle } = useServices();
  const { runTask } = useFeedback();

  const openUrl = useCallback(
    url => {
      if (url === PREMIUM_URL) {
        navigationRef.navigate('Premium');
      }
    },
    [navigationRef],
  );

  useEffect(
    () => appLifecycle.subscribeToUrls(openUrl),
    [appLifecycle, openUrl],
  );

  function openInitialUrl() {
    runTask(async () => openUrl(await appLifecycle.getInitialUrl()));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      documentTitle={{ enabled: false }}
      onReady={openInitialUrl}
    >
      <BottomSheetHost>
        <RootStack />
      </BottomSheetHost>
    </NavigationContainer>
  );
}
