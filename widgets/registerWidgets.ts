import { createElement } from 'react';
import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { ignoreRejection } from '@/utils/promises';

import { AndroidSosWidget } from './AndroidSosWidget';

async function registerIosWidget(): Promise<void> {
  // Imported on demand, because the module requires SwiftUI views that Android does not have.
  const { iosSosWidget } = await import('./iosSosWidget');
  // WidgetKit shows a placeholder until the timeline has an entry.
  iosSosWidget.updateSnapshot({});
}

/** Call it from the entry file: Android runs the task handler without mounting the app. */
export function registerWidgets(): void {
  if (Platform.OS === 'android') {
    registerWidgetTaskHandler(async ({ renderWidget }) =>
      renderWidget(createElement(AndroidSosWidget)),
    );
  } else {
    ignoreRejection(registerIosWidget());
  }
}
