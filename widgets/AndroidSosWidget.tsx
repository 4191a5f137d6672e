import type { ReactElement } from 'react';
import { FlexWidget, TextWidget } from 'react-native-android-widget';

/** The widget library calls this function outside React, so it cannot use hooks. */
export function AndroidSosWidget(): ReactElement {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: 'leeward://sos' }}
      accessibilityLabel="Open SOS in Leeward"
      style={{
        width: 'match_parent',
        height: 'match_parent',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 24,
        backgroundGradient: { from: '#FFC48C', to: '#F5AA66', orientation: 'TOP_BOTTOM' },
      }}
    >
      <TextWidget
        text="SOS"
        allowFontScaling={false}
        style={{ color: '#152434', fontFamily: 'Fraunces_600SemiBold', fontSize: 28 }}
      />
      <TextWidget
        text="Leeward"
        allowFontScaling={false}
        style={{ color: '#152434', fontSize: 13 }}
      />
    </FlexWidget>
  );
}
