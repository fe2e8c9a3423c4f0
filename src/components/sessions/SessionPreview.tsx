import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLoopSteps } from '@/src/session/loopSteps';
import type { Session } from '@/src/session/model';
import { useTheme } from '@/src/theme/useTheme';

import { ControlText } from '../controls/AppText';
import { Icon } from '../controls/Icon';
import { NoteLane } from '../controls/NoteLane';

const LANES_HEIGHT_PT = 42;

interface SessionPreviewProps {
  /** Undefined until it has loaded. */
  session: Session | undefined;
  hasFailed: boolean;
}

export const SessionPreview = memo(function SessionPreview({
  session,
  hasFailed,
}: SessionPreviewProps): ReactNode {
  const colors = useTheme();
  const tracks = session?.tracks.filter(({ layers }) => layers.length > 0) ?? [];
  return (
    <View testID="session-preview" style={[styles.preview, { backgroundColor: colors.background }]}>
      {hasFailed && <Icon name="warning" color={colors.record} />}
      {session && tracks.length === 0 && (
        <ControlText variant="value" color={colors.secondaryText}>
          No loops
        </ControlText>
      )}
      {session &&
        tracks.map(({ index, layers }) => (
          <NoteLane
            key={index}
            layers={layers}
            loopSteps={getLoopSteps(session.loopBars)}
            heightPt={LANES_HEIGHT_PT / tracks.length - 2}
            noteHeightPt={tracks.length > 2 ? 1.5 : 2.5}
            color={colors.tracks[index]}
          />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  preview: {
    width: 112,
    height: 50,
    flexDirection: 'column-reverse',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 7,
    borderRadius: 8,
  },
});
