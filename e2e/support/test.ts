import { test as baseTest, expect } from '@playwright/test';

/** Fails a test in which the app throws or logs an error. */
export const test = baseTest.extend({
  async page({ page }, runTest) {
    const errorMessages = [];
    page.on('pageerror', error => errorMessages.push(error.stack));
    page.on('console', message => {
      // The browser itself logs every 4xx response and every request made offline.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource')) {
        errorMessages.push(message.text());
      }
    });
    await runTest(page);
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
