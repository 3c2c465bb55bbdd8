import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { toast } from '../../stores/overlays';
import { colors } from '../../styles/theme';
import { Failed, Loading } from '../ui';

// What a page loads in itself or its frames. Any other scheme is an app's, such as a bank's.
const OF_THE_WEB = /^(https?|about|blob|data):/i;

const cover = (content) => <View style={[StyleSheet.absoluteFill, styles.page]}>{content}</View>;

/** The server's card page. It gets no session token and has no way to send the app a message. */
export function CardPage({ url }) {
  const { t } = useTranslation('market');
  const page = useRef(null);
  const error = { message: t('checkout.pageFailed') };

  function shouldLoad(request) {
    if (OF_THE_WEB.test(request.url)) return true;
    Linking.openURL(request.url).catch(() => toast(t('checkout.noBankApp'), { tone: 'danger' }));
    return false;
  }

  return (
    <WebView
      ref={page}
      aria-label={t('checkout.cardPage')}
      source={{ uri: url }}
      // For other schemes the library asks `canOpenURL`, which denies any that the app has not listed.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={shouldLoad}
      startInLoadingState
      renderLoading={() => cover(<Loading />)}
      renderError={() => cover(<Failed error={error} onRetry={() => page.current.reload()} />)}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.page } });
