import type { TreatmentOption } from '@/models/patient-guidance';
import type { AclsProtocol } from '@/models/protocol';

export interface OwnedOption extends TreatmentOption {
  /** The cause that the option treats. Absent for an option of a situation. */
  cause?: { id: string; variant: string | undefined };
}

/** The options of every cause and every situation. */
export function listOptions({
  causes,
  situations,
}: Pick<AclsProtocol, 'causes' | 'situations'>): OwnedOption[] {
  return [
    ...causes.flatMap(({ id, optionGroups }) =>
      optionGroups.flatMap(({ variant, options }) =>
        options.map((option) => ({ ...option, cause: { id, variant } })),
      ),
    ),
    ...Object.values(situations).flatMap(({ options }) => options),
  ];
}
