import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Scene } from '@/components/scenes/Scene';
import { Avatar } from '@/components/ui/Avatar';
import { RowText } from '@/components/ui/RowText';
import { Section } from '@/components/ui/Section';
import { EXAMPLE_ROUTINES, fillFrom, sourceOf, type RoutineSource } from '@/domain/examples';
import { totalMinutes } from '@/domain/routines';
import { useDevice } from '@/hooks/useDevice';
import { useFamily } from '@/hooks/useFamily';

import { useEditor } from './useEditor';
import type { RoutineFormState } from './useRoutineForm';

/** Fills an empty routine in one tap, from an example or from a sibling's routine of the same kind. */
export function RoutineStarters({ form }: { form: RoutineFormState }): ReactElement {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const { children, library } = useFamily();
  const { child } = useEditor();
  const { plan, saved, change, setItems } = form;

  const examples = EXAMPLE_ROUTINES.filter((example) => example.kind === plan.kind).map((example) => ({
    key: example.key,
    title: t(`examples.${example.key}`),
    icon: Plus,
    picture: <Scene sceneKey={example.cover} animal={child.animal} size={44} />,
    source: sourceOf(example, t(`examples.${example.key}`), library),
  }));
  const copies = children
    .filter((sibling) => sibling.id !== child.id)
    .flatMap((sibling) =>
      sibling.routines
        .filter((routine) => routine.kind === plan.kind && routine.items.length > 0)
        .map((routine) => ({
          key: routine.id,
          title: `${t('routine.copyFrom', { name: sibling.name })}: ${routine.name}`,
          icon: Copy,
          picture: <Avatar child={sibling} size={44} />,
          source: routine,
        })),
    );

  const fill = (source: RoutineSource): void => {
    const { items, ...fields } = fillFrom(source, plan, saved, newId);
    change(fields);
    setItems(items);
  };

  return (
    <Section title={t('routine.examples')}>
      {[...copies, ...examples].map(({ key, title, icon, picture, source }) => (
        <Tappable key={key} row surface="card" padding="small" label={title} onPress={() => fill(source)}>
          {picture}
          <RowText
            title={title}
            detail={t('routine.size', { count: source.items.length, minutes: totalMinutes(source.items) })}
          />
          <Icon icon={icon} />
        </Tappable>
      ))}
      <Section title={t('routine.ownWay')} />
    </Section>
  );
}
