import { command, refuse } from '@trades/kernel';
import { user } from './user';

export const changeMember = command({
  name: 'team.changeMember',
  roles: ['admin'],
  input: user.schema.pick({ id: true, role: true, active: true }).partial({ role: true, active: true }),
  async run({ tx }, { id, ...changes }) {
    const { role, wasAdmin } = await tx.get(user, id);
    await tx.update(user, id, { ...changes, wasAdmin: wasAdmin || role === 'admin' });
    const admins = await tx.list(user, { role: 'admin', active: true });
    if (admins.length === 0) refuse('team.lastAdmin');
  },
});
