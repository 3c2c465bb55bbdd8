import { Linking, StyleSheet, Text as NativeText } from 'react-native';
import { logger } from '../../services/logger';
import { webAddressesIn } from '../../utils/webAddresses';
import { Text } from './Text';

function WebLink({ url, raw }) {
  function open(event) {
    // In a browser `href` makes it a real link, which would otherwise replace the app.
    event.preventDefault();
    Linking.openURL(url).catch(logger.warn);
  }
  return (
    <NativeText role="link" href={url} onPress={open} style={styles.link}>
      {raw}
    </NativeText>
  );
}

/** `Text` for what a person wrote, in which web addresses can be tapped. */
export function Writing({ children: text, ...props }) {
  if (!text) return null;
  const parts = [];
  let from = 0;
  for (const { index, lastIndex, url, raw } of webAddressesIn(text)) {
    parts.push(text.slice(from, index), <WebLink key={index} url={url} raw={raw} />);
    from = lastIndex;
  }
  return (
    <Text {...props}>
      {parts}
      {text.slice(from)}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
