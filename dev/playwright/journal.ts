import { MAX_INTENSITY } from '@/constants/limits';
import type { Locator } from '@playwright/test';

const THUMB_RADIUS = 16;

/** Returns the position of intensity on slider, relative to its top left corner. */
export async function getSliderPosition(
  slider: Locator,
  intensity: number,
): Promise<{ x: number; y: number }> {
  const trackWidth = (await slider.evaluate((element) => element.clientWidth)) - 2 * THUMB_RADIUS;
  return { x: THUMB_RADIUS + (trackWidth * intensity) / MAX_INTENSITY, y: THUMB_RADIUS };
}

export async function tapSlider(slider: Locator, intensity: number): Promise<void> {
  await slider.click({ position: await getSliderPosition(slider, intensity) });
}
