import { Children } from 'react';
import { View } from 'react-native';
import { AppText, Tap } from '../../../components';
import { radius, size, useStyles } from '../../../Src/Theme';

const HALF_GAP = 4;

/** Equal cells, `columns` to a row. */
export function ChoiceGrid({ columns, children, ...rest }) {
  const styles = useStyles(build);
  return (
    <View style={styles.grid} {...rest}>
      {Children.map(children, (child) => (
        <View style={{ width: `${Math.floor(1e4 / columns) / 100}%`, padding: HALF_GAP }}>
          {child}
        </View>
      ))}
    </View>
  );
}

/** `warning` is a line under the `detail`, in amber. */
export function Choice({ title, detail, warning, selected, disabled, ...rest }) {
  const styles = useStyles(build);
  const ink = (usual) => (selected ? 'link' : disabled ? 'muted' : usual);
  return (
    <Tap
      haptic
      aria-checked={selected}
      disabled={disabled}
      style={[styles.choice, selected && styles.selected, disabled && styles.disabled]}
      {...rest}
    >
      <AppText center variant="strong" color={ink('text')}>
        {title}
      </AppText>
      {detail ? (
        <AppText center variant="caption" color={ink('secondary')}>
          {detail}
        </AppText>
      ) : null}
      {warning ? (
        <AppText center variant="caption" color={ink('amber')}>
          {warning}
        </AppText>
      ) : null}
    </Tap>
  );
}

const build = (palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  choice: {
    flexGrow: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: 2,
    paddingVertical: 8,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.scheme === 'dark' ? palette.muted : palette.border,
  },
  selected: { borderColor: palette.link, backgroundColor: palette.selected },
  disabled: { borderStyle: 'dashed' },
});
