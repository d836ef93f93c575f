import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BIG_IDEA_ART } from '../../assets/art/bigIdeaArt';
import { MediaRow } from '../../components/parent/MediaRow';
import { getBigIdea } from '../../curriculum/bigIdeas';
import type { BigIdeaId } from '../../types/curriculum';
import { Card } from '../../ui/components/Card';
import { Text } from '../../ui/components/Text';
import { SPACING } from '../../ui/tokens';

interface FocusCardProps {
  bigIdeaId: BigIdeaId;
}

const ART_SIZE = 58;

export function FocusCard({ bigIdeaId }: FocusCardProps): ReactElement {
  const { t } = useTranslation();
  const Art = BIG_IDEA_ART[bigIdeaId];
  return (
    <Card tone='yellow' faceStyle={styles.face}>
      <MediaRow image={<Art width={ART_SIZE} height={ART_SIZE} />}>
        <Text variant='caption'>{t('parent.report.focus')}</Text>
        <Text role='heading' variant='heading'>
          {getBigIdea(bigIdeaId).title}
        </Text>
      </MediaRow>
      <Text variant='caption'>{t(`parent.report.ideas.${bigIdeaId}`)}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  face: { gap: SPACING.sm, paddingVertical: SPACING.md },
});
