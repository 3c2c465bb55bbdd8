import { View } from 'react-native';
import { layout } from '../../styles/theme';
import { Card, ProgressBar, Tag, Text } from '../ui';

/** How full something is: `text` says it, and with a capacity so do a `tag` and a bar. */
export function SpotsCard({ text, tag, taken, item: { capacity, spotsLeft }, children }) {
  return (
    <Card rim>
      <View style={[layout.between, layout.wrap]}>
        <Text variant="subheading">{text}</Text>
        {capacity !== null && tag ? <Tag {...tag} /> : null}
      </View>
      {capacity !== null && (
        <ProgressBar
          value={taken / capacity}
          tone={spotsLeft === 0 ? 'warning' : 'success'}
          label={text}
        />
      )}
      {children}
    </Card>
  );
}
