// The three dots in a header, and the less frequent actions behind them.
import { useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useTexts } from '../i18n/useTexts.js';
import { colors, corners, space } from '../theme.js';
import { IconButton } from './Button.jsx';
import { Row } from './Row.jsx';

/**
 * `items` are Row props; false ones are left out. It is no system modal, since iOS cannot present the dialog
 * or share sheet that an item opens while another modal is closing.
 */
export function MoreMenu({ items }) {
  const { t } = useTexts();
  const room = { maxHeight: useWindowDimensions().height * 0.85 };
  const [open, setOpen] = useState(false);
  const show = () => {
    // An open keyboard would cover the last items.
    Keyboard.dismiss();
    setOpen(true);
  };
  const choose = (item) => {
    setOpen(false);
    item.onPress();
  };
  return (
    <>
      <IconButton icon="dots-vertical" color="onNavy" label={t('common.more')} onPress={show} />
      {open && (
        <Portal>
          <Modal
            visible
            overlayAccessibilityLabel={t('common.close')}
            onDismiss={() => setOpen(false)}
            style={styles.corner}
            contentContainerStyle={styles.menu}
          >
            <ScrollView bounces={false} persistentScrollbar style={room}>
              {items.filter(Boolean).map((item) => (
                <Row key={item.title} {...item} chevron={false} onPress={() => choose(item)} />
              ))}
            </ScrollView>
          </Modal>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  corner: { justifyContent: 'flex-start', alignItems: 'flex-end', padding: space.sm },
  menu: { width: 296, paddingVertical: space.xs, borderRadius: corners.card, backgroundColor: colors.card },
});
