import { View } from 'react-native';
import { ActionBar } from '@/components/ui/ActionBar';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { useUserValue } from '@/hooks/useSession';

interface DraftBarProps {
  /** Names the draft, which lasts through restarts. */
  draftKey: string;
  label: string;
  action: { icon: IconName; label: string };
  /** Enter, or pasting several lines, submits at once. The keyboard stays up. */
  submitsLines?: boolean;
  /** A falsy result keeps the text. */
  onSubmit: (text: string) => unknown;
}

export function DraftBar({ draftKey, label, action, submitsLines, onSubmit }: DraftBarProps) {
  const [draft, setDraft] = useUserValue(draftKey, '');
  const submit = (text: string) => setDraft(!text.trim() || onSubmit(text) ? undefined : text);
  return (
    <ActionBar>
      <View style={{ flex: 1 }}>
        <TextField
          multiline
          minLines={1}
          hideLabel
          variant="inset"
          label={label}
          placeholder={label}
          value={draft}
          onChangeText={(text) => (submitsLines && /[\r\n]/.test(text) ? submit(text) : setDraft(text))}
        />
      </View>
      <IconButton variant="primary" {...action} onPress={() => submit(draft)} />
    </ActionBar>
  );
}
