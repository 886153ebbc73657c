import Camera from 'lucide-react-native/icons/camera';
import Gallery from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { EvenRow } from '@/components/ui/EvenRow';
import type { PhotoSource } from '@/device/photoStore';
import { useDevice } from '@/hooks/useDevice';
import { usePhotoOnItsWay } from '@/stores/photoOnItsWay';

import { FormError } from './FormRow';

interface PhotoButtonsProps {
  path: string | null;
  onChange: (path: string | null) => void;
}

export function PhotoButtons({ path, onChange }: PhotoButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { photos, systemSettings } = useDevice();
  const busy = usePhotoOnItsWay();
  const [trouble, setTrouble] = useState<'refused' | 'failed'>();
  const [recovered, setRecovered] = useState<string | null>(null);

  useEffect(() => {
    photos.recoverInterrupted().then(setRecovered, () => setTrouble('failed'));
    return () => usePhotoOnItsWay.setState(false);
  }, [photos]);

  const choose = (chosen: string | null): void => {
    setRecovered(null);
    onChange(chosen);
  };

  const pick = async (source: PhotoSource): Promise<void> => {
    usePhotoOnItsWay.setState(true);
    const result = await photos.pick(source).catch(() => ({ outcome: 'failed' }) as const);
    usePhotoOnItsWay.setState(false);
    setTrouble(result.outcome === 'refused' || result.outcome === 'failed' ? result.outcome : undefined);
    if (result.outcome === 'picked') choose(result.path);
  };

  return (
    <Box gap="tiny">
      <EvenRow>
        <Button grow disabled={busy} icon={Camera} label={t('photo.camera')} onPress={() => pick('camera')} />
        <Button
          grow
          disabled={busy}
          icon={Gallery}
          label={t('photo.gallery')}
          onPress={() => pick('gallery')}
        />
      </EvenRow>
      {recovered !== null && (
        <Button icon={Camera} label={t('photo.recovered')} onPress={() => choose(recovered)} />
      )}
      {path !== null && <Button icon={X} label={t('photo.remove')} onPress={() => choose(null)} />}
      <FormError message={trouble && t(`photo.${trouble}`)} />
      {trouble === 'refused' && (
        <Button label={t('common.openSettings')} onPress={systemSettings.openAppSettings} />
      )}
    </Box>
  );
}
