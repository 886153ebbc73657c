import { useCallback } from 'react';
import { useForm, useWatch, type Control, type FieldErrors, type Resolver } from 'react-hook-form';

import { cleanText } from '@/domain/input';
import { checkPlan } from '@/domain/routines';
import type { RoutineItem, RoutinePlan } from '@/domain/types';
import { useFormat } from '@/hooks/useFormat';
import { usePerform } from '@/hooks/usePerform';
import { saveRoutine } from '@/services/routines';
import { useToast } from '@/stores/toast';

import { useEditor, type SaveRoutine } from './useEditor';

export interface RoutineFormState {
  control: Control<RoutinePlan>;
  plan: RoutinePlan;
  saved: RoutinePlan;
  errors: FieldErrors<RoutinePlan>;
  unsaved: boolean;
  change: (changes: Partial<RoutinePlan>) => void;
  setItems: (items: RoutineItem[]) => void;
  save: SaveRoutine;
}

const fingerprint = ({ name, days, startTime, deadline, active, items }: RoutinePlan): string =>
  JSON.stringify([cleanText(name), days, startTime, deadline, active, items]);

/** `saved` is the routine as it is stored, or the empty plan that a new one starts from. */
export function useRoutineForm(saved: RoutinePlan, onRefused: () => void): RoutineFormState {
  const { child } = useEditor();
  const format = useFormat();
  const perform = usePerform();

  // One resolver for the whole plan, since a change to one field can cause or cure the problem of another.
  const resolver: Resolver<RoutinePlan> = (values) => {
    const errors = Object.entries(checkPlan(values, child.routines)).map(([field, problem]) => [
      field,
      { type: problem.code, message: format.problem(problem) },
    ]);
    return errors.length > 0 ? { values: {}, errors: Object.fromEntries(errors) } : { values, errors: {} };
  };
  const { control, getValues, setValue, trigger, handleSubmit, formState } = useForm({
    defaultValues: saved,
    resolver,
  });
  const { errors } = formState;
  const refused = Object.keys(errors).length > 0;
  // Watched apart, the items keep their identity while another field changes, and their rows needn't render.
  const plan = { ...useWatch({ control }), items: useWatch({ control, name: 'items' }) } as RoutinePlan;

  const change = useCallback(
    (changes: Partial<RoutinePlan>): void => {
      for (const [field, value] of Object.entries(changes)) setValue(field as keyof RoutinePlan, value);
      if (refused) void trigger();
    },
    [setValue, trigger, refused],
  );

  // In a draft the switch follows the items. Any other routine stays as the parent switched it.
  const isDraft = saved.items.length === 0;
  const setItems = useCallback(
    (items: RoutineItem[]): void => {
      const flips = isDraft && (items.length === 0 || getValues('items').length === 0);
      change(flips ? { items, active: items.length > 0 } : { items });
    },
    [isDraft, getValues, change],
  );

  const save = async (): Promise<boolean> => {
    let stored = false;
    await handleSubmit(async (values) => {
      stored = (await perform(saveRoutine, values))?.result === null;
    }, onRefused)();
    if (stored) useToast.setState({ message: 'saved' });
    return stored;
  };

  return {
    control,
    plan,
    saved,
    errors,
    unsaved: fingerprint(plan) !== fingerprint(saved),
    change,
    setItems,
    save,
  };
}
