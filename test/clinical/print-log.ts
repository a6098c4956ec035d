// Prints the copied text of the log on stdin. It runs as a child process, because only a new
// process takes its time zone from TZ: Jest's process.env is a copy.
import { readFileSync } from 'node:fs';

import { formatSessionLog } from '@/lib/report/copy-text';
import { createRecord } from '@/lib/session/record';

const { id, log, metadata, nowMs } = JSON.parse(readFileSync(0, 'utf8'));
process.stdout.write(formatSessionLog(createRecord(id, log, metadata), nowMs));
