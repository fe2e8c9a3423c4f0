import { type ComponentProps, type ReactNode, useCallback, useState } from 'react';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';

import type { SessionPage } from '@/src/session/sessionSummaries';
import { RADII } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

import { useFrame } from '../app/FrameContext';
import { SessionRow } from './SessionRow';

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1 };

interface SessionListProps
  extends SessionPage, Pick<ComponentProps<typeof SessionRow>, 'onOpen' | 'onOpenMenu'> {
  onEndReached: () => void;
}

function RowSeparator(): ReactNode {
  return <View style={[styles.separator, { backgroundColor: useTheme().divider }]} />;
}

export function SessionList({
  summaries,
  hasMore,
  onEndReached,
  ...rowHandlers
}: SessionListProps): ReactNode {
  const colors = useTheme();
  const { insets } = useFrame();
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken[] }) =>
      setVisibleIds(viewableItems.map(({ key }) => key)),
    [],
  );
  return (
    <FlatList
      testID="session-list"
      data={summaries}
      extraData={visibleIds}
      renderItem={({ item }) => (
        <SessionRow {...item} {...rowHandlers} isVisible={visibleIds.includes(item.id)} />
      )}
      ItemSeparatorComponent={RowSeparator}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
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
  separator: { height: StyleSheet.hairlineWidth, marginLeft: 14 },
});
