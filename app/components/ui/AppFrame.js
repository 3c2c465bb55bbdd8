import CloudOff from 'lucide-react-native/icons/cloud-off';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useConfig } from '../../hooks/useConfig';
import { useOnline } from '../../hooks/useOnline';
import { useRefreshFailed } from '../../hooks/useRefreshFailed';
import { retryAll } from '../../services/cache';
import { useOverlayStore } from '../../stores/overlays';
import { colors, growth, layout, size, space } from '../../styles/theme';
import { Band } from './Band';
import { Overlays } from './Overlays';
import { Text } from './Text';

const TAB_BAR_HEIGHT = 84;

const FrameTop = createContext(0);

/** How far below the window's top the screens begin, which keyboard avoidance has to know. */
export const useFrameTop = () => useContext(FrameTop);

function OfflineBar() {
  const { t } = useTranslation();
  const look = { color: 'onBright', maxFontSizeMultiplier: growth.inBars };
  return (
    <View role="status" style={styles.offline}>
      <CloudOff size={size.icon} color={colors.onBright} />
      <Text variant="label" {...look}>
        {t('offline.title')}
      </Text>
      <Text variant="small" {...look} style={layout.fill}>
        {t('offline.band')}
      </Text>
    </View>
  );
}

function OutdatedBar() {
  const { t } = useTranslation();
  if (!useRefreshFailed()) return null;
  const retry = { label: t('retry'), onPress: retryAll };
  return <Band text={t('errors.outdated')} action={retry} style={styles.outdated} />;
}

/** The centred column that holds every screen, under the notices that concern them all. */
export function AppFrame({ banner, children }) {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const footerHeight = useOverlayStore((overlays) => overlays.footerHeight);
  const { demo } = useConfig();
  const online = useOnline();
  const [screensTop, setScreensTop] = useState(top);

  return (
    <View style={styles.window}>
      <View style={[styles.column, { paddingTop: top }]}>
        {demo && online && (
          <Text
            variant="caption"
            color="muted"
            center
            maxFontSizeMultiplier={growth.inBars}
            style={styles.demo}
          >
            {t('demo')}
          </Text>
        )}
        {online ? <OutdatedBar /> : <OfflineBar />}
        <View
          style={styles.screens}
          onLayout={(event) => setScreensTop(event.nativeEvent.layout.y)}
        >
          <FrameTop value={screensTop}>{children}</FrameTop>
        </View>
        <Overlays bottom={bottom + Math.max(footerHeight, TAB_BAR_HEIGHT)}>{banner}</Overlays>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.surround },
  column: { ...layout.column, backgroundColor: colors.page },
  demo: { paddingVertical: 3, backgroundColor: colors.selected },
  offline: {
    ...layout.row,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.warning,
  },
  outdated: { borderRadius: 0 },
  screens: { flex: 1, overflow: 'hidden' },
});
