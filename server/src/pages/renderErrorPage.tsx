import type { HttpError } from '../http/errors.js';
import { renderPage } from './renderPage.js';

export function renderErrorPage({ status, message }: HttpError): string {
  if (status === 404) {
    return renderPage(
      'Page not found',
      <p>Check the address, or open the link in your email again.</p>,
    );
  }
  return renderPage("That didn't work", <p>{message}</p>);
}
