import type { ShotParameters } from '@cricket/core/swing/parameters';
import { formatValueWithUnit } from '@cricket/core/swing/units';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { FONTS, Text } from '../../ui/Text';
import { RADII, useTheme } from '../../ui/theme';
import { useUser } from '../profile/useUser';
import { layOutTags, TAG_HEIGHT, type TagLayout } from './layOutTags';
import type { SceneView } from './useSceneView';

const MARKER_RADIUS = 7;
/** In the order of `Scene.markedBats`. The widths are fixed, so that the UI thread can lay the tags out. */
const TAGS = [
  { label: 'Top of backlift', name: 'backliftAngle', width: 128 },
  { label: 'Impact', name: 'impactBatSpeed', width: 116 },
  { label: 'Finish', name: 'followThroughAngle', width: 84 },
] as const;
const TAG_WIDTHS = TAGS.map(({ width }) => width);

interface MarkerTagsProps extends SceneView {
  params: ShotParameters;
  hasContact: boolean;
  /** The vertical range that the tags may cover. */
  minY: number;
  maxY: number;
}

export function MarkerTags({
  content,
  camera,
  params,
  hasContact,
  minY,
  maxY,
}: MarkerTagsProps): ReactNode {
  const { speedUnit } = useUser();
  const layouts = useDerivedValue(() =>
    layOutTags(camera.get(), content.get().scene, TAG_WIDTHS, { minY, maxY }),
  );
  return (
    <>
      {TAGS.map(({ name }, index) => (
        <LeaderLine key={name} layouts={layouts} index={index} />
      ))}
      {TAGS.map(({ label, name }, index) => {
        const isImpact = name === 'impactBatSpeed';
        return (
          <Tag
            key={name}
            layouts={layouts}
            index={index}
            label={isImpact && !hasContact ? 'Fastest' : label}
            value={formatValueWithUnit(name, params[name], speedUnit)}
            isEmphasized={isImpact}
          />
        );
      })}
    </>
  );
}

interface LayoutProps {
  layouts: DerivedValue<TagLayout[]>;
  index: number;
}

function LeaderLine({ layouts, index }: LayoutProps): ReactNode {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const { y, marker, isVisible } = layouts.get()[index];
    const startY = marker.y + MARKER_RADIUS * Math.sign(y - marker.y);
    return {
      opacity: isVisible ? 0.7 : 0,
      transform: [
        { translateX: marker.x },
        { translateY: (startY + y - TAG_HEIGHT) / 2 },
        { scaleY: Math.max(1, Math.abs(y - startY)) / TAG_HEIGHT },
      ],
    };
  });
  return (
    <Animated.View
      style={[styles.line, { backgroundColor: colors.textSecondary }, animatedStyle]}
    />
  );
}

interface TagProps extends LayoutProps {
  label: string;
  value: string;
  isEmphasized: boolean;
}

function Tag({ layouts, index, label, value, isEmphasized }: TagProps): ReactNode {
  const { colors } = useTheme();
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, width, isVisible } = layouts.get()[index];
    return {
      opacity: isVisible ? 1 : 0,
      transform: [{ translateX: x - width / 2 }, { translateY: y - TAG_HEIGHT / 2 }],
    };
  });
  const boxStyle = {
    width: TAG_WIDTHS[index],
    backgroundColor: isEmphasized ? colors.accent : colors.surface,
    borderColor: isEmphasized ? colors.accent : colors.divider,
  };
  const textProps = {
    color: isEmphasized ? 'onAccent' : 'textPrimary',
    allowFontScaling: false,
    numberOfLines: 1,
  } as const;
  return (
    <Animated.View style={[styles.tag, boxStyle, animatedStyle]}>
      <Text variant="labelStrong" {...textProps}>
        {label}
      </Text>
      <Text {...textProps} style={styles.value}>
        {value}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', left: -0.5, width: 1, height: TAG_HEIGHT },
  tag: {
    position: 'absolute',
    height: TAG_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    borderWidth: 1,
    borderRadius: RADII.badge,
  },
  value: { fontFamily: FONTS.condensedBold, fontSize: 17, flexShrink: 0, marginTop: -2 },
});
