import type {Page} from '@playwright/test';
import {MIN_TOUCH_SIZE} from '../app/theme/tokens';

const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = `#app :is(${CONTROL_ROLES.map(role => `[role=${role}]`)}, input, textarea):not([aria-hidden=true] *)`;

/** Describes each control of the top screen that is unnamed, too small, off-screen or clipped. */
export function auditControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls.flatMap(control => {
        const name = control.ariaLabel ?? control.textContent;
        const {width, height} = control.getBoundingClientRect();
        if (name === '') {
          return `A ${control.role} has no accessible name`;
        }
        if (Math.round(Math.min(width, height)) < minSize) {
          return `"${name}" measures ${width} × ${height}, expected at least ${minSize}`;
        }
        let scroller: Element | null = control;
        while (scroller && !getComputedStyle(scroller).overflow.includes('auto')) {
          scroller = scroller.parentElement;
        }
        const bounds = (scroller ?? control).getBoundingClientRect();
        if (bounds.bottom > innerHeight + 1 || bounds.right > innerWidth + 1) {
          return `"${name}" extends past the screen`;
        }
        const isClipped = control.role !== null && control.scrollWidth > control.clientWidth + 1;
        return isClipped ? `"${name}" is narrower than its content` : [];
      }),
    MIN_TOUCH_SIZE,
  );
}
