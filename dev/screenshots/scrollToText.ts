import type { Page } from '@playwright/test';

/** Scrolls the element whose text is exactly text to just below the header. */
export function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => {
      element.style.scrollMarginTop = '32px';
      element.scrollIntoView();
    });
}
