import type { ProtocolFiles } from '@/lib/protocols/load-content';

import acls from './acls.json';
import anaphylaxis from './anaphylaxis.json';
import drugs from './drugs.json';
import events from './events.json';

export const BUNDLED_PROTOCOL_FILES: ProtocolFiles = { acls, anaphylaxis, drugs, events };
