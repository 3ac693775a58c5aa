import type { CompanionLook, Mood, Reaction } from '@abt/core';
import { memo, useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { outline, type Outline } from './outline';
import { paintOf, PARTS, type Part } from './parts';
import { POSES, type Pose } from './poses';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const MORPH = { duration: 700 };
const BREATH = { duration: 1900, easing: Easing.inOut(Easing.sin) };
const BLINK = { duration: 90 };
const BETWEEN_BLINKS_MS = 3800;
const HOP = { duration: 190 };
const HOPS: Record<Reaction['kind'], number> = { check: 1, goal: 2, milestone: 3 };

/** Memoized: the shared values animate it, so a render of the figure has nothing to update. */
const DrawnPart = memo(function DrawnPart({
  part,
  pose,
  paths,
}: {
  part: Part;
  pose: DerivedValue<Pose>;
  paths: DerivedValue<Outline>;
}) {
  // An animated `fill` does not repaint in the browser, but `color` does.
  const animatedProps = useAnimatedProps(() => ({
    d: paths.get()[part.name],
    ...paintOf(part, pose.get()),
  }));
  return (
    <AnimatedPath
      animatedProps={animatedProps}
      fill={part.fill === false ? 'none' : 'currentColor'}
      stroke={part.strokeWidth ? 'currentColor' : undefined}
      strokeWidth={part.strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

interface Props {
  mood: Mood;
  look: CompanionLook;
  size: number;
  /** It breathes and blinks. Turn this off while it is out of sight. */
  lively?: boolean;
  /** Each new object makes it hop. */
  reaction?: Reaction | null;
}

/** Decoration: the text beside it says how it is. */
export function CompanionFigure({ mood, look, size, lively = false, reaction }: Props) {
  const isStill = useReducedMotion();
  const pose = useSharedValue(POSES[mood]);
  const breath = useSharedValue(0);
  const blink = useSharedValue(0);
  const paths = useDerivedValue(() => outline(pose.get(), look, blink.get()));
  // Not a Moti sequence, which can play again on a later render.
  const lift = useSharedValue(0);

  useEffect(() => pose.set(withTiming(POSES[mood], MORPH)), [pose, mood]);

  useEffect(() => {
    if (!lively || isStill) return;
    breath.set(withRepeat(withTiming(1, BREATH), -1, true));
    blink.set(
      withRepeat(
        withDelay(BETWEEN_BLINKS_MS, withSequence(withTiming(1, BLINK), withTiming(0, BLINK))),
        -1,
      ),
    );
    return () => {
      breath.set(0);
      blink.set(0);
    };
  }, [lively, isStill, breath, blink]);

  useEffect(() => {
    if (!reaction || isStill) return;
    lift.set(withRepeat(withSequence(withTiming(1, HOP), withTiming(0, HOP)), HOPS[reaction.kind]));
  }, [reaction, isStill, lift]);

  const hopping = useAnimatedStyle(() => ({
    transform: [{ translateY: -0.1 * size * lift.get() }],
  }));

  const breathing = useAnimatedStyle(() => ({
    transform: [{ scaleY: 1 + 0.035 * breath.get() }, { scaleX: 1 - 0.012 * breath.get() }],
  }));

  return (
    <Animated.View aria-hidden style={hopping}>
      <Animated.View style={[{ transformOrigin: '50% 92%' }, breathing]}>
        <Svg width={size * 0.85} height={size} viewBox="15 0 170 200">
          {PARTS.map((part) => (
            <DrawnPart key={part.name} part={part} pose={pose} paths={paths} />
          ))}
        </Svg>
      </Animated.View>
    </Animated.View>
  );
}
