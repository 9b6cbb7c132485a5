import { EMPTY } from 'rxjs';

/** @type {import('../store').Epic} */
export const cartEpic = () => EMPTY; // PENDING
