import { codeIn } from './mailServer.js';

/** The newest code that a sandbox store has mailed to `email`, as staff read it in the outbox. */
export async function mailedCode(staff, email) {
  const { items } = await staff.get('/staff/outbox');
  return items
    .filter(({ recipient }) => recipient === email)
    .map(codeIn)
    .find(Boolean);
}
