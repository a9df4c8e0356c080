import { Children, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';

/** An outlined card that draws a line between its direct children. */
export function FactsCard({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.card, style]}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ panel, colors, space, radius }) => ({
  card: { ...panel, borderRadius: radius.card, paddingHorizontal: space.lg },
  divided: { borderTopWidth: 1, borderColor: colors.outline },
}));
