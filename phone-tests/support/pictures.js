import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const JPEG = readFileSync(join(__dirname, '../fixtures/teal.jpg'));
