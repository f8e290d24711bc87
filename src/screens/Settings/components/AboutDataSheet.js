import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { IconRow } from '../../../components/IconRow';
import { Sheet } from '../../../components/sheet/Sheet';
import { useSheet } from '../../../components/sheet/SheetContext';

const TOPICS = [
  {
    icon: 'phone-portrait-outline',
    title: 'Stays on this device',
    description:
      'Your wheels, history and settings. A paired watch gets only the current wheel. There is no account, no analytics and no advertising.',
  },
  {
    icon: 'globe-outline',
    title: 'When you publish',
    description:
      'That wheel’s name, labels and colors go to the Market, where anyone can see and copy them until you unpublish it.',
  },
  {
    icon: 'compass-outline',
    title: 'When you use the Market',
    description:
      'Requests carry your search and a random ID that only marks which wheels are yours. The Market doesn’t record your searches or who added a wheel.',
  },
];

export function AboutDataSheet() {
  const { closeSheet } = useSheet();
  return (
    <Sheet
      title="About your data"
      footer={<Button label="Done" variant="secondary" onPress={closeSheet} />}
    >
      {TOPICS.map((topic) => (
        <IconRow key={topic.title} {...topic} style={styles.topic} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  topic: { alignItems: 'flex-start' },
});
