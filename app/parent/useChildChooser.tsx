import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chips } from '@/components/ui/forms/Chips';
import { withId } from '@/domain/lists';
import type { Profile } from '@/domain/types';
import { useChild } from '@/hooks/useChild';
import { useFamily } from '@/hooks/useFamily';

/** For a tab that shows one child at a time: that child, and the chips that switch. An only child needs none. */
export function useChildChooser(): [Profile, ReactElement | null] {
  const { t } = useTranslation();
  const { children } = useFamily();
  const [chosenId, setChosenId] = useState<string>();
  const child = useChild(chosenId);
  const chips = (
    <Chips
      label={t('common.child')}
      options={children.map(({ id }) => id)}
      value={child.id}
      labelOf={(id) => withId(children, id)?.name ?? ''}
      onChange={setChosenId}
    />
  );
  return [child, children.length > 1 ? chips : null];
}
