const { createServer } = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

/** Serves the web export on this computer only. */
function serve(port) {
  const files = sirv(path.join(__dirname, '../dist'), { single: true, dotfiles: true, dev: true });
  return new Promise((resolve) => {
    const server = createServer(files).listen(port, '127.0.0.1', () => resolve(server));
  });
}

module.exports = { serve };

if (require.main === module) serve(Number(process.argv[2]));
