import type { ReactElement } from 'react';
import { View } from 'react-native';

import { describeProblem } from '@/i18n/wording';
import { useAnnouncement } from '@/ui/hooks/useAnnouncement';
import { Section } from '@/ui/layout/layout';
import { Row } from '@/ui/layout/Row';

import type { Choice } from './choices';

/** What the file leaves in doubt, with each answer one tap away. */
export function Question({ problem, answers }: NonNullable<Choice['question']>): ReactElement {
  const title = describeProblem(problem);
  useAnnouncement(title);
  return (
    <View aria-live="polite">
      <Section inset title={title}>
        {answers.map(({ label, detail, onPress }, index) => (
          <Row key={index} icon="radiobox-blank" title={label} detail={detail} onPress={onPress} />
        ))}
      </Section>
    </View>
  );
}
