import { type ComponentProps, type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { clampValue } from '@/src/music/math';
import type { SessionPage } from '@/src/session/sessionSummaries';
import { RADII } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

import { useFrame } from '../app/FrameContext';
import { MAX_FONT_SCALE } from '../controls/AppText';
import { SessionRow } from './SessionRow';

const ROW_HEIGHT_PT = 72;

interface SessionListProps
  extends SessionPage, Pick<ComponentProps<typeof SessionRow>, 'onOpen' | 'onOpenMenu'> {
  onEndReached: () => void;
}

export function SessionList({
  summaries,
  hasMore,
  onEndReached,
  ...rowHandlers
}: SessionListProps): ReactNode {
  const colors = useTheme();
  const { insets } = useFrame();
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.round(ROW_HEIGHT_PT * clampValue(fontScale, 1, MAX_FONT_SCALE));
  // Not `onViewableItemsChanged`: on web it stays silent if the rows are measured before the list.
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0);
  const [listHeight, setListHeight] = useState(0);
  const lastVisibleIndex = firstVisibleIndex + Math.ceil(listHeight / rowHeight);
  return (
    <FlatList
      testID="session-list"
      data={summaries}
      renderItem={({ item, index }) => (
        <View style={{ height: rowHeight }}>
          {index > 0 && <View style={[styles.separator, { backgroundColor: colors.outline }]} />}
          <SessionRow
            {...item}
            {...rowHandlers}
            isVisible={index >= firstVisibleIndex && index <= lastVisibleIndex}
          />
        </View>
      )}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) =>
        setFirstVisibleIndex(Math.floor(nativeEvent.contentOffset.y / rowHeight))
      }
      scrollEventThrottle={50}
      onEndReached={hasMore ? onEndReached : undefined}
      onEndReachedThreshold={0.5}
      windowSize={5}
      style={[
        styles.list,
        { backgroundColor: colors.surface, marginBottom: Math.max(insets.bottom, 16) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, borderRadius: RADII.list },
  separator: { height: 1, marginLeft: 14 },
});
