/** Draws each picture that it is sent, stores it as an upload would be, and answers with its URL. */
import { parentPort, workerData } from 'node:worker_threads';
import { storeImage } from '../../server/features/images/storeImage.js';
import { readSettings } from '../../server/settings.js';
import { openShop } from '../../server/shop.js';
import { draw } from './draw.js';

const settings = readSettings({ DATA_DIR: workerData.folder, DATABASE_URL: 'memory' });
const shop = await openShop(settings, { features: [] });

parentPort.on('message', async (picture) => {
  const { url } = await storeImage(shop, await draw(picture));
  parentPort.postMessage(url);
});
