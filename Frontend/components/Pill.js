import { View } from 'react-native';
import { radius, size, useStyles } from '../Src/Theme';
import AppText from './AppText';
import Icon from './Icon';
import Tap from './Tap';

/** A checkbox when given `selected`, else a button. `role` can make it a radio or a button. */
export default function Pill({ title, selected, icon, endIcon, role, style, ...rest }) {
  const styles = useStyles(build);
  const kind = role ?? (selected === undefined ? 'button' : 'checkbox');
  const ink = selected ? 'link' : 'secondary';
  return (
    <Tap
      role={kind}
      aria-checked={kind === 'button' ? undefined : Boolean(selected)}
      style={[styles.target, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={ink} />}
        <AppText variant="label" color={ink}>
          {title}
        </AppText>
        {endIcon && <Icon name={endIcon} size={14} color={ink} />}
      </View>
    </Tap>
  );
}

const build = (palette) => ({
  target: {
    minHeight: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.link, backgroundColor: palette.selected },
  disabled: { opacity: 0.5 },
});
