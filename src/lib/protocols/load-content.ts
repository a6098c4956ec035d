import { z } from 'zod';

import type { ProtocolId } from '@/models/clinical';
import { type Drug, drugSchema } from '@/models/drug';
import { type EventCatalog, eventCatalogSchema } from '@/models/event-catalog';
import {
  aclsFileSchema,
  type AclsProtocol,
  anaphylaxisFileSchema,
  type AnaphylaxisProtocol,
  type ProtocolFile,
} from '@/models/protocol';

import { findDuplicateIds, findProtocolErrors, PROTOCOL_DRUG_IDS } from './find-errors';

export interface ProtocolFiles {
  acls: unknown;
  anaphylaxis: unknown;
  drugs: unknown;
  events: unknown;
}

/** The clinical content that passed validation. What failed is null or absent. */
export interface Content {
  protocols: { acls: AclsProtocol | null; anaphylaxis: AnaphylaxisProtocol | null };
  drugs: Drug[];
  eventCatalog: EventCatalog | null;
  errors: Record<ProtocolId, string[]>;
}

/** Validates each drug alone, so that an invalid one does not block the others. */
function loadDrugs(file: unknown): Drug[] {
  const drugs = (Array.isArray(file) ? file : []).flatMap(
    (item) => drugSchema.safeParse(item).data ?? [],
  );
  return drugs.filter((drug) => drugs.filter(({ id }) => id === drug.id).length === 1);
}

function loadEventCatalog(file: unknown): EventCatalog | null {
  const catalog = eventCatalogSchema.safeParse(file).data;
  return catalog && findDuplicateIds('event', catalog.events).length === 0 ? catalog : null;
}

function loadProtocol<File extends ProtocolFile>(
  schema: z.ZodType<File>,
  file: unknown,
  allDrugs: Drug[],
): { protocol: (File & { drugs: Drug[] }) | null; errors: string[] } {
  const result = schema.safeParse(file);
  if (!result.success) return { protocol: null, errors: [z.prettifyError(result.error)] };

  const errors = findProtocolErrors(result.data);
  const drugs: Drug[] = [];
  for (const drugId of PROTOCOL_DRUG_IDS[result.data.id]) {
    const drug = allDrugs.find(({ id }) => id === drugId);
    if (drug) drugs.push(drug);
    else errors.push(`Drug "${drugId}" is missing, duplicated or invalid`);
  }
  return { protocol: errors.length === 0 ? { ...result.data, drugs } : null, errors };
}

export function loadContent(files: ProtocolFiles): Content {
  const drugs = loadDrugs(files.drugs);
  const acls = loadProtocol(aclsFileSchema, files.acls, drugs);
  const anaphylaxis = loadProtocol(anaphylaxisFileSchema, files.anaphylaxis, drugs);
  return {
    protocols: { acls: acls.protocol, anaphylaxis: anaphylaxis.protocol },
    drugs,
    eventCatalog: loadEventCatalog(files.events),
    errors: { acls: acls.errors, anaphylaxis: anaphylaxis.errors },
  };
}
