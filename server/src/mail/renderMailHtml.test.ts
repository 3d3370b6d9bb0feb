import { expect, it } from 'vitest';
import { renderMailHtml } from './renderMailHtml.js';

it('renders markup in any field as text', () => {
  const markup = '<b>Ana</b>';

  const html = renderMailHtml({
    subject: markup,
    heading: markup,
    paragraphs: [markup],
    details: [{ label: markup, value: markup }],
    footer: markup,
  });

  expect(html).toContain('&lt;b>Ana&lt;/b>');
  expect(html).not.toContain('<b>');
});
