import { useRef, type ReactElement } from 'react';

import type { IconName } from '@/theme';

import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  /** Called after the menu has closed, so it may open another sheet or show a toast. */
  onPress: () => void;
  caption?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionMenuProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions: readonly MenuAction[];
}

export function ActionMenu({ actions, onClose, ...sheetProps }: ActionMenuProps): ReactElement {
  const selectedAction = useRef<MenuAction | null>(null);

  function selectAction(action: MenuAction): void {
    selectedAction.current = action;
    onClose();
  }

  function runSelectedAction(): void {
    selectedAction.current?.onPress();
    selectedAction.current = null;
  }

  return (
    <Sheet {...sheetProps} onClose={onClose} onHidden={runSelectedAction}>
      <ListGroup>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.caption}
            icon={action.icon}
            destructive={action.destructive}
            disabled={action.disabled}
            showChevron={false}
            onPress={() => selectAction(action)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
