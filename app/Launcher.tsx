import { useQuery } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Device } from '@/device/device';
import { firstScreen, type Place } from '@/domain/firstScreen';
import type { Family, Language } from '@/domain/types';
import { localeFor, phoneLanguage } from '@/hooks/phoneLocale';
import { useDevice } from '@/hooks/useDevice';
import { FamilyProvider } from '@/hooks/useFamily';
import { createFormat, FormatProvider } from '@/hooks/useFormat';
import { i18n } from '@/locales/i18n';
import { loadFamily } from '@/services/family';
import { launch } from '@/services/launch';
import { removeUnusedPhotos } from '@/services/photos';
import { useCurrentChildId } from '@/stores/currentChild';
import { useGate } from '@/stores/gate';
import { useTimer } from '@/stores/timer';

import { LifeCycle } from './lifecycle/LifeCycle';
import { RootNavigator } from './navigation/RootNavigator';

interface Launched {
  initialFamily: Family;
  firstPlace: Place;
}

async function showIn(language: Language): Promise<void> {
  if (i18n.language !== language) await i18n.changeLanguage(language);
}

async function startUp(device: Device): Promise<Launched> {
  // Until the settings are read, so that a database that won't open is explained in the phone's language.
  await showIn(phoneLanguage());
  const family = await launch(device, phoneLanguage());
  const { language, gateUnlockedUntil, lastChildId } = family.settings;
  const place = firstScreen(family, device.reminders.takeLaunchTap());

  await showIn(language);
  useTimer.setState({ now: family.readAt });
  useGate.setState({ unlockedUntil: place.screen === 'parent' ? gateUnlockedUntil : null });
  useCurrentChildId.setState('childId' in place ? place.childId : lastChildId);
  void removeUnusedPhotos(device);
  return { initialFamily: family, firstPlace: place };
}

function Running({ initialFamily, firstPlace }: Launched): ReactElement {
  const device = useDevice();
  const { data: family } = useQuery({
    queryKey: ['family'],
    initialData: initialFamily,
    queryFn: async () => {
      const latest = await loadFamily(device);
      await showIn(latest.settings.language);
      return latest;
    },
  });

  const { t } = useTranslation();
  const { language } = family.settings;
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? true;
  const format = useMemo(
    () => createFormat(t, localeFor(language), uses24HourClock),
    [t, language, uses24HourClock],
  );

  return (
    <FamilyProvider value={family}>
      <FormatProvider value={format}>
        <RootNavigator firstPlace={firstPlace} />
        <LifeCycle />
      </FormatProvider>
    </FamilyProvider>
  );
}

/** Opens the database behind the splash screen, then keeps the family's data current for every screen. */
export function Launcher(): ReactElement | null {
  const device = useDevice();
  const { data } = useQuery({ queryKey: ['launch'], queryFn: () => startUp(device), staleTime: 'static' });
  return data ? <Running {...data} /> : null;
}
