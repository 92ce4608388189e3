import { useNavigation } from '@react-navigation/native';
import { formatJointTitle } from '../../common/couponLabels.js';
import { IconButton } from '../../components/IconButton.js';
import { ListCard } from '../../components/ListCard.js';
import { ListRow } from '../../components/ListRow.js';
import { Row } from '../../components/Row.js';
import { formatDraftProgress } from './draftProgress.js';

/** The unfinished welds other than the newest, which has the top of Home. */
export function OlderDrafts({ drafts, onDiscard }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      {drafts.map((draft) => {
        const title = formatJointTitle(draft);
        return (
          <ListRow key={draft.id} title={title} subtitle={formatDraftProgress(draft)}>
            <Row gap="xs">
              <IconButton
                icon="trash-can-outline"
                tone="textMuted"
                label={`Discard ${title}`}
                onPress={() => onDiscard(draft)}
              />
              <IconButton
                isFilled
                icon="play"
                label={`Resume ${title}`}
                onPress={() => navigation.navigate('Weld', { couponId: draft.id })}
              />
            </Row>
          </ListRow>
        );
      })}
    </ListCard>
  );
}
