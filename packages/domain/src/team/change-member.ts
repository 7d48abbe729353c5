import { command, refuse } from '@trades/kernel';
import { invitation } from './invitation';
import { user } from './user';

export const changeMember = command({
  name: 'team.changeMember',
  roles: ['admin'],
  input: user.schema.pick({ id: true, role: true, active: true }).partial({ role: true, active: true }),
  async run({ tx, at }, { id, ...changes }) {
    const { role, wasAdmin } = await tx.get(user, id);
    await tx.update(user, id, { ...changes, wasAdmin: wasAdmin || role === 'admin' });
    const admins = await tx.list(user, { role: 'admin', active: true });
    if (admins.length === 0) refuse('team.lastAdmin');
    if (admins.some((admin) => admin.id === id)) return;
    // Whoever invited has seen the link, and could come back in by it.
    for (const open of await tx.list(invitation, { inviterId: id }))
      await tx.update(invitation, open.id, { expiresAt: at });
  },
});
