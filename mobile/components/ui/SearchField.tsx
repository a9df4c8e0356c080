import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clear = (
    <IconButton icon="x" variant="plain" label={t('common.clearSearch')} onPress={() => props.onChangeText('')} />
  );
  return (
    <TextField
      role="searchbox"
      variant="inset"
      icon="search"
      hideLabel
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value ? clear : undefined}
      {...props}
    />
  );
}
