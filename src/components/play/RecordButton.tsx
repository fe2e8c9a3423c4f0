import type { ReactNode } from 'react';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import { Circle } from 'react-native-svg';

import { clampValue } from '@/src/music/math';
import { getTimestampMs } from '@/src/runtime/systemClock';
import { useAppSelector } from '@/src/state/hooks';
import { selectLoopSteps } from '@/src/state/selectors';
import { useTheme } from '@/src/theme/useTheme';

import { useRuntime } from '../app/RuntimeContext';
import { ControlText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { playLightHaptic } from '../controls/haptics';
import { usePlayheadStep } from './PlayheadProvider';
import { RecordSymbol } from './RecordSymbol';

const RING_RADIUS = 18;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = { r: RING_RADIUS, fill: 'none', strokeWidth: 3, transform: 'rotate(-90)' };
const BEAT_GAP = 5;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

function PassRing({ startStep, color }: { startStep: number; color: string }): ReactNode {
  const step = usePlayheadStep();
  const loopSteps = useAppSelector(selectLoopSteps);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - clampValue((step.get() - startStep) / loopSteps, 0, 1)),
  }));
  return (
    <>
      <Circle {...RING_PROPS} stroke={color} strokeOpacity={0.3} />
      <AnimatedCircle
        {...RING_PROPS}
        stroke={color}
        strokeDasharray={RING_LENGTH}
        animatedProps={animatedProps}
      />
    </>
  );
}

export function RecordButton(): ReactNode {
  const colors = useTheme();
  const { instrument } = useRuntime();
  const { state, isContinuous, countInBeat, pass } = useAppSelector(
    ({ transport }) => transport.status,
  );
  const isRecording = state === 'recording';
  const symbolColor = isRecording ? colors.onAccentFill : colors.record;
  const isBeatVisible = countInBeat > 0 && !isContinuous;
  const recordingLabel = isContinuous ? 'Stop continuous recording' : 'Stop recording';

  return (
    <Button
      testID="record-button"
      aria-label={isRecording ? recordingLabel : state === 'countIn' ? 'Cancel count-in' : 'Record'}
      accessibilityActions={[{ name: 'recordContinuously', label: 'Record continuously' }]}
      onAccessibilityAction={() => {
        if (!pass) instrument.pressRecord(getTimestampMs());
        instrument.holdRecord();
      }}
      isImmediate
      onPress={(timestampMs) => {
        instrument.pressRecord(timestampMs);
        playLightHaptic();
      }}
      onHold={() => instrument.holdRecord()}
      faceStyle={isRecording && { backgroundColor: colors.record }}
    >
      <RecordSymbol
        shape={isContinuous ? 'infinity' : isBeatVisible ? 'none' : 'dot'}
        color={symbolColor}
      >
        {state === 'countIn' && (
          <Circle
            {...RING_PROPS}
            stroke={symbolColor}
            strokeDasharray={[RING_LENGTH / 4 - BEAT_GAP, BEAT_GAP]}
            strokeDashoffset={-BEAT_GAP / 2}
          />
        )}
        {isRecording && pass && <PassRing startStep={pass.startStep} color={symbolColor} />}
      </RecordSymbol>
      {isBeatVisible && (
        <ControlText variant="title" color={symbolColor}>
          {countInBeat}
        </ControlText>
      )}
    </Button>
  );
}
