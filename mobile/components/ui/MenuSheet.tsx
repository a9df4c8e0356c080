import { FactRow } from './FactRow';
import { FactsCard } from './FactsCard';
import type { IconName } from './Icon';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconName;
  hint?: string;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface MenuSheetProps {
  title: string;
  /** Falsy entries are skipped, so an action can be written as `allowed && {...}`. */
  actions: readonly (MenuAction | false | null | undefined)[];
  onClose: () => void;
}

/** Closes first and then runs the action, so that the action can open the next sheet. */
export function MenuSheet({ title, actions, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <FactsCard>
        {actions.map(
          (action) =>
            action && (
              <FactRow
                key={action.label}
                label={action.label}
                icon={action.icon}
                hint={action.hint}
                tone={action.danger ? 'red' : 'text'}
                disabled={action.disabled}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </FactsCard>
    </Sheet>
  );
}
