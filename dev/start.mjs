import { existsSync } from 'node:fs';
import concurrently from 'concurrently';

if (!existsSync(new URL('../server/node_modules', import.meta.url))) {
  console.error('The server\'s packages are missing. Run "npm ci --prefix server" first.');
  process.exit(1);
}

console.log(`
  Browser preview  http://localhost:5173
  Mail inbox       http://localhost:1080
  API              http://localhost:4000
  Metro            http://localhost:8081

  Test logins are in dev/README.md.
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm --silent --prefix server run dev' },
    { name: 'inbox', command: 'npm --silent --prefix server run dev:inbox' },
    { name: 'metro', command: 'npm --silent start -- --no-interactive' },
    { name: 'preview', command: 'npm --silent run dev:preview' },
  ],
  { killOthersOn: ['failure'], prefixColors: ['auto'] },
);

result.catch(() => {
  process.exitCode = 1;
});
