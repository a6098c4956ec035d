import type * as v from 'valibot';

import { validateInput } from '@/lib/validation';
import { IM_EPINEPHRINE_ID } from '@/models/clinical';
import { type Drug, drugSchema, type PromptedDrug } from '@/models/drug';
import { type CatalogEvent, eventCatalogSchema } from '@/models/event-catalog';
import {
  aclsFileSchema,
  type AclsProtocol,
  anaphylaxisFileSchema,
  type AnaphylaxisProtocol,
  type ProtocolFile,
} from '@/models/protocol';

import { findDuplicateIds, findProtocolErrors } from './find-errors';
import { getAllActions } from './steps';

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
  events: CatalogEvent[];
  /** Why each file, or a part of it, was rejected. */
  errors: Record<keyof ProtocolFiles, string[]>;
}

interface Loaded<Value> {
  value: Value;
  errors: string[];
}

/** The categories that each protocol can prompt, in priority order. */
const PROMPTED_CATEGORIES: Record<ProtocolFile['id'], PromptedDrug['category'][]> = {
  acls: ['iv_epinephrine', 'antiarrhythmic'],
  anaphylaxis: ['im_epinephrine'],
};

/** Validates each drug alone, so that an invalid one does not block the others. */
function loadDrugs(file: unknown): Loaded<Drug[]> {
  if (!Array.isArray(file)) return { value: [], errors: ['The drug table must be an array'] };
  const results = file.map((row) => validateInput(drugSchema, row));
  const drugs = results.flatMap(({ value }) => value ?? []);
  return {
    value: drugs.filter((drug) => drugs.filter(({ id }) => id === drug.id).length === 1),
    errors: [
      ...results.flatMap(({ reason }, index) => (reason === null ? [] : `Row ${index}: ${reason}`)),
      ...findDuplicateIds('drug', drugs),
    ],
  };
}

function loadEvents(file: unknown, drugs: Drug[]): Loaded<CatalogEvent[]> {
  const { value: data, reason } = validateInput(eventCatalogSchema, file);
  if (reason !== null) return { value: [], errors: [reason] };
  const errors = findDuplicateIds('event or drug', [...drugs, ...data]);
  return { value: errors.length === 0 ? data : [], errors };
}

function loadProtocol<File extends ProtocolFile>(
  schema: v.GenericSchema<unknown, File>,
  file: unknown,
  allDrugs: Drug[],
): Loaded<(File & { drugs: PromptedDrug[] }) | null> {
  const { value: data, reason } = validateInput(schema, file);
  if (reason !== null) return { value: null, errors: [reason] };

  // An invalid IM drug must not block the arrest protocol, which never prompts it.
  const drugIds = getAllActions(data)
    .filter(({ id }) => data.id !== 'acls' || id !== IM_EPINEPHRINE_ID)
    .flatMap(({ drugId }) => drugId ?? []);
  const drugs = PROMPTED_CATEGORIES[data.id].flatMap((category) =>
    allDrugs.filter((drug): drug is PromptedDrug => drug.category === category),
  );
  const errors = [
    ...findProtocolErrors(data),
    ...drugIds
      .filter((drugId) => !drugs.some(({ id }) => id === drugId))
      .map((drugId) => `Drug "${drugId}" is missing, invalid or not a drug of this protocol`),
    ...drugs
      .filter(({ id }) => !drugIds.includes(id))
      .map(({ id }) => `No action logs drug "${id}"`),
  ];
  return { value: errors.length === 0 ? { ...data, drugs } : null, errors };
}

export function loadContent(files: ProtocolFiles): Content {
  const drugs = loadDrugs(files.drugs);
  const events = loadEvents(files.events, drugs.value);
  const acls = loadProtocol(aclsFileSchema, files.acls, drugs.value);
  const anaphylaxis = loadProtocol(anaphylaxisFileSchema, files.anaphylaxis, drugs.value);
  const imEpinephrine = drugs.value.find((drug) => drug.category === 'im_epinephrine');
  return {
    protocols: {
      acls: acls.value && { ...acls.value, imEpinephrine },
      anaphylaxis: anaphylaxis.value,
    },
    drugs: drugs.value,
    events: events.value,
    errors: {
      acls: acls.errors,
      anaphylaxis: anaphylaxis.errors,
      drugs: drugs.errors,
      events: events.errors,
    },
  };
}
