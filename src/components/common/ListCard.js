import { Children } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import Card from './Card';

/** A card whose children are rows, with a divider between each two. */
const ListCard = ({ children }) => {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
};

const useStyles = createStylesHook((colors) => ({
  card: { paddingVertical: 0 },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.surfaceMuted },
}));

export default ListCard;
