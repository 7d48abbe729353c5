import { randomUUID } from 'node:crypto';
import { PROTOCOL_VERSION, toObject } from '@trades/sync/protocol';

/** Calls the server over HTTP, as the holder of `accessToken` if there is one. */
export function httpClient(address, accessToken, fetch = globalThis.fetch) {
  const deviceId = randomUUID();

  /** Gives `{status, body, text, headers}`, whatever the status. */
  async function send({ method, path }, body, headers = {}) {
    const response = await fetch(address + path, {
      method,
      headers: {
        ...(body && { 'content-type': 'application/json' }),
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: JSON.parse(text), text, headers: response.headers };
  }

  /** Gives the answer's body, or throws an error that has the refusal's `status`, `reason` and `details`. */
  async function call(endpoint, given) {
    const { status, body, text } = await send(endpoint, given);
    if (status !== 200) throw Object.assign(new Error(text), { status, reason: body.reason, details: body.details });
    return body;
  }

  const pull = (query = {}) => call({ method: 'GET', path: `/sync/pull?${new URLSearchParams(query)}` });

  /** Gives each operation an id and a time unless it has them. */
  function push(operations, request = {}) {
    const now = new Date().toISOString();
    const whole = operations.map((operation) => ({ id: randomUUID(), at: now, ...operation }));
    return call(
      { method: 'POST', path: '/sync/push' },
      { protocol: PROTOCOL_VERSION, deviceId, sentAt: now, operations: whole, ...request },
    );
  }

  async function apply(operation) {
    const [result] = (await push([operation])).results;
    if (result.status !== 'applied') throw Object.assign(new Error(JSON.stringify(result)), result.refusal);
    return operation.rowId;
  }

  return {
    send,
    call,
    pull,
    push,
    // Each of these three pushes one operation, and throws its refusal. `create` gives the new id.
    create: (entity, values) => apply({ kind: 'create', entity: entity.name, rowId: randomUUID(), values }),
    patch: (entity, rowId, values) => apply({ kind: 'patch', entity: entity.name, rowId, values, seenSeq: 0 }),
    run: (command, input) => apply({ kind: 'command', name: command.name, input }),
    /** An entity's rows in the first page of a full pull. */
    async rows(entity) {
      const table = (await pull()).tables.find((each) => each.entity === entity.name);
      return table?.rows.map((row) => toObject(table.fields, row)) ?? [];
    },
  };
}
