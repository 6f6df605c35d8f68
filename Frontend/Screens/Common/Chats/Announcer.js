import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, Text } from 'react-native';

/**
 * Tells a screen reader of each message that arrives while the thread is open. The list cannot be
 * the live region, since it also changes as it scrolls.
 */
export default function Announcer({ message, chat: { myId, name, words } }) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const seq = message?.seq;
  const [latest, setLatest] = useState({ seq });
  if (seq !== latest.seq) {
    const isNews = focused && seq > latest.seq && message.senderId !== myId;
    const say = (text) => (message.card ? text : t('chats.from', { name, text }));
    setLatest({ seq, text: isNews ? say(words(message)) : null });
  }
  useEffect(() => {
    if (latest.text) AccessibilityInfo.announceForAccessibility(latest.text);
  }, [latest]);

  // In a browser that call does nothing.
  if (Platform.OS !== 'web') return null;
  return (
    <Text aria-live="polite" style={styles.unseen}>
      <Text key={latest.seq}>{latest.text}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
