import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Text } from './Text';

const tones = ['blue', 'green', 'amber', 'accent'] as const;

function toneOf(name: string) {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return tones[sum % tones.length] ?? 'accent';
}

/** The first letters of the first and last word, so "Zoë 't Hart" is ZH. */
function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

interface AvatarProps {
  /** Without a name it shows a question mark. */
  name?: string | null;
  size?: number;
  /** Set when the name is not written beside it. */
  labelled?: boolean;
}

export function Avatar({ name, size = 32, labelled }: AvatarProps) {
  const { tints } = useTheme();
  const tone = name ? toneOf(name) : 'quiet';
  const access =
    labelled && name ? ({ accessible: true, role: 'img', 'aria-label': name } as const) : { 'aria-hidden': true };
  return (
    <View
      {...access}
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2, backgroundColor: tints[tone] }]}
    >
      <Text variant={size < 44 ? 'caption' : 'heading'} weight="bold" tone={tone} allowFontScaling={false}>
        {name ? initialsOf(name) : '?'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', justifyContent: 'center' } });
