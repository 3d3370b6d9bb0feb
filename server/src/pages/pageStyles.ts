import { brandColors as colors, SYSTEM_FONT_STACK } from '../brand.js';

const CHEVRON_URL = `data:image/svg+xml,${encodeURIComponent(
  `<svg xmlns="http://www.w3.org/2000/svg" width="20" height="20"><path d="M5 8l5 5 5-5" fill="none" stroke="${colors.text}" stroke-width="2"/></svg>`,
)}`;

export const PAGE_STYLES = `
* { box-sizing: border-box; }
body { margin: 0; min-height: 100vh; padding: 24px 16px 48px; overflow-wrap: anywhere;
  color: ${colors.text}; font: 16px/24px ${SYSTEM_FONT_STACK};
  background: linear-gradient(${colors.gradientStart}, ${colors.accentSubtle} 150px, ${colors.background} 340px); }
header, main { max-width: 480px; margin: 0 auto; }
header { display: flex; align-items: center; gap: 12px; margin-bottom: 24px; font-size: 20px; font-weight: 700; }
main { display: grid; gap: 16px; padding: 24px 20px; border: 1px solid ${colors.border};
  border-radius: 20px; background: ${colors.surface}; }
h1, p, dl, dd { margin: 0; }
h1 { font-size: 24px; line-height: 30px; }
p, dt { color: ${colors.textSecondary}; }
a { color: inherit; }
dl { display: grid; grid-template-columns: 88px 1fr; font-size: 15px; }
dt, dd { padding: 10px 0; border-top: 1px solid ${colors.border}; }
dd { font-weight: 600; }
form { display: grid; gap: 16px; }
label { display: block; margin-bottom: 6px; font-size: 14px; font-weight: 600; }
input, select, button, .button { width: 100%; min-height: 52px; padding: 13px 14px; border-radius: 12px; color: inherit; font: inherit; }
input, select { border: 1px solid ${colors.inputBorder}; background: ${colors.surface}; }
select { padding-right: 44px; appearance: none; background: url("${CHEVRON_URL}") no-repeat right 14px center; }
button, .button { display: block; border: 1px solid ${colors.accent}; background: ${colors.accent};
  font-weight: 700; text-align: center; text-decoration: none; cursor: pointer; }
[aria-invalid=true] { border: 2px solid ${colors.danger}; }
:focus-visible { outline: 2px solid ${colors.highlight}; outline-offset: 1px; }
.hint, .error { margin-top: 6px; font-size: 14px; line-height: 20px; }
.error { color: ${colors.danger}; }
`;
