import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { Avatar } from '@/components/ui/Avatar';
import { EvenRow } from '@/components/ui/EvenRow';
import { RowText } from '@/components/ui/RowText';
import { TARGET } from '@/constants/layout';
import { isPending, starsNeeded } from '@/domain/rewards';
import type { Claim } from '@/domain/types';
import { useChild } from '@/hooks/useChild';
import { usePerform } from '@/hooks/usePerform';
import { approveClaim, declineClaim } from '@/services/rewards';

export function ClaimCard({ claim }: { claim: Claim }): ReactElement {
  const { t } = useTranslation();
  const child = useChild(claim.childId);
  const perform = usePerform();
  const needed = isPending(claim) ? starsNeeded(claim, child.starBalance) : 0;
  const title = t('goals.asks', { child: child.name, name: claim.rewardName });
  const figures = { cost: claim.starCost, have: child.starBalance, needed };
  return (
    <Box surface="highlight" padding="small" role="group" aria-label={title}>
      <Box row>
        <Avatar child={child} size={48} />
        <RowText title={title} detail={t(needed > 0 ? 'goals.needsMore' : 'goals.costAndBalance', figures)} />
      </Box>
      {claim.state === 'pending' ? (
        <EvenRow>
          <Button grow label={t('goals.decline')} onPress={() => perform(declineClaim, claim.id)} />
          <Button
            grow
            surface="filled"
            icon={Check}
            disabled={needed > 0}
            label={t('goals.approve')}
            onPress={() => perform(approveClaim, claim.id)}
          />
        </EvenRow>
      ) : (
        <Box centered surface="tint" style={styles.answer}>
          <Text strong role="alert">
            {t(`goals.${claim.state}`)}
          </Text>
        </Box>
      )}
    </Box>
  );
}

const styles = StyleSheet.create({ answer: { minHeight: TARGET.parent } });
