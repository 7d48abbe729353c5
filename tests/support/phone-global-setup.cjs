const { fork } = require('node:child_process');

module.exports = async () => {
  const server = fork(require.resolve('./phone-server.ts'), { execArgv: ['--import', 'tsx'] });
  process.env.FIRMS_URL = await new Promise((resolve, reject) => server.on('message', resolve).on('exit', reject));
  // The server closes by itself when Jest has exited.
  server.unref();
  server.channel.unref();
};
