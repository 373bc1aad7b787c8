// A row that shows a setting's value, and opens a sheet to choose another.
import type { LucideIcon } from 'lucide-react-native';
import { useState } from 'react';
import { ListGroup, ListRow, Sheet, SheetHeading } from '../../../components/ui';

interface Props<Value> {
  icon: LucideIcon;
  title: string;
  body?: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({ icon, title, body, options, value, onChange }: Props<Value>) {
  const [open, setOpen] = useState(false);
  const current = options.find((option) => option.value === value);

  function choose(chosen: Value) {
    setOpen(false);
    if (chosen !== value) onChange(chosen);
  }

  return (
    <>
      <ListRow
        chevron
        icon={icon}
        label={title}
        value={current?.label}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} label={title}>
        <SheetHeading title={title} body={body} />
        <ListGroup role="radiogroup">
          {options.map((option) => (
            <ListRow
              key={option.label}
              icon={option.icon}
              label={option.label}
              selected={option === current}
              onPress={() => choose(option.value)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
