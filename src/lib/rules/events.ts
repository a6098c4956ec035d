import type { Content } from '@/lib/protocols/load-content';
import type { CommandOf, DoseFields } from '@/lib/session/commands';
import { EPINEPHRINE_INFUSION, getRunningInfusions, type Infusion } from '@/lib/session/infusions';
import type { LogEntryInput, SessionRecord } from '@/lib/session/record';
import type { SessionState } from '@/lib/session/state';
import { fillPlaceholders } from '@/lib/text';
import type { Phase } from '@/models/clinical';
import type { Drug } from '@/models/drug';
import type { CatalogEvent, ValueRange } from '@/models/event-catalog';

import { createDoseInput } from './actions';
import { createBolusInput, createInfusionInput, findDoseError } from './dose-entry';
import {
  type DoseSubject,
  getDrugSubject,
  getInfusionSubject,
  resolveTypedDrug,
  resolveTypedInfusion,
} from './dose-subjects';
import { getDrugRule } from './drugs';

type DoseForm = { type: 'dose'; subject: DoseSubject } | { type: 'typed_drug' | 'typed_infusion' };

/** What an option asks for before it is logged. */
type EventForm =
  | { type: 'none'; input: LogEntryInput }
  | {
      type: 'number';
      input: LogEntryInput;
      range: ValueRange;
      measurement: CatalogEvent['measurement'];
    }
  | DoseForm
  /** Logged by `log_vitals`. */
  | { type: 'vitals' };

interface OptionFields {
  id: string;
  group: CatalogEvent['group'];
  label: string;
  caption: string | null;
  form: EventForm;
}

export interface EventOption extends OptionFields {
  /** True for an arrest treatment while the patient has a pulse. */
  needsConfirmation: boolean;
}

const FORM_OPTIONS: OptionFields[] = [
  {
    id: 'vitals',
    group: 'procedure',
    label: 'Vitals',
    caption: 'BP, SpO2',
    form: { type: 'vitals' },
  },
  {
    id: 'typed_drug',
    group: 'other_drug',
    label: 'Another drug',
    caption: 'By name',
    form: { type: 'typed_drug' },
  },
  {
    id: 'typed_infusion',
    group: 'infusion',
    label: 'Another infusion',
    caption: 'By name',
    form: { type: 'typed_infusion' },
  },
];

function createDoseOptions(drug: Drug): OptionFields[] {
  const { eventGroup, formatDose } = getDrugRule(drug);
  const fields = { group: eventGroup, label: drug.name };
  if (drug.doseText.length === 0)
    return [
      {
        ...fields,
        id: drug.id,
        caption: null,
        form: { type: 'dose', subject: getDrugSubject(drug) },
      },
    ];
  return drug.doseText.map((amount, index) => ({
    ...fields,
    id: `${drug.id}_${index + 1}`,
    caption: formatDose(drug, amount),
    form: { type: 'none', input: createDoseInput(drug, amount) },
  }));
}

function createCatalogOption(content: Content, event: CatalogEvent): OptionFields {
  const {
    id,
    group,
    label,
    caption = null,
    valueRange,
    measurement,
    infusion,
    logText = '',
    ...effects
  } = event;
  const fields = { id, group, label, caption };
  if (infusion) {
    const subject = getInfusionSubject(content, infusion.drugId, infusion.name);
    return { ...fields, form: { type: 'dose', subject } };
  }
  const input: LogEntryInput = { kind: 'action', text: logText, effects };
  return {
    ...fields,
    form: valueRange
      ? { type: 'number', input, range: valueRange, measurement }
      : { type: 'none', input },
  };
}

function createStopOption(infusion: Infusion): EventOption {
  const isEpinephrine = infusion.drugId === EPINEPHRINE_INFUSION.drugId;
  return {
    id: isEpinephrine ? 'infusion_stopped' : `infusion_stopped:${infusion.drugId}`,
    group: 'infusion',
    label: 'Infusion stopped',
    caption: infusion.name,
    form: { type: 'none', input: createInfusionInput(infusion, 'stopped') },
    needsConfirmation: false,
  };
}

/** The phase at `atMs`. A time before the start belongs to the first phase. */
export function getPhaseAt({ episodes, episode }: SessionState, atMs: number): Phase {
  const begun = episodes.filter(({ startedAtMs }, index) => index === 0 || startedAtMs <= atMs);
  return (begun.at(-1) ?? episode).phase;
}

/** Every amount of every valid drug, and the catalog's events. A rhythm needs an arrest at `atMs`. */
export function getEventOptions(
  content: Content,
  state: SessionState,
  atMs = Infinity,
): EventOption[] {
  const hasPulse = getPhaseAt(state, atMs) !== 'arrest';
  const events = content.events.filter(({ rhythm }) => !(rhythm && hasPulse));
  return [
    ...content.drugs.flatMap(createDoseOptions),
    ...events.map((event) => createCatalogOption(content, event)),
    ...FORM_OPTIONS,
  ].map((option) => ({ ...option, needsConfirmation: option.group === 'arrest' && hasPulse }));
}

/** What "Log event" offers for `atMs`: a stop of each infusion that ran then, and `getEventOptions`. */
export function getOptionsAt(content: Content, record: SessionRecord, atMs: number): EventOption[] {
  return [
    ...getRunningInfusions(record.log, atMs).map(createStopOption),
    ...getEventOptions(content, record.state, atMs),
  ];
}

/** The drug that `form` logs with `fields`. */
export function getFormSubject(content: Content, form: DoseForm, fields: DoseFields): DoseSubject {
  if (form.type === 'dose') return form.subject;
  const resolveSubject = form.type === 'typed_drug' ? resolveTypedDrug : resolveTypedInfusion;
  return resolveSubject(content, fields);
}

/** Returns null if the option's form does not accept `value` or `dose`. */
export function createEventInput(
  content: Content,
  { log }: SessionRecord,
  atMs: number,
  { form }: EventOption,
  { value = NaN, dose = {} }: Pick<CommandOf<'log_event'>, 'value' | 'dose'>,
): LogEntryInput | null {
  if (form.type === 'none') return form.input;
  if (form.type === 'vitals') return null;
  if (form.type === 'number') {
    const { input, range, measurement } = form;
    if (!(value >= range.min && value <= range.max)) return null;
    const effects = {
      ...input.effects,
      ...(measurement && { measurements: { [measurement]: value } }),
    };
    return { ...input, text: fillPlaceholders(input.text, { value }), effects };
  }

  const fields = { ...dose, name: form.type === 'dose' ? undefined : (dose.name ?? '') };
  const subject = getFormSubject(content, form, fields);
  if (findDoseError(subject, fields)) return null;
  if (!subject.isInfusion) return createBolusInput(subject, fields);
  const isRunning = getRunningInfusions(log, atMs).some(({ drugId }) => drugId === subject.drugId);
  return createInfusionInput(subject, isRunning ? 'changed' : 'started', fields.quantity);
}
