import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { tintStyle } from '@/components/ui/variants';
import { useSessionActions, useSessionValue } from '@/hooks/use-session';
import { isSituationPresent } from '@/lib/session/situations';
import type { SituationId } from '@/models/findings';
import type { Situation } from '@/models/patient-guidance';
import { t } from '@/translations';

import { DetailPage, FINDING_TAP_RADIUS } from './detail-page';
import { GuidanceList } from './guidance-list';
import { OptionList } from './option-list';
import { SourceNote } from './source-note';
import { useIsSheetSpacious } from './use-sheet-size';

interface SituationPageProps {
  id: SituationId;
  situation: Situation;
  onBack: () => void;
  onClose: () => void;
}

export function SituationPage({ id, situation, onBack, onClose }: SituationPageProps): ReactNode {
  const { dispatch } = useSessionActions();
  const isPresent = useSessionValue(({ state }) => isSituationPresent(state, id)) ?? false;
  const isSpacious = useIsSheetSpacious();
  const { name, criterion, guidance, changes, options, source } = situation;
  const styles = tintStyle({ tint: isPresent ? 'amber' : 'neutral' });
  const markButton = (
    <Button
      label={t(isPresent ? 'situations.clear' : 'situations.mark')}
      variant={isPresent ? 'neutral' : 'primary'}
      sizeClassName="h-12 flex-1"
      doubleTapRadius={FINDING_TAP_RADIUS}
      onPress={() => dispatch({ type: 'mark_situation', situationId: id, isPresent: !isPresent })}
    />
  );

  return (
    <DetailPage
      title={name}
      subtitle={criterion}
      footer={markButton}
      onBack={onBack}
      onClose={onClose}
    >
      <GuidanceList items={guidance.map((label) => ({ label }))} isSpacious={isSpacious} />
      {options.length > 0 && <OptionList options={options} />}
      <View accessible className={styles.fill({ class: 'rounded-xl px-3 py-1.5' })}>
        <Text className={styles.text({ class: 'font-bold text-xs uppercase tracking-wider' })}>
          {t(isPresent ? 'situations.marked' : 'situations.changes')}
        </Text>
        <Text className={styles.text({ class: 'text-sm' })}>{changes}</Text>
      </View>
      <SourceNote source={source} />
    </DetailPage>
  );
}
