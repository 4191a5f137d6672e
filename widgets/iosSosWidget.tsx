import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  Rectangle,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

/** The widget extension evaluates this function alone, so it can reference only @expo/ui. */
function SosWidget(_props: object, environment: WidgetEnvironment): ReactElement {
  'widget';
  const linkModifiers = [widgetURL('leeward://sos'), accessibilityLabel('Open SOS in Leeward')];
  const lockScreenModifiers = linkModifiers.concat(containerBackground('#00000000', 'widget'));

  if (environment.widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={lockScreenModifiers}>
        <AccessoryWidgetBackground />
        <Image systemName="sailboat.fill" size={26} />
      </ZStack>
    );
  }
  if (environment.widgetFamily === 'accessoryRectangular') {
    return (
      <HStack spacing={8} modifiers={lockScreenModifiers}>
        <Image systemName="sailboat.fill" size={30} />
        <VStack alignment="leading">
          <Text modifiers={[font({ size: 20, weight: 'semibold', design: 'serif' })]}>SOS</Text>
          <Text modifiers={[font({ size: 14 })]}>Leeward</Text>
        </VStack>
      </HStack>
    );
  }

  // containerBackground has no effect on iOS 16, so a Rectangle draws the fill too. A tinted home
  // screen gives every opaque view one color, and there the Rectangle would hide the text.
  const isFullColor = environment.widgetRenderingMode === 'fullColor';
  const contentColor = isFullColor ? '#152434' : '#FFFFFF';
  return (
    <ZStack modifiers={linkModifiers.concat(containerBackground('#FFC48C', 'widget'))}>
      <Rectangle modifiers={[foregroundStyle(isFullColor ? '#FFC48C' : '#00000000')]} />
      <VStack spacing={2} modifiers={[foregroundStyle(contentColor)]}>
        <Image systemName="sailboat.fill" size={30} color={contentColor} />
        <Text modifiers={[font({ size: 44, weight: 'semibold', design: 'serif' })]}>SOS</Text>
        <Text modifiers={[font({ size: 14, weight: 'medium' })]}>One step at a time</Text>
      </VStack>
    </ZStack>
  );
}

export const iosSosWidget = createWidget('SosWidget', SosWidget);
