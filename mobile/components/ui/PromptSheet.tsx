import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface PromptSheetProps extends Pick<
  TextFieldProps,
  'placeholder' | 'hint' | 'multiline' | 'inputMode' | 'maxLength' | 'autoCapitalize'
> {
  title: string;
  /** The field's label, where the title does not already say it. */
  label?: string;
  initialValue?: string;
  submitLabel?: string;
  /** Accepts an empty text. */
  optional?: boolean;
  /** Returns the message for a text that will not do. */
  validate?: (text: string) => string | undefined;
  /** Gets the trimmed text. The sheet then closes, unless the result is `false` or a promise of it. */
  onSubmit: (text: string) => unknown;
  onClose: () => void;
}

export function PromptSheet({
  title,
  label,
  initialValue = '',
  submitLabel,
  optional,
  validate,
  onSubmit,
  onClose,
  ...field
}: PromptSheetProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  function submit() {
    if (busy) return;
    const trimmed = text.trim();
    const problem = trimmed || optional ? validate?.(trimmed) : t('common.required');
    setError(problem);
    if (problem) return;

    const closeUnlessRefused = (outcome: unknown) => outcome !== false && onClose();
    const result = onSubmit(trimmed);
    if (!(result instanceof Promise)) return void closeUnlessRefused(result);
    setBusy(true);
    void result.then(closeUnlessRefused, () => setError(t('common.failed'))).finally(() => setBusy(false));
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty={text.trim() !== initialValue.trim()}
      footer={<Button grow label={submitLabel ?? t('common.save')} busy={busy} onPress={submit} />}
    >
      <TextField
        {...field}
        autoFocus
        label={label ?? title}
        hideLabel={!label}
        value={text}
        error={error}
        onChangeText={(next) => {
          setText(next);
          setError(undefined);
        }}
        onSubmitEditing={field.multiline ? undefined : submit}
      />
    </Sheet>
  );
}
