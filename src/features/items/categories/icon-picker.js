import { View } from 'react-native';
import { Icon } from '../../../common/icon.js';
import { createThemedStyles, RADIUS } from '../../../common/theme.js';
import { Touchable } from '../../../common/touchable.js';
import { CATEGORY_ICON_LABELS } from './category-icons.js';

export function IconPicker({ value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Icon" style={styles.grid}>
      {Object.entries(CATEGORY_ICON_LABELS).map(([icon, label]) => (
        <Touchable
          key={icon}
          role="radio"
          aria-label={label}
          aria-checked={icon === value}
          onPress={() => onChange(icon)}
          style={[styles.option, icon === value && styles.selectedOption]}
        >
          <Icon
            name={icon}
            size={26}
            color={icon === value ? 'inverseText' : 'textMuted'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '16.6%',
    height: 48,
    borderRadius: RADIUS.control,
  },
  selectedOption: { backgroundColor: colors.inverseSurface },
}));
