import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, GlowLine, Gradient, Tap, Text } from '../components/ui';
import { useMe } from '../hooks/useSession';
import { requireSignIn } from '../services/links';
import { colors, glow, gradients, layout, radius, size, space, tint } from '../styles/theme';
import { tabs } from './tabs';

function Item({ name, current, onPress, children }) {
  const { t } = useTranslation();
  return (
    <Tap
      label={t(`footer.${name}.name`)}
      aria-current={current ? 'page' : undefined}
      accessibilityState={{ selected: current }}
      onPress={onPress}
      style={styles.item}
    >
      {children}
      <Text
        variant="caption"
        color={current ? 'text' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
      >
        {t(`footer.${name}.label`)}
      </Text>
    </Tap>
  );
}

export function Footer({ state, navigation, insets }) {
  const me = useMe();

  const items = tabs.map(({ name, icon: Icon }, index) => {
    const current = index === state.index;
    return (
      <Item key={name} name={name} current={current} onPress={() => navigation.navigate(name)}>
        <View style={[styles.disc, current && styles.current]}>
          {name === 'Profile' && me ? (
            <Avatar person={me} size={size.target - space.xs} />
          ) : (
            <Icon size={size.icon} color={current ? colors.accent : colors.muted} />
          )}
        </View>
      </Item>
    );
  });

  return (
    <View role="navigation" style={{ paddingBottom: insets.bottom }}>
      <GlowLine height={1} />
      <View style={styles.items}>
        {items.slice(0, 2)}
        <Item name="Create" onPress={() => requireSignIn(() => navigation.navigate('Create'))}>
          <Gradient diagonal colors={gradients.action} style={styles.create}>
            <Plus size={26} color={colors.text} />
          </Gradient>
        </Item>
        {items.slice(2)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', paddingVertical: 6 },
  item: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  disc: {
    ...layout.center,
    width: size.target,
    height: size.target,
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: radius.pill,
    backgroundColor: colors.faint,
  },
  current: { borderColor: colors.magenta, backgroundColor: tint(colors.magenta, 0.15) },
  create: {
    ...layout.center,
    width: 50,
    height: 50,
    borderRadius: radius.pill,
    boxShadow: glow.button,
  },
});
