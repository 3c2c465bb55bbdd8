import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { serverUrl } from '../../config';
import { activityOf } from '../../constants/activities';
import { SCENES } from '../../constants/scenes';
import { colors, layout, radius, size, tint } from '../../styles/theme';
import { pictureAddress } from '../../utils/pictureAddress';
import { Gradient } from './Gradient';

/**
 * An uploaded picture, fetched at the size that its `style` gives, or else its `box`. Without a
 * `label` it is decoration.
 */
export function Picture({ url, box, label = '', ...props }) {
  const source = serverUrl(pictureAddress(url, box ?? StyleSheet.flatten(props.style)));
  return <Image source={source} accessibilityLabel={label} recyclingKey={url} {...props} />;
}

/** Where the activity happens, in its colour, with its icon in the middle. */
function Drawing({ activityType, height }) {
  const { icon: Icon, color, scene } = activityOf(activityType);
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
        <Path
          d={SCENES[scene]}
          fill="none"
          stroke={color}
          strokeOpacity={0.3}
          strokeWidth={2}
          transform="rotate(-12 200 90)"
        />
      </Svg>
      <View style={[styles.spot, { width: disc, height: disc }]}>
        <Icon size={disc * 0.56} color={color} strokeWidth={1.75} />
      </View>
    </Gradient>
  );
}

export function Cover({ url, activityType, height = 180, style, children }) {
  const width = Math.min(useWindowDimensions().width, size.column);
  return (
    <View style={[styles.cover, { height }, style]}>
      <Drawing activityType={activityType} height={height} />
      {url ? <Picture url={url} box={{ width }} style={StyleSheet.absoluteFill} /> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden', backgroundColor: colors.page },
  drawing: { ...StyleSheet.absoluteFill, ...layout.center },
  spot: { ...layout.center, borderRadius: radius.pill, backgroundColor: tint(colors.page, 0.6) },
});
