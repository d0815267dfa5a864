const { createServer } = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

/** Serves a web export on this computer only. */
function serve(port, folder = path.join(__dirname, '../dist')) {
  const files = sirv(folder, { single: true, dotfiles: true, dev: true });
  return new Promise((resolve) => {
    const server = createServer(files).listen(port, '127.0.0.1', () => resolve(server));
  });
}

module.exports = { serve };

if (require.main === module) serve(Number(process.argv[2]));
