import type { DeepLinks } from '../../../src/services/device/types';

/** Maps the hash `#invitations/<token>` to `invigil://invitations/<token>`. */
function getDeepLinkUrl(): string | null {
  const path = window.location.hash.slice(1);
  return path.startsWith('invitations/') ? `invigil://${path}` : null;
}

export const deepLinks: DeepLinks = {
  getInitialUrl: async () => getDeepLinkUrl(),

  subscribe(listener) {
    function handleHashChange(): void {
      const url = getDeepLinkUrl();
      if (url) {
        listener(url);
      }
    }

    window.addEventListener('hashchange', handleHashChange);
    return () => window.removeEventListener('hashchange', handleHashChange);
  },
};
