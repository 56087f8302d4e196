import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useUploadAddress } from '@/features/receipts';
import { Button, space, Text, useText } from '@/ui';
import { chatText } from './text';

/** Its size is fixed, so that the thread does not jump when the photo arrives. */
export function ChatPhoto({ id, size }: { readonly id: string; readonly size: number }): ReactNode {
  const t = useText(chatText);
  const { uri, problem, retry } = useUploadAddress(id, 'image/jpeg');
  const frame = { width: size, height: size };

  if (problem) {
    return (
      <View>
        <Text variant="small">{t.photoUnavailable}</Text>
        <Button look="plain" label={t.retry} onPress={retry} />
      </View>
    );
  }
  return uri ? (
    <Image alt={t.photo} accessibilityLabel={t.photo} source={{ uri }} style={[styles.photo, frame]} />
  ) : (
    <View style={frame} />
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: space.sm } });
