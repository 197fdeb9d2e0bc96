import { StyleSheet, Switch, View } from 'react-native';
import { Icon } from './icon.js';
import { Text } from './text.js';
import { FONTS, SPACING, useTheme } from './theme.js';
import { Touchable } from './touchable.js';

const ROW_TONES = {
  default: { iconColor: 'primary', titleColor: 'text', variant: 'title' },
  action: { iconColor: 'primary', titleColor: 'text', variant: 'action' },
  primary: {
    iconColor: 'primary',
    titleColor: 'primary',
    variant: 'bodyStrong',
  },
  danger: { iconColor: 'danger', titleColor: 'danger', variant: 'action' },
};

const OPTION_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: {
    selected: 'checkbox-marked',
    unselected: 'checkbox-blank-outline',
  },
};

/**
 * `trailing` is a sibling of the pressable area, so screen readers reach the
 * controls in it. It wraps to a second line when the title would be too narrow.
 */
export function Row({
  title,
  subtitle,
  icon,
  leading,
  value,
  accessory,
  trailing,
  hasChevron = false,
  tone = 'default',
  children,
  ...props
}) {
  const { iconColor, titleColor, variant } = ROW_TONES[tone];
  const Container = props.onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Container
        style={[styles.main, leading && styles.mainWithLeading]}
        {...props}
      >
        {leading}
        {icon && <Icon name={icon} color={iconColor} />}
        <View style={styles.texts}>
          <TextSlot content={title} variant={variant} color={titleColor} />
          <TextSlot content={subtitle} variant="detail" color="textMuted" />
          {children}
        </View>
        <TextSlot content={value} color="textMuted" style={styles.value} />
        {accessory}
        {hasChevron && <Icon name="chevron-right" color="textMuted" />}
      </Container>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

/** A switch is smaller than a touch target, so the text toggles it too. Screen readers use the switch. */
export function SwitchRow({ value, onValueChange, ...rowProps }) {
  const { colors } = useTheme();
  return (
    <Row
      {...rowProps}
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => onValueChange(!value)}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onValueChange}
          thumbColor={colors.headerText}
          trackColor={{ false: colors.textMuted, true: colors.accent }}
        />
      }
    />
  );
}

export function OptionRow({ role = 'radio', isSelected, ...rowProps }) {
  const icons = OPTION_ICONS[role];
  return (
    <Row
      role={role}
      aria-checked={isSelected}
      accessory={
        <Icon
          name={isSelected ? icons.selected : icons.unselected}
          color={isSelected ? 'primary' : 'textMuted'}
        />
      }
      {...rowProps}
    />
  );
}

export function DetailRow({ label, value }) {
  return (
    <View accessible style={styles.detail}>
      <Text color="textMuted" style={styles.detailLabel}>
        {label}
      </Text>
      <Text selectable style={styles.detailValue}>
        {value}
      </Text>
    </View>
  );
}

function TextSlot({ content, ...textProps }) {
  if (typeof content !== 'string' && typeof content !== 'number') {
    return content;
  }
  return content === '' ? null : <Text {...textProps}>{content}</Text>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 128,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 48,
    padding: SPACING.md,
  },
  mainWithLeading: { flexBasis: 192 },
  texts: { flex: 1, gap: 1 },
  value: { maxWidth: '50%', textAlign: 'right' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  detail: { flexDirection: 'row', gap: SPACING.lg, padding: SPACING.md },
  detailLabel: { maxWidth: '50%' },
  detailValue: { flex: 1, textAlign: 'right', fontFamily: FONTS.medium },
});
