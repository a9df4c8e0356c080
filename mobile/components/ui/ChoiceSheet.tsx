import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/layout';
import { haptics } from '@/services/haptics';
import { Button } from './Button';
import { ChoiceRow, type ChoiceRowProps } from './ChoiceRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface Choice<Value> extends Pick<ChoiceRowProps, 'label' | 'hint' | 'icon' | 'leading' | 'disabled'> {
  value: Value;
}

type ChoiceSheetProps<Value> = {
  title: string;
  options: readonly Choice<Value>[];
  onClose: () => void;
  /** Shown when there are no options at all. */
  emptyText?: string;
  /** Replaces the Done button of a multiple choice. */
  footer?: ReactNode;
} & (
  | { multiple?: false; value?: Value; onChange: (value: Value) => void }
  | { multiple: true; value: readonly Value[]; onChange: (values: Value[], toggled: Value, checked: boolean) => void }
);

const SEARCH_FROM = 9;

const fold = (text: string) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** A single choice closes the sheet. A multiple choice reports every tick and stays open. */
export function ChoiceSheet<Value extends string | number | null>(props: ChoiceSheetProps<Value>) {
  const { title, options, onClose, emptyText, footer } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const long = options.length >= SEARCH_FROM;
  const wanted = fold(query.trim());
  const matches = wanted
    ? options.filter((option) => fold(`${option.label} ${option.hint ?? ''}`).includes(wanted))
    : options;

  const isChecked = (value: Value) => (props.multiple ? props.value.includes(value) : props.value === value);

  function choose(value: Value) {
    haptics.light();
    if (props.multiple) {
      const others = props.value.filter((other) => other !== value);
      const checked = !isChecked(value);
      props.onChange(checked ? [...others, value] : others, value, checked);
    } else {
      onClose();
      props.onChange(value);
    }
  }

  const renderChoice = ({ value, ...row }: Choice<Value>) => (
    <ChoiceRow {...row} multiple={props.multiple} checked={isChecked(value)} onPress={() => choose(value)} />
  );
  const empty = (
    <Text tone="quiet" center style={styles.empty}>
      {long ? t('common.noMatches') : (emptyText ?? t('common.nothingToChoose'))}
    </Text>
  );

  return (
    <Sheet
      title={title}
      onClose={onClose}
      tall={long}
      footer={footer ?? (props.multiple && <Button grow label={t('common.done')} onPress={onClose} />)}
    >
      {long ? (
        <>
          <SearchField label={t('common.search')} value={query} onChangeText={setQuery} style={styles.search} />
          <FlashList
            data={matches}
            keyExtractor={(option) => String(option.value)}
            renderItem={({ item }) => <View style={styles.listRow}>{renderChoice(item)}</View>}
            ListEmptyComponent={empty}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </>
      ) : (
        <View style={styles.rows}>
          {options.length === 0
            ? empty
            : options.map((option) => <View key={String(option.value)}>{renderChoice(option)}</View>)}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: size.gutter, marginBottom: space.md },
  rows: { gap: space.sm },
  listRow: { paddingHorizontal: size.gutter, paddingBottom: space.sm },
  empty: { padding: space.xxl },
});
