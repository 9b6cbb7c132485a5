import moment from 'moment';

/** "Mar 4, 2027" */
export const formatDate = (/** @type {string} */ time) => moment(time).format('ll');

/** "Mar 4, 2027 2:30 PM" */
export const formatTime = (/** @type {string} */ time) => moment(time).format('lll');

/** "3 hours ago" */
export const formatAge = (/** @type {string} */ time) =>
  moment.min(moment(time), moment()).fromNow();
