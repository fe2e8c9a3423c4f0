import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '@/src/state/hooks';
import { selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';
import { TOUCH_TARGET_PT } from '@/src/theme/metrics';
import { useTheme } from '@/src/theme/useTheme';

import { Button } from '../controls/Button';
import { Icon } from '../controls/Icon';
import { Surface } from '../controls/Surface';
import { PanelButton } from './PanelButton';

/** One pill with two touch targets: the on/off toggle and the panel button. */
export function ArpButtons(): ReactNode {
  const colors = useTheme();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector((state) => selectSession(state).arp.enabled);
  const contentColor = isEnabled ? colors.onAccentFill : colors.text;
  return (
    <Surface style={styles.pill}>
      <Button
        testID="arp-toggle"
        variant="plain"
        role="switch"
        aria-label="Arpeggiator"
        aria-checked={isEnabled}
        text="Arp"
        isActive={isEnabled}
        onPress={() => dispatch(sessionActions.updateArp({ enabled: !isEnabled }))}
        style={styles.toggle}
        faceStyle={styles.toggleFace}
      />
      <PanelButton
        testID="arp-button"
        path="/arpeggiator"
        variant="plain"
        aria-label="Arpeggiator settings"
        isActive={isEnabled}
        faceStyle={styles.panelFace}
      >
        {(isOpen) => (
          <>
            <View style={[styles.divider, { backgroundColor: contentColor }]} />
            <Icon name={isOpen ? 'collapse' : 'expand'} color={contentColor} size={18} />
          </>
        )}
      </PanelButton>
    </Surface>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row' },
  toggle: { width: TOUCH_TARGET_PT },
  toggleFace: {
    paddingLeft: 8,
    paddingRight: 0,
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
  },
  panelFace: { borderTopLeftRadius: 0, borderBottomLeftRadius: 0 },
  divider: { position: 'absolute', left: 3, width: 1, height: 20, opacity: 0.3 },
});
