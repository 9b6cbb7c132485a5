import { EMPTY } from 'rxjs';

/** @type {import('./store').Epic} */
export const accountEpic = () => EMPTY; // PENDING
