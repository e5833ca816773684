import { useState, type ComponentProps } from 'react';

import { BottomSheet } from '@/components/BottomSheet';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useTapGuard } from '@/components/useTapGuard';

import { ChoiceGroup } from './ChoiceGroup';

type ChoiceProps<Value> = ComponentProps<typeof ChoiceGroup<Value>> & { explanation: string };
type RowProps = Pick<ComponentProps<typeof ListRow>, 'icon' | 'tone' | 'subtitle'>;

function ChoiceSheet<Value>({
  explanation,
  onChange,
  onClose,
  ...groupProps
}: ChoiceProps<Value> & { onClose: () => void }) {
  // Without the guard, a double tap on the row would pick the option that opens beneath it.
  const isGuarding = useTapGuard(true);
  return (
    <BottomSheet accessibilityLabel={groupProps.label} onClose={onClose}>
      <Text role="heading" variant="heading" isCentered>
        {groupProps.label}
      </Text>
      <Text variant="secondary" color="secondary" isCentered>
        {explanation}
      </Text>
      <ChoiceGroup {...groupProps} onChange={(value) => !isGuarding && onChange(value)} />
      <Button label="Done" onPress={onClose} hasTapGuard />
    </BottomSheet>
  );
}

/** A settings row that opens its choices in a sheet. A choice applies at once. */
export function ChoiceRow<Value>({
  icon,
  tone,
  subtitle,
  ...choiceProps
}: ChoiceProps<Value> & RowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        tone={tone}
        title={choiceProps.label}
        subtitle={subtitle}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceSheet {...choiceProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
