import { Type } from '@sinclair/typebox';
import { staffRoute } from '../../http/route.js';
import { MAX_TRACKING_FILE_BYTES } from '../../rules/fulfilment.js';
import { listOf, paging } from '../../rules/shapes/common.js';
import {
  BoardCounts,
  BoardFilters,
  BoardOrder,
  ChosenOrders,
  Moves,
  MovesDone,
  Paperwork,
  PickList,
  PickListQuery,
  StaffOrder,
  Tracking,
  TrackingFile,
} from '../../rules/shapes/fulfilment.js';
import { PostalAddress } from '../../rules/shapes/order.js';
import { countByTab, listBoard } from './board.js';
import { moveOrders } from './moves.js';
import { addressFile, packingSlips, pickList } from './packing.js';
import { correctAddress, correctTracking, readStaffOrder } from './staffOrder.js';
import { matchTrackingFile } from './trackingFile.js';

/** @type {import('../feature.js').Feature} */
export const fulfilment = {
  routes: [
    staffRoute(
      'GET /staff/orders',
      {
        summary: 'The order board: search by number, name, email or tracking',
        query: Type.Object({ ...paging, ...BoardFilters.properties }),
        reply: listOf(BoardOrder),
      },
      ({ shop, query }) => listBoard(shop, query),
    ),
    staffRoute(
      'GET /staff/order-counts',
      { summary: 'How many orders each tab of the board holds', reply: BoardCounts },
      ({ shop }) => countByTab(shop),
    ),
    staffRoute(
      'POST /staff/order-moves',
      { summary: 'Move many orders on; shipping takes both steps', body: Moves, reply: MovesDone },
      ({ shop, body }) => moveOrders(shop, body),
    ),
    staffRoute(
      'GET /staff/orders/:id',
      { summary: "An order, with its shopper's email address", reply: StaffOrder },
      ({ shop, params }) => readStaffOrder(shop, params.id),
    ),
    staffRoute(
      'PUT /staff/orders/:id/address',
      {
        summary: 'Correct the address before shipping, within the same state',
        body: PostalAddress,
        reply: StaffOrder,
      },
      ({ shop, user, params, body }) => correctAddress(shop, user, params.id, body),
    ),
    staffRoute(
      'PUT /staff/orders/:id/tracking',
      {
        summary: "Correct a shipped order's tracking number",
        body: Type.Object({ tracking: Tracking }),
        reply: StaffOrder,
      },
      ({ shop, user, params, body }) => correctTracking(shop, user, params.id, body.tracking),
    ),
    staffRoute(
      'GET /staff/packing/pick-list',
      { summary: 'What to fetch for the orders that wait', query: PickListQuery, reply: PickList },
      ({ shop, query }) => pickList(shop, query),
    ),
    staffRoute(
      'POST /staff/packing/slips',
      { summary: 'Packing slips, as HTML to print', body: ChosenOrders, reply: Paperwork },
      ({ shop, body }) => packingSlips(shop, body.orderIds),
    ),
    staffRoute(
      'POST /staff/packing/addresses',
      { summary: 'Addresses, as CSV for a label service', body: ChosenOrders, reply: Paperwork },
      ({ shop, body }) => addressFile(shop, body.orderIds),
    ),
    staffRoute(
      'POST /staff/packing/tracking-file',
      {
        summary: 'Match a CSV file of tracking numbers to orders, changing nothing',
        maxBytes: MAX_TRACKING_FILE_BYTES,
        reply: TrackingFile,
      },
      ({ shop, bytes }) => matchTrackingFile(shop, bytes),
    ),
  ],
};
