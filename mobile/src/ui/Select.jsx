// A choice from a short list, through the platform's own picker.
import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { useTexts } from '../i18n/useTexts.js';
import { colors, corners, sizes, space } from '../theme.js';
import { Dialog } from './Dialog.jsx';
import { Icon } from './Icon.jsx';
import { layout } from './layout.js';
import { Text } from './Text.jsx';

/** `options` are `{ value, label }`, with string values: the picker gives strings back. */
export function Select({ label, value, options, onChange, style }) {
  const shown = options.find((option) => option.value === value)?.label;
  const control = { label, shown, value, options, onChange };
  return (
    <View style={[styles.box, style]}>
      <Text kind="strong" color="navy" aria-hidden style={[layout.grow, layout.shrink]}>
        {shown}
      </Text>
      <Icon name="menu-down" />
      {Platform.OS === 'ios' ? <Wheel {...control} /> : <Options {...control} style={styles.unseen} />}
    </View>
  );
}

function Options({ label, value, options, onChange, style }) {
  return (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(next) => onChange(next)}
      style={style}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} {...option} />
      ))}
    </Picker>
  );
}

// On iOS the picker is a tall wheel that reports every stop, so it opens in a dialog and counts on Done.
function Wheel({ label, shown, value, options, onChange }) {
  const { t } = useTexts();
  const [turned, setTurned] = useState(null);
  const done = () => {
    setTurned(null);
    onChange(turned);
  };
  return (
    <>
      <Pressable
        role="combobox"
        aria-label={label}
        aria-valuetext={shown}
        style={StyleSheet.absoluteFill}
        onPress={() => setTurned(value)}
      />
      {turned !== null && (
        <Dialog
          title={label}
          actions={[{ label: t('common.done'), onPress: done }]}
          onClose={() => setTurned(null)}
        >
          <Options label={label} value={turned} options={options} onChange={setTurned} />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.target,
    maxWidth: '100%',
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: corners.control,
    backgroundColor: colors.card,
  },
  // The picker cannot take the app's font, so it lies unseen over the box and its border, and takes the tap.
  unseen: { position: 'absolute', top: -1, left: -1, right: -1, bottom: -1, opacity: 0 },
});
