import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { useGateTimeout } from '@/app/gate/useGateTimeout';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useFamily } from '@/hooks/useFamily';
import { useIsCurrentRoute } from '@/hooks/useIsCurrentRoute';
import { NoteTouch } from '@/hooks/useNoteTouch';
import { useUnsavedFormCount } from '@/stores/unsavedForms';

import { ParentStack } from './ParentStack';

/** Behind its lock the parent area is gone, unless it holds an unsaved form: then it waits, hidden. */
export function ParentArea(): ReactElement | null {
  const hasChildren = useFamily().children.length > 0;
  const open = useIsCurrentRoute();
  const holdsUnsavedForm = useUnsavedFormCount((count) => count > 0);
  const noteTouch = useGateTimeout(open);
  if (!open && !holdsUnsavedForm) return null;

  return (
    <View
      style={open ? styles.open : styles.locked}
      onStartShouldSetResponderCapture={() => {
        noteTouch();
        return false;
      }}
    >
      <NoteTouch value={noteTouch}>
        <ParentStack hasChildren={hasChildren} />
      </NoteTouch>
      {open && <ConfirmDialog />}
    </View>
  );
}

const styles = StyleSheet.create({
  open: { flex: 1 },
  // iOS destroys the native views of what isn't displayed, and there the root navigator detaches it anyway.
  locked: Platform.OS === 'ios' ? { flex: 1 } : { display: 'none' },
});
