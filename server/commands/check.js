import { findProblems } from '../features/integrity/findProblems.js';
import { counted } from '../rules/wording.js';
import { withShop } from './withShop.js';

export async function check() {
  const problems = await withShop(findProblems);
  if (problems.length === 0) {
    console.log('Stock, orders and payments agree.');
    return;
  }
  console.error([...problems, `${counted(problems.length, 'problem')} found.`].join('\n'));
  process.exitCode = 1;
}
