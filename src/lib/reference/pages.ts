import type { Content } from '@/lib/protocols/load-content';
import { isAclsContext, type RuleContext } from '@/lib/rules/context';
import { getDueDrugs } from '@/lib/rules/drugs';
import type { Settings } from '@/models/settings';

import { getAfterRoscPage } from './after-rosc-page';
import { getAnaphylaxisPage } from './anaphylaxis-page';
import { getArrestNodeId, getArrestPage } from './arrest-page';
import { getDrugsPage } from './drugs-page';
import type { PageId, ReferencePage } from './types';

/** Null if the page's protocol failed validation. */
export function getReferencePage(
  pageId: PageId,
  content: Content,
  weightUnit: Settings['weightUnit'],
): ReferencePage | null {
  const { acls, anaphylaxis } = content.protocols;
  switch (pageId) {
    case 'arrest':
      return acls && getArrestPage(acls);
    case 'afterRosc':
      return acls && getAfterRoscPage(acls);
    case 'anaphylaxis':
      return anaphylaxis && getAnaphylaxisPage(anaphylaxis, weightUnit);
    case 'drugs':
      return getDrugsPage(content, weightUnit);
  }
}

function getAnaphylaxisNodeId(context: RuleContext): string {
  const { stepId } = context.state;
  if (getDueDrugs(context).length === 0) return stepId;
  if (stepId === 'treat') return 'first_dose';
  return stepId === 'support' ? 'reassess' : 'later_doses';
}

/** The page and the diagram node at which the session is. */
export function getCurrentNode(context: RuleContext): { pageId: PageId; nodeId: string } {
  const { stepId } = context.state;
  if (!isAclsContext(context))
    return { pageId: 'anaphylaxis', nodeId: getAnaphylaxisNodeId(context) };
  if (stepId === 'post_arrest') return { pageId: 'afterRosc', nodeId: stepId };
  return { pageId: 'arrest', nodeId: getArrestNodeId(context) };
}
