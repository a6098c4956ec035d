import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useApp } from '@/hooks/use-app';

/** The causes and the special situations, for reading. It needs no session and does not scroll. */
export function CausesReference(): ReactNode {
  const causes = useApp().content.protocols.acls?.causes ?? [];
  return (
    <RowGroup>
      {causes.map(({ id, name, response }) => (
        <Row key={id} label={name} description={response} />
      ))}
    </RowGroup>
  );
}
