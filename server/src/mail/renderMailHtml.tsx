import { brandColors, SYSTEM_FONT_STACK } from '../brand.js';
import { renderHtmlDocument } from '../utils/html.js';
import type { MailContent } from './mailer.js';

// Mail clients drop style sheets, so every style is inline.
const styles = {
  body: {
    margin: 0,
    padding: '24px 12px',
    background: brandColors.background,
    color: brandColors.text,
    font: `16px/24px ${SYSTEM_FONT_STACK}`,
  },
  container: { maxWidth: '520px', margin: '0 auto', overflowWrap: 'anywhere' },
  brand: {
    padding: '16px 24px',
    borderRadius: '16px 16px 0 0',
    background: brandColors.highlight,
    color: brandColors.accent,
    fontSize: '18px',
    fontWeight: 'bold',
  },
  card: {
    padding: '24px',
    border: `1px solid ${brandColors.border}`,
    borderTop: 0,
    borderRadius: '0 0 16px 16px',
    background: brandColors.surface,
  },
  heading: { margin: '0 0 16px', fontSize: '24px', lineHeight: '30px' },
  paragraph: { margin: '0 0 16px' },
  details: { width: '100%', margin: '0 0 16px', borderCollapse: 'collapse', fontSize: '15px' },
  detailRow: { borderTop: `1px solid ${brandColors.border}`, verticalAlign: 'top' },
  detailLabel: {
    width: '32%',
    padding: '10px 12px 10px 0',
    color: brandColors.textSecondary,
    fontWeight: 'normal',
    textAlign: 'left',
  },
  detailValue: { padding: '10px 0', fontWeight: 600 },
  link: {
    display: 'block',
    margin: '0 0 16px',
    padding: '14px 16px',
    borderRadius: '12px',
    background: brandColors.accent,
    color: brandColors.text,
    fontWeight: 'bold',
    textAlign: 'center',
    textDecoration: 'none',
  },
  codeBox: {
    padding: '16px 8px',
    borderRadius: '12px',
    background: brandColors.accentSubtle,
    fontSize: '14px',
    textAlign: 'center',
  },
  code: { font: 'bold 22px/32px Menlo, Consolas, monospace', letterSpacing: '2px' },
  footer: {
    margin: '16px 24px 0',
    color: brandColors.textSecondary,
    fontSize: '14px',
    lineHeight: '20px',
  },
};

export function renderMailHtml(content: MailContent): string {
  const { subject, heading, paragraphs, details, link, code, footer } = content;
  return renderHtmlDocument(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{subject}</title>
      </head>
      <body style={styles.body}>
        <div style={styles.container}>
          <div style={styles.brand}>Invigil</div>
          <div style={styles.card}>
            <h1 style={styles.heading}>{heading}</h1>
            {paragraphs.map(paragraph => (
              <p style={styles.paragraph}>{paragraph}</p>
            ))}
            {details && (
              <table style={styles.details}>
                {details.map(({ label, value }) => (
                  <tr style={styles.detailRow}>
                    <th scope="row" style={styles.detailLabel}>
                      {label}
                    </th>
                    <td style={styles.detailValue}>{value}</td>
                  </tr>
                ))}
              </table>
            )}
            {link && (
              <a href={link.url} style={styles.link}>
                {link.label}
              </a>
            )}
            {code && (
              <div style={styles.codeBox}>
                {code.label}
                <div style={styles.code}>{code.value}</div>
              </div>
            )}
          </div>
          {footer && <p style={styles.footer}>{footer}</p>}
        </div>
      </body>
    </html>,
  );
}
