import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { FIXED_TEXT_SCALE } from '../../theme/textSize';
import { Icon } from './Icon';
import { ActionSheet } from './Sheet';
import { Tap } from './Tap';
import { Text } from './Text';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): unknown;
}

export function Chip({
  label,
  selected = false,
  opensMenu,
  onPress,
}: {
  label: string;
  selected?: boolean;
  opensMenu?: boolean;
  onPress(): unknown;
}) {
  const tone = selected ? 'white' : 'brand';
  return (
    <Tap
      aria-label={label}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center py-1"
    >
      <View
        className={`flex-row items-center gap-1 rounded-full border border-brand px-4 py-1.5 ${selected ? 'bg-brand' : 'bg-white'}`}
      >
        <Text size="small" tone={tone} strong={selected} className="shrink">
          {label}
        </Text>
        {opensMenu && <Icon name="chevron-down" size={14} color={tone} />}
      </View>
    </Tap>
  );
}

/** One chip per option, of which one is chosen. Goes inside a `ChipRow`. */
export function ChoiceChips<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      selected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
}

/** A chip that opens its options in a sheet. It shows `label` while the first option, the default, is chosen. */
export function MenuChip<Value>({ label, options, value, onChange }: ChoiceProps<Value> & { label: string }) {
  const [isOpen, setOpen] = useState(false);
  const chosen = options.slice(1).find((option) => option.value === value);
  const actions = options.map((option) => ({
    label: option.label,
    checked: option.value === value,
    onPress: () => onChange(option.value),
  }));
  return (
    <>
      <Chip label={chosen?.label ?? label} selected={chosen !== undefined} opensMenu onPress={() => setOpen(true)} />
      {isOpen && <ActionSheet title={label} actions={actions} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Scrolls sideways from edge to edge or, with `wrap`, wraps within its parent. A wide window, where a mouse could not scroll it, wraps too. */
export function ChipRow({ children, wrap }: { children: ReactNode; wrap?: boolean }) {
  if (wrap) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-x-2 px-4 md:w-full md:flex-wrap"
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** The pill that switches between a tab's views. */
export function Segments<Value>({ options, value, onChange }: ChoiceProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-full bg-tint p-0.5 shadow">
      {options.map((option) => (
        <Tap
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          className={`min-h-11 flex-1 items-center justify-center rounded-full ${option.value === value ? 'bg-white' : ''}`}
        >
          <Text size="small" strong tone="brand" maxFontSizeMultiplier={FIXED_TEXT_SCALE}>
            {option.label}
          </Text>
        </Tap>
      ))}
    </View>
  );
}
