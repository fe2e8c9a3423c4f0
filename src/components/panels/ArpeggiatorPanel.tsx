import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  ARP_DIRECTIONS,
  ARP_OCTAVES,
  ARP_RATES,
  type ArpDirection,
  type ArpParameters,
  type ArpRate,
} from '@/src/session/model';
import { useAppDispatch, useAppSelector } from '@/src/state/hooks';
import { selectSession } from '@/src/state/selectors';
import { sessionActions } from '@/src/state/sessionSlice';
import { useTheme } from '@/src/theme/useTheme';

import { ControlText } from '../controls/AppText';
import { OptionPills } from '../controls/OptionPills';
import { Panel } from '../controls/Panel';
import { Toggle } from '../controls/Toggle';
import { ArpPatternChart } from './ArpPatternChart';

const RATE_NAMES: Record<ArpRate, string> = { q4: '1/4', q8: '1/8', q16: '1/16' };
const DIRECTION_NAMES: Record<ArpDirection, string> = { up: 'Up', down: 'Down', upDown: 'Up-down' };

function SettingRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const colors = useTheme();
  return (
    <View style={styles.row}>
      <ControlText variant="label" color={colors.secondaryText} style={styles.label}>
        {label}
      </ControlText>
      {children}
    </View>
  );
}

export function ArpeggiatorPanel(): ReactNode {
  const colors = useTheme();
  const dispatch = useAppDispatch();
  const arp = useAppSelector((state) => selectSession(state).arp);

  function updateArp(changes: Partial<ArpParameters>): void {
    dispatch(sessionActions.updateArp(changes));
  }

  return (
    <Panel
      title="Arpeggiator"
      accessory={
        <Toggle
          testID="arp-enabled-toggle"
          label="Arpeggiator"
          isOn={arp.enabled}
          onToggle={() => updateArp({ enabled: !arp.enabled })}
        />
      }
    >
      <ArpPatternChart />
      <SettingRow label="Rate">
        <OptionPills
          testIDPrefix="arp-rate"
          label="Rate"
          values={ARP_RATES}
          selectedValue={arp.rate}
          getText={(rate) => RATE_NAMES[rate]}
          onSelect={(rate) => updateArp({ rate })}
          style={styles.field}
        />
      </SettingRow>
      <SettingRow label="Octaves">
        <OptionPills
          testIDPrefix="arp-octaves"
          label="Octaves"
          values={ARP_OCTAVES}
          selectedValue={arp.octaves}
          onSelect={(octaves) => updateArp({ octaves })}
          style={styles.field}
        />
      </SettingRow>
      <SettingRow label="Direction">
        <OptionPills
          testIDPrefix="arp-direction"
          label="Direction"
          values={ARP_DIRECTIONS}
          selectedValue={arp.direction}
          getText={(direction) => DIRECTION_NAMES[direction]}
          onSelect={(direction) => updateArp({ direction })}
          style={styles.field}
        />
      </SettingRow>
      <SettingRow label="Latch">
        <ControlText variant="label" color={colors.secondaryText} style={styles.field}>
          Plays on with hands off
        </ControlText>
        <Toggle
          testID="arp-latch"
          label="Latch"
          isOn={arp.latch}
          onToggle={() => updateArp({ latch: !arp.latch })}
        />
      </SettingRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { width: 72 },
  field: { flex: 1 },
});
