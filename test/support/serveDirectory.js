// Usage: node serveDirectory.js <directory> <port>
const http = require('node:http');
const serveHandler = require('serve-handler');

const [directory, port] = process.argv.slice(2);

http
  .createServer((request, response) => serveHandler(request, response, { public: directory }))
  .listen(Number(port), '127.0.0.1');
