import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { DiscardDialog } from './DiscardDialog';

/** Asks before a form screen with unsaved text is left, and lets it go once the form is saved. */
export function LeaveGuard({ form }: { form: { dirty: boolean; saved: boolean } }): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(form.dirty && !form.saved, ({ data }) => setLeaving(data.action));

  // A form navigates as it is saved, a render before this guard knows.
  useEffect(() => {
    if (form.saved && leaving) navigation.dispatch(leaving);
  }, [form.saved, leaving, navigation]);

  if (!leaving || form.saved) return null;
  return <DiscardDialog onDiscard={() => navigation.dispatch(leaving)} onClose={() => setLeaving(null)} />;
}
