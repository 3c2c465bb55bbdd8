import CloudOff from 'lucide-react-native/icons/cloud-off';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import SearchX from 'lucide-react-native/icons/search-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isWithdrawn, retryAll } from '../../services/cache';
import { enterAndReturn, enterOnceAndReturn } from '../../services/links';
import { goTo } from '../../services/navigation';
import { colors, layout, space } from '../../styles/theme';
import { Button } from './Button';
import { Note, Text } from './Text';

export function Empty({ icon: Icon, title, body, action, children }) {
  return (
    <View style={styles.state}>
      {Icon && <Icon size={48} color={colors.muted} strokeWidth={1.5} />}
      <Text variant="subheading" center>
        {title}
      </Text>
      <Note center>{body}</Note>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

export function Loading() {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator size="large" color={colors.orchid} aria-label={t('loading')} />
    </View>
  );
}

/** Trying again would not help, so this leads to the group that one could join, or to others. */
function Withdrawn({ error: { status, code, message, groupId } }) {
  const { t } = useTranslation();
  useEffect(() => {
    if (code === 'members_only') enterOnceAndReturn();
  }, [code]);
  const action = {
    label: t(groupId ? 'errors.viewGroup' : 'errors.discover'),
    onPress: () => goTo(groupId ? `/group/${groupId}` : '/discover'),
  };
  return (
    <Empty
      icon={status === 403 ? Lock : SearchX}
      title={t('errors.unavailable')}
      body={message}
      action={action}
    />
  );
}

export function Failed({ error, onRetry }) {
  const { t } = useTranslation();
  if (isWithdrawn(error)) return <Withdrawn error={error} />;
  const retry = { label: t('retry'), onPress: onRetry };
  return (
    <Empty icon={TriangleAlert} title={t('errors.title')} body={error.message} action={retry} />
  );
}

export function SignInPrompt({ icon = LogIn, title, body }) {
  const { t } = useTranslation();
  const action = { label: t('signInToContinue'), onPress: enterAndReturn };
  return <Empty icon={icon} title={title ?? t('signInFirst')} body={body} action={action} />;
}

export const hasData = (query) => query.data !== undefined && !isWithdrawn(query.error);

/** Draws a query's data, or else why there is none yet. */
export function Loaded({ query, children }) {
  const { t } = useTranslation();
  if (hasData(query)) return children(query.data);
  if (query.isPaused) {
    return <Empty icon={CloudOff} title={t('offline.unsaved')} body={t('offline.later')} />;
  }
  if (query.error) return <Failed error={query.error} onRetry={retryAll} />;
  return <Loading />;
}

const styles = StyleSheet.create({
  state: {
    ...layout.center,
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  actions: { gap: space.xs, minWidth: 220, maxWidth: '100%', marginTop: space.xs },
});
