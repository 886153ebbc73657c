import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Trash from 'lucide-react-native/icons/trash';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { usePhotoOnItsWay } from '@/stores/photoOnItsWay';

import { EvenRow } from './EvenRow';

interface ActionBarProps {
  onSave?: () => unknown;
  saveLabel?: string;
  removal?: { label: string; onPress: () => unknown };
}

/** Back, the main action and any others, at the bottom where a thumb reaches. */
export function ActionBar({
  onSave,
  saveLabel,
  removal,
  children,
}: PropsWithChildren<ActionBarProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photoOnItsWay = usePhotoOnItsWay();
  const alone = !onSave && !children;
  return (
    <EvenRow>
      <Button
        grow={alone}
        icon={ArrowLeft}
        label={t('common.back')}
        caption={alone ? undefined : null}
        onPress={navigation.goBack}
        style={styles.back}
      />
      {onSave && (
        <Button
          grow
          surface="filled"
          disabled={photoOnItsWay}
          label={saveLabel ?? t('common.save')}
          onPress={onSave}
        />
      )}
      {children}
      {removal && <Button surface="danger" icon={Trash} caption={null} {...removal} />}
    </EvenRow>
  );
}

const styles = StyleSheet.create({ back: { minWidth: 68 } });
