import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { markRead, readMark } from '@trades/domain/chat/channel';
import { chatMessage } from '@trades/domain/chat/message';
import { task } from '@trades/domain/projects/task';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { siteFor } from '../../../../../tests/support/media';
import { eventually, startTestServer } from '../../../../../tests/support/server';
import { addWorker, setUpFirm } from '../../../../../tests/support/server-builders';

const server = await startTestServer();
afterAll(server.close);

const admin = await setUpFirm(server);
const worker = await addWorker(server, admin);
const colleague = await addWorker(server, admin);
const stranger = await setUpFirm(server);

const post = (person, channelId, body) =>
  person.call({ method: 'POST', path: `/chat/${channelId}/messages` }, { id: randomUUID(), ...body });
const messagesIn = async (projectId) => (await admin.rows(chatMessage)).filter((row) => row.projectId === projectId);

async function listenAs({ accessToken }) {
  const socket = new WebSocket(`${server.address}/sync/live`);
  onTestFinished(() => socket.terminate());
  const ear = { heard: '', hears: (text) => eventually(() => expect(ear.heard).toContain(text)) };
  socket.on('message', (message) => {
    ear.heard += message;
  });
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: accessToken }));
  await once(socket, 'message');
  return ear;
}

test('a worker without the project and another company can neither write nor mark, and nobody writes as another', async () => {
  const { projectId } = await siteFor(admin, worker);
  const { id } = await post(admin, projectId, { text: 'The key is under the mat' });
  await expect(post(server, projectId, { text: 'Hello' })).rejects.toMatchObject({ status: 401 });
  await expect(post(colleague, projectId, { text: 'Hello' })).rejects.toMatchObject({ status: 403 });
  await expect(post(colleague, projectId, { id, text: 'Hello' })).rejects.toMatchObject({ status: 403 });
  await expect(post(stranger, projectId, { text: 'Hello' })).rejects.toMatchObject({ status: 404 });
  await expect(post(worker, projectId, { id, text: 'Hello' })).rejects.toMatchObject({ reason: 'record.exists' });

  const denied = { reason: 'access.denied' };
  const own = { projectId, authorId: worker.userId, text: 'Hello' };
  await expect(colleague.run(markRead, { messageId: id, newMarkId: randomUUID() })).rejects.toMatchObject(denied);
  await expect(admin.create(chatMessage, own)).rejects.toMatchObject(denied);
  await expect(worker.create(chatMessage, { ...own, number: 1 })).rejects.toMatchObject(denied);
  await expect(admin.patch(chatMessage, id, { text: 'No key' })).rejects.toMatchObject(denied);
  expect(await messagesIn(projectId)).toMatchObject([{ text: 'The key is under the mat' }]);
  expect(await worker.rows(readMark)).toEqual([]);
});

test('messages that are posted at once, each twice, are stored once and numbered without a gap', async () => {
  const { projectId } = await siteFor(admin, worker);
  const bodies = Array.from({ length: 6 }, (_, index) => ({ id: randomUUID(), text: `Room ${index}` }));
  const postAll = () => Promise.all(bodies.map((body, index) => post(index % 2 ? admin : worker, projectId, body)));
  const [first, again] = await Promise.all([postAll(), postAll()]);
  expect(first).toMatchObject(bodies);
  expect(again).toEqual(first);
  expect((await messagesIn(projectId)).map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5, 6]);
});

test('an empty or overlong message is refused by name, and uses no number', async () => {
  const { projectId } = await siteFor(admin, worker);
  await expect(post(worker, projectId, { text: ' \n' })).rejects.toMatchObject({ reason: 'chat.empty' });
  await expect(post(worker, projectId, { text: 'x'.repeat(4001) })).rejects.toMatchObject({
    details: { fields: ['text'] },
  });
  expect(await post(worker, projectId, { text: 'Done\0' })).toMatchObject({ text: 'Done', number: 1 });
});

test('the socket and the pull carry a message only to those who have its project now', async () => {
  const { projectId, taskId } = await siteFor(admin, worker);
  const people = [worker, colleague, stranger];
  const [office, ...ears] = await Promise.all([admin, ...people].map(listenAs));
  await post(admin, projectId, { text: 'Code 4711' });
  await ears[0].hears('Code 4711');
  expect((await worker.rows(chatMessage)).map(({ text }) => text)).toContain('Code 4711');
  await admin.patch(task, taskId, { assigneeId: null });
  await post(admin, projectId, { text: 'Code 0815' });
  await office.hears('Code 0815');

  // A socket keeps order, so whatever had leaked would have come before this.
  for (const [index, person] of people.entries()) {
    const own = await siteFor(person === stranger ? stranger : admin, person);
    await post(person, own.projectId, { text: 'Over and out' });
    await ears[index].hears('Over and out');
    expect(JSON.stringify(await person.pull())).not.toContain('Code ');
  }
  const codes = [office, ...ears].map(({ heard }) => heard.match(/Code \d+/g));
  expect(codes).toEqual([['Code 4711', 'Code 0815'], ['Code 4711'], null, null]);
});

test('the API reference describes the call', async () => {
  const { paths } = await server.call({ method: 'GET', path: '/openapi.json' });
  expect(paths['/chat/{channelId}/messages'].post.parameters).toMatchObject([{ name: 'channelId', in: 'path' }]);
});
