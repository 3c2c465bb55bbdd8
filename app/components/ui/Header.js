import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { goBack } from '../../services/navigation';
import { growth, layout, size, space } from '../../styles/theme';
import { IconButton } from './Button';
import { Note, Text } from './Text';

const LONG_TITLE = 15;

/** The head of a pushed screen. Its children are actions at the right. */
export function Header({ title, subtitle, close, onBack = goBack, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={close ? X : ArrowLeft}
        label={t(close ? 'close' : 'back')}
        onPress={onBack}
      />
      <View style={layout.fill}>
        {title ? (
          <Text
            variant={subtitle || title.length > LONG_TITLE ? 'heading' : 'title'}
            numberOfLines={1}
            allowFontScaling={false}
          >
            {title}
          </Text>
        ) : null}
        <Note variant="small" numberOfLines={1} maxFontSizeMultiplier={growth.inBars}>
          {subtitle}
        </Note>
      </View>
      <View style={layout.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { ...layout.between, minHeight: size.header, paddingHorizontal: space.md },
});
