import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { clampValue } from '@/src/music/math';
import { RADII, TOUCH_TARGET_PT } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

import { useFrame } from '../app/FrameContext';
import { ControlText } from '../controls/AppText';
import { Button } from '../controls/Button';
import { Card } from '../controls/Card';
import { Touchable } from '../controls/Touchable';

const MENU_ITEMS = [
  { command: 'rename', text: 'Rename', icon: 'rename' },
  { command: 'duplicate', text: 'Duplicate', icon: 'duplicate' },
  { command: 'export-midi', text: 'Export MIDI', icon: 'share' },
  { command: 'delete', text: 'Delete', icon: 'trash' },
] as const;

const MENU_WIDTH_PT = 220;
const TITLE_HEIGHT_PT = 34;
const MENU_HEIGHT_PT = TITLE_HEIGHT_PT + MENU_ITEMS.length * (TOUCH_TARGET_PT + 1);

export type SessionCommand = (typeof MENU_ITEMS)[number]['command'];

interface SessionMenuProps {
  name: string;
  /** The middle of the row's right edge, in frame coordinates. */
  anchor: { x: number; y: number };
  onSelect: (command: SessionCommand) => void;
  onClose: () => void;
}

/** Not a `Modal`: iOS cannot present a dialog or the share sheet while another modal closes. */
export function SessionMenu({ name, anchor, onSelect, onClose }: SessionMenuProps): ReactNode {
  const colors = useTheme();
  const { height, insets } = useFrame();
  const top = clampValue(
    anchor.y - MENU_HEIGHT_PT / 2,
    insets.top + 8,
    height - insets.bottom - 8 - MENU_HEIGHT_PT,
  );
  const left = anchor.x - TOUCH_TARGET_PT - 10 - MENU_WIDTH_PT;
  return (
    <View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
      <Touchable
        testID="session-menu-backdrop"
        aria-label="Close menu"
        onPress={onClose}
        style={[styles.backdrop, { backgroundColor: colors.backdrop }]}
      >
        {() => null}
      </Touchable>
      <Card testID="session-menu-card" onDismiss={onClose} style={[styles.menu, { top, left }]}>
        <ControlText variant="label" color={colors.secondaryText} style={styles.title}>
          {name}
        </ControlText>
        {MENU_ITEMS.map(({ command, text, icon }) => (
          <Fragment key={command}>
            <View style={{ height: 1, backgroundColor: colors.outline }} />
            <Button
              testID={`session-${command}`}
              variant="plain"
              icon={icon}
              iconSize={20}
              text={text}
              color={command === 'delete' ? colors.record : colors.text}
              onPress={() => onSelect(command)}
              faceStyle={styles.item}
            />
          </Fragment>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, cursor: 'auto' },
  menu: {
    position: 'absolute',
    width: MENU_WIDTH_PT,
    borderRadius: RADII.list,
    overflow: 'hidden',
  },
  title: { paddingHorizontal: 14, lineHeight: TITLE_HEIGHT_PT },
  item: { justifyContent: 'flex-start', gap: 12, borderRadius: 0 },
});
