import type {Page} from '@playwright/test';

const BROWSER_ONLY_MESSAGES = [
  // Chromium reports each HTTP error status and dropped connection, also when the app handles it.
  /^Failed to load resource/,
  // react-native-web deprecates or lacks what third-party components use on phones.
  /props\.pointerEvents is deprecated|"shadow\*" style props are deprecated|`useNativeDriver` is not supported/,
];

/** Returns a list that receives the page's exceptions, errors and warnings. */
export function collectPageProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', error => problems.push(error.stack ?? error.message));
  page.on('console', message => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !BROWSER_ONLY_MESSAGES.some(pattern => pattern.test(message.text()))) {
      problems.push(message.text());
    }
  });
  return problems;
}

/** Resolves when the scenario in the query, if any, has reached its state. */
export async function openPreview(page: Page, query: Record<string, string>): Promise<void> {
  await page.goto(`/?${new URLSearchParams(query)}`);
  await page.locator('body[data-ready] #app [role=button]').first().waitFor({state: 'attached'});
}
