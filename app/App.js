import './atStart';
import { notifyManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ErrorBoundary';
import { GestureRoot } from './components/gestures';
import { NotificationBanner } from './components/notifications/NotificationBanner';
import { AfterFirstDraw } from './components/ui/AfterFirstDraw';
import { AppFrame } from './components/ui/AppFrame';
import { useCommunitySync } from './hooks/community/useCommunitySync';
import { useFollowingSync } from './hooks/following/useFollowingSync';
import { useNotificationsSync } from './hooks/notifications/useNotificationsSync';
import { useFontsReady } from './hooks/useFontsReady';
import { beginFirstLoad } from './navigation/firstLoad';
import { RootNavigator } from './navigation/RootNavigator';
import { persistOptions, queryClient } from './services/cache';
import { watchConnectivity } from './services/connectivity';
import { forgetStrayData, restoreSession } from './services/session';
import { socket } from './services/socket';
import { useSessionStore } from './stores/session';
import { layout } from './styles/theme';

// By default changes wait for a timer, and a tap on RSVP or Join would miss the next frame.
notifyManager.setScheduler(queueMicrotask);

/** Work that goes on whichever screen is open. */
function Background() {
  const token = useSessionStore((session) => session.token);
  useEffect(() => void forgetStrayData(), []);
  useEffect(() => (token ? socket.connect(token) : undefined), [token]);
  useNotificationsSync();
  useFollowingSync();
  useCommunitySync();
  return null;
}

function WhenRestored({ children }) {
  const hasFonts = useFontsReady();
  const hasSession = useSessionStore((session) => session.restored);
  const hasCache = !useIsRestoring();
  return hasFonts && hasSession && hasCache ? children : null;
}

export function App() {
  useEffect(() => {
    restoreSession();
    beginFirstLoad();
    return watchConnectivity();
  }, []);

  return (
    <GestureRoot style={layout.fill}>
      <SafeAreaProvider>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <StatusBar style="light" />
          <WhenRestored>
            <AppFrame banner={<NotificationBanner />}>
              <ErrorBoundary>
                <AfterFirstDraw>
                  <Background />
                </AfterFirstDraw>
                <RootNavigator />
              </ErrorBoundary>
            </AppFrame>
          </WhenRestored>
        </PersistQueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
