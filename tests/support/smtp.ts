import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { vi } from 'vitest';

/**
 * A real SMTP listener on loopback. With `login: {username, password}` it asks for that sign-in;
 * other options are those of smtp-server.
 */
export async function startSmtpListener({ login, ...options } = {}) {
  const messages = [];
  const script = [];
  const sockets = new Map();
  const refusal = (responseCode, text) => Object.assign(new Error(text), { responseCode });
  const drop = (session) => sockets.get(session.remotePort).destroy();

  const server = new SMTPServer({
    authOptional: !login,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 100,
    ...options,
    onAuth({ username, password }, _session, done) {
      const isRight = username === login?.username && password === login?.password;
      done(isRight ? null : refusal(535, 'Wrong user name or password'), { user: username });
    },
    onRcptTo(_address, session, done) {
      session.step = script.shift();
      if (session.step === 'dropBeforeBody') return drop(session);
      if (typeof session.step !== 'number') return done();
      done(refusal(session.step, session.step < 500 ? 'Try again later' : 'No such mailbox'));
    },
    onData(stream, session, done) {
      simpleParser(stream).then((message) => {
        messages.push(Object.assign(message, { recipients: session.envelope.rcptTo.map(({ address }) => address) }));
        if (session.step === 'dropAfterBody') drop(session);
        else done();
      }, done);
    },
  });
  // A client that gives up on a handshake is reported here.
  server.on('error', () => {});
  const listening = server.listen(0, '127.0.0.1');
  listening.on('connection', (socket) => sockets.set(socket.remotePort, socket));
  await once(listening, 'listening');
  const { port } = listening.address();
  const sentTo = (address) => messages.filter(({ recipients }) => recipients.includes(address));

  return {
    port,
    /** As mailparser reads them, with the envelope's `recipients`. */
    messages,
    sentTo,
    /** The body for `saveSmtp`. */
    settings: {
      host: '127.0.0.1',
      port,
      security: 'none',
      username: '',
      fromAddress: 'buero@brandt.example',
      ...login,
    },
    /** The settings that make this the operator's mail server. */
    env: { SMTP_HOST: '127.0.0.1', SMTP_PORT: String(port), SMTP_SECURITY: 'none', SMTP_FROM: 'trades@host.example' },
    /** What happens to the next mails, one step each: a code such as 421 or 550, 'dropBeforeBody' or 'dropAfterBody'. */
    failNext: (...steps) => script.push(...steps),
    /** Waits for the address's first mail, or a later one. */
    waitForMail: (address, ordinal = 1) => vi.waitUntil(() => sentTo(address)[ordinal - 1], { timeout: 60_000 }),
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
