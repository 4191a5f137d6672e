import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { NativeDateTimeInput } from '@/components/native/NativeDateTimeInput';
import { NativeWebPageView } from '@/components/native/NativeWebPageView';
import { Root } from '@/components/Root';
import { createApiClient } from '@/services/api/apiClient';
import { createDeviceServices } from '@/services/deviceServices';
import type { Services } from '@/types/services';
import { registerWidgets } from '@/widgets/registerWidgets';

const services: Services = {
  ...createDeviceServices(),
  api: createApiClient(process.env.EXPO_PUBLIC_API_URL),
  DateTimeInput: NativeDateTimeInput,
  WebPageView: NativeWebPageView,
};

registerRootComponent(() => createElement(Root, { services }));
registerWidgets();
