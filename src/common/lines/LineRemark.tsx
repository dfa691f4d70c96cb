import { useEffect, useRef, useState, type ReactElement } from 'react';

import { t } from '@/i18n/t';
import { TextField, type Focusable, type TextFieldProps } from '@/ui/controls/TextField';

interface Props extends Omit<TextFieldProps, 'label'> {
  name: string;
  /** How many times the line's menu has asked for it. */
  asked: number;
}

/** A menu that closes hands the cursor back to its button or to the scan box, so the remark takes it after that. */
const MENU_GONE_MS = 150;

/** A line's remark, out of sight until it is asked for or has text. */
export function LineRemark({ name, asked, ...field }: Props): ReactElement | null {
  const input = useRef<Focusable | null>(null);
  const [used, setUsed] = useState(false);
  if (!used && (asked > 0 || field.value)) setUsed(true);
  useEffect(() => {
    if (asked === 0) return undefined;
    const timer = setTimeout(() => input.current?.focus(), MENU_GONE_MS);
    return () => clearTimeout(timer);
  }, [asked]);
  if (!used) return null;
  return (
    <TextField
      hideLabel
      label={t('passes.lines.remarkFor', { item: name })}
      placeholder={t('passes.lines.remark')}
      inputRef={(instance) => (input.current = instance)}
      {...field}
    />
  );
}
