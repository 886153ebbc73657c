import type { Page } from '@playwright/test';

/** Text that spills out of its control or off the side, and controls too small for a thumb. */
export const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const CONTROL = 'button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]';
    const shown = (selector: string) =>
      [...document.querySelectorAll(selector)].filter((node) => node.checkVisibility());

    const spilling = shown('[dir=auto]').filter((text) => {
      const range = document.createRange();
      range.selectNodeContents(text);
      const inner = range.getBoundingClientRect();
      const outer = (text.closest(CONTROL) ?? document.body).getBoundingClientRect();
      return inner.width > 0 && (inner.left < outer.left - 1 || inner.right > outer.right + 1);
    });
    const small = shown(CONTROL).filter(
      (control) => Math.min(control.offsetWidth, control.offsetHeight) < 48,
    );
    return [
      ...spilling.map((text) => `Spills: ${text.textContent}`),
      ...small.map((control) => `Too small: ${control.ariaLabel}`),
    ];
  });

/** A browser has no text size setting that reaches the app, so this draws all text about 1.4 times as large. */
export const enlargeText = (page: Page) =>
  page.addStyleTag({ content: '* { font-size-adjust: 0.7 !important }' });
