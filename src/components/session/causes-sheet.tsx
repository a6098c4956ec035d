import { type ReactNode, useContext, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CausePage } from '@/components/causes/cause-page';
import { OverviewPage, type OverviewTab } from '@/components/causes/overview-page';
import { SituationPage } from '@/components/causes/situation-page';
import { Sheet } from '@/components/ui/sheet';
import { SheetBoundsContext } from '@/components/ui/sheet-bounds';
import { TextScale } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useLayout } from '@/hooks/use-layout';
import type { SituationId } from '@/models/findings';
import type { Cause } from '@/models/protocol';
import { t } from '@/translations';

/** The sheet's handle and its bottom padding. */
const SHEET_INSET = 29;
/** The gap above a sheet that no timer panel bounds. */
const TOP_MARGIN = 8;
const MAX_PAGE_HEIGHT = 600;

/** Every page fills the sheet's bounds, so that its edge and its close button never move. */
function usePageHeight(): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const top = useContext(SheetBoundsContext).top || insets.top + TOP_MARGIN;
  return Math.min(MAX_PAGE_HEIGHT, height - top - insets.bottom - SHEET_INSET);
}

interface CausesSheetProps {
  initialTab: OverviewTab;
  onClose: () => void;
}

export function CausesSheet({ initialTab, onClose }: CausesSheetProps): ReactNode {
  const { acls } = useApp().content.protocols;
  const { size } = useLayout();
  const height = usePageHeight();
  const [tab, setTab] = useState(initialTab);
  const [cause, setCause] = useState<Cause | null>(null);
  const [situationId, setSituationId] = useState<SituationId | null>(null);
  if (!acls) return null;

  return (
    <Sheet label={t('causes.title')} onClose={onClose}>
      <TextScale limit={size === 'tight' ? 'none' : 'fixed'}>
        <View className="gap-1.5" style={{ height }}>
          {situationId && (
            <SituationPage
              id={situationId}
              situation={acls.situations[situationId]}
              onBack={() => setSituationId(null)}
              onClose={onClose}
            />
          )}
          {!situationId && cause && (
            <CausePage
              cause={cause}
              situations={acls.situations}
              onOpenSituation={setSituationId}
              onBack={() => setCause(null)}
              onClose={onClose}
            />
          )}
          {!situationId && !cause && (
            <OverviewPage
              protocol={acls}
              tab={tab}
              onChangeTab={setTab}
              onOpenCause={setCause}
              onOpenSituation={setSituationId}
              onClose={onClose}
            />
          )}
        </View>
      </TextScale>
    </Sheet>
  );
}
