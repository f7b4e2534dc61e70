#!/usr/bin/env node
// Serves the built app to this computer alone. It has no logic: the surveys live in the browser.
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';

const folder = process.argv[2] ?? fileURLToPath(new URL('../dist', import.meta.url));
const port = Number(process.env.PORT || 8080);

if (!Number.isInteger(port) || port < 0 || port > 65535) {
  console.error(`PORT must be a number up to 65535, not "${process.env.PORT}".`);
  process.exit(1);
}

const server = createServer(
  sirv(folder, {
    single: true,
    etag: true,
    setHeaders: (response) => response.setHeader('Cache-Control', 'no-cache'),
  }),
);

server.on('error', (error) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use. Stop the program that has it, or set PORT.`
      : error.message,
  );
  process.exit(1);
});

server.listen(port, '127.0.0.1', () =>
  console.log(`Bird Survey Logger is at http://127.0.0.1:${server.address().port}`),
);
