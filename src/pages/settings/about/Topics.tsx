import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { space } from '@/style/tokens';

type Props = { topics: Record<string, { title: string; text: string }> };

/** Headed passages. Each line of a text is a paragraph. They take focus so that a keyboard can scroll the page. */
export function Topics({ topics }: Props) {
  return Object.entries(topics).map(([name, { title, text }]) => (
    <View key={name} tabIndex={0} style={styles.topic}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {text.split('\n').map(paragraph => (
        <Text key={paragraph} selectable>
          {paragraph}
        </Text>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  topic: { gap: space.sm, marginBottom: space.sm },
});
