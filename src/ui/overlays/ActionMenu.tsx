import type { ReactElement } from 'react';

import { Dialog } from './Dialog';
import { useDialogWindow } from './useDialogWindow';
import { Icon } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { Row } from '../layout/Row';
import { useColors } from '../theme';

export interface MenuChoice {
  label: string;
  detail?: string;
  icon?: string;
  /** Marks the current one, in a menu that picks one of its choices. */
  selected?: boolean;
  onPress(): void;
}

interface Props {
  label: string;
  icon?: string;
  choices: readonly MenuChoice[];
  /** What opens the menu, in place of an icon button. */
  anchor?: (open: () => void) => ReactElement;
}

/** A menu as a sheet: within the thumb's reach, with room for long words, and holding the keyboard's focus. */
export function ActionMenu({ label, icon = 'dots-vertical', choices, anchor }: Props): ReactElement {
  const colors = useColors();
  const { props, open, close, closeThen } = useDialogWindow();
  return (
    <>
      {anchor ? anchor(open) : <IconButton icon={icon} label={label} onPress={open} />}
      <Dialog {...props} title={label} flush onClose={close}>
        {choices.map((choice, index) => (
          <Row
            key={index}
            title={choice.label}
            detail={choice.detail}
            icon={choice.icon}
            selected={choice.selected}
            end={choice.selected && <Icon name="check" color={colors.primary} />}
            onPress={() => closeThen(choice.onPress)}
          />
        ))}
      </Dialog>
    </>
  );
}
