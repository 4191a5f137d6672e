import { isSosLink } from '@/utils/sosLink';

import { AndroidSosWidget } from './AndroidSosWidget';

it('opens its link without starting JavaScript', () => {
  expect(AndroidSosWidget().props.clickAction).toBe('OPEN_URI');
});

it('links to SOS', () => {
  expect(isSosLink(AndroidSosWidget().props.clickActionData.uri)).toBe(true);
});
