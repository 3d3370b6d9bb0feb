import type { MailContent } from './mailer.js';

export function renderMailText({
  heading,
  paragraphs,
  details,
  link,
  code,
  footer,
}: MailContent): string {
  const sections = [
    heading,
    ...paragraphs,
    details?.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    link && `${link.label}: ${link.url}`,
    code && `${code.label}: ${code.value}`,
    footer,
  ];
  return sections.filter(Boolean).join('\n\n');
}
