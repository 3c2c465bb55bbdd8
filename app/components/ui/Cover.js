import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { serverUrl } from '../../config';
import { activityOf } from '../../constants/activities';
import { colors, layout, radius, tint } from '../../styles/theme';
import { Gradient } from './Gradient';

/** An uploaded picture. Without a `label` it is decoration. */
export function Picture({ url, label = '', ...props }) {
  return <Image source={serverUrl(url)} accessibilityLabel={label} recyclingKey={url} {...props} />;
}

/** The markings of a pitch in the activity's colour, with its icon on the centre spot. */
function Drawing({ activityType, height }) {
  const { icon: Icon, color } = activityOf(activityType);
  const disc = height * 0.46;
  return (
    <Gradient
      diagonal
      colors={[tint(color, 0.42), tint(colors.primary, 0.4)]}
      style={styles.drawing}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 180"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <G
          fill="none"
          stroke={color}
          strokeOpacity={0.3}
          strokeWidth={2}
          rotation={-12}
          origin="200, 90"
        >
          <Circle cx={200} cy={90} r={62} />
          <Path d="M200 -60V28M200 152V240M-40 20H62V160H-40M440 20H338V160H440M62 58a40 40 0 0 1 0 64M338 58a40 40 0 0 0 0 64" />
        </G>
      </Svg>
      <View style={[styles.spot, { width: disc, height: disc }]}>
        <Icon size={disc * 0.56} color={color} strokeWidth={1.75} />
      </View>
    </Gradient>
  );
}

export function Cover({ url, activityType, height = 180, style, children }) {
  return (
    <View style={[styles.cover, { height }, style]}>
      <Drawing activityType={activityType} height={height} />
      {url ? <Picture url={url} style={StyleSheet.absoluteFill} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', backgroundColor: colors.page },
  drawing: { ...StyleSheet.absoluteFill, ...layout.center },
  spot: { ...layout.center, borderRadius: radius.pill, backgroundColor: tint(colors.page, 0.6) },
});
