import { Button } from '@/components/ui/Button';
import { Touchable } from '@/components/ui/Touchable';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useState, type ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { BillingControls } from './BillingControls';
import { ClockControls } from './ClockControls';
import { DeviceControls } from './DeviceControls';
import { FaultControls } from './FaultControls';
import { NotificationControls } from './NotificationControls';
import { PanelChoice } from './PanelControls';
import type { Fakes } from '../fakes/createFakes';
import { SCENARIO_NAMES, type ScenarioName } from '../scenarios/applyScenario';

interface DevPanelProps {
  fakes: Fakes;
  onLoadScenario: (name: ScenarioName) => void;
}

/** In a browser the app is in the background while the panel is open, so closing it refreshes. */
export function DevPanel({ fakes, onLoadScenario }: DevPanelProps): ReactElement {
  const theme = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function openPanel(): void {
    fakes.appLifecycle.setStatus('background');
    setIsOpen(true);
  }

  function closePanel(): void {
    fakes.appLifecycle.setStatus('active');
    setIsOpen(false);
  }

  if (!isOpen) {
    return (
      <Touchable
        testID="dev-panel-handle"
        aria-label="Open dev panel"
        onPress={openPanel}
        style={styles.handle}
      >
        <View style={[styles.handleBar, { backgroundColor: theme.textMuted }]} />
      </Touchable>
    );
  }
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: theme.surface }]}
      contentContainerStyle={styles.content}
    >
      <Button label="Close dev panel" isCompact onPress={closePanel} />
      <PanelChoice
        label="Load a scenario (replaces all data)"
        options={SCENARIO_NAMES}
        value={null}
        onChange={onLoadScenario}
      />
      <ClockControls clock={fakes.clock} />
      <BillingControls billing={fakes.billing} />
      <FaultControls faults={fakes.faults} />
      {Platform.OS === 'web' ? <DeviceControls device={fakes.device} /> : null}
      <NotificationControls notifier={fakes.notifier} onTap={closePanel} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    paddingVertical: SPACING.small,
    paddingLeft: SPACING.gap,
    paddingRight: 2,
  },
  handleBar: { width: 5, height: 44, borderRadius: RADIUS.full, opacity: 0.5 },
  content: { ...CONTENT_COLUMN, gap: SPACING.gap, paddingVertical: 60 },
});
