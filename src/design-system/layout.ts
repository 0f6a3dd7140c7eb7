import { StyleSheet } from 'react-native';

import { color, radius, size, space } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  stack: { gap: space.sm },
  sections: { gap: space.lg },
  column: { width: '100%', maxWidth: size.content, alignSelf: 'center' },
  card: {
    padding: space.lg,
    gap: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.rule,
    backgroundColor: color.card,
  },
});
