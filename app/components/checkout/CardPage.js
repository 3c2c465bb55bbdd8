import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { colors } from '../../styles/theme';
import { Failed, Loading } from '../ui';

const cover = (content) => <View style={[StyleSheet.absoluteFill, styles.page]}>{content}</View>;

/** The server's card page. It gets no session token and has no way to send the app a message. */
export function CardPage({ url }) {
  const { t } = useTranslation('market');
  const page = useRef(null);
  const error = { message: t('checkout.pageFailed') };
  return (
    <WebView
      ref={page}
      aria-label={t('checkout.cardPage')}
      source={{ uri: url }}
      startInLoadingState
      renderLoading={() => cover(<Loading />)}
      renderError={() => cover(<Failed error={error} onRetry={() => page.current.reload()} />)}
      style={styles.page}
    />
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: colors.page } });
