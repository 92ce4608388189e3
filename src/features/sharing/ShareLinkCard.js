import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../common/theme/theme.js';
import { Card } from '../../components/Card.js';
import { Icon } from '../../components/Icon.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useServices } from '../../hooks/useServices.js';

export function ShareLinkCard({ url }) {
  const { clipboard } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  async function copyLink() {
    await clipboard.setText(url);
    setIsCopied(true);
  }

  return (
    <Card style={styles.card}>
      <Row>
        <Icon name="check-circle" tone="success" />
        <Text variant="title">{isCopied ? 'Link copied' : 'Your link is ready'}</Text>
      </Row>
      <Row gap="xs" style={styles.linkBox}>
        <Text variant="caption" tone="info" numberOfLines={1} style={styles.link}>
          {url}
        </Text>
        <IconButton icon="content-copy" tone="textMuted" label="Copy link" onPress={copyLink} />
      </Row>
      <Text variant="caption" tone="textMuted">
        Anyone with it can turn, cut and inspect this weld. It says nothing about you.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  linkBox: { paddingLeft: spacing.md, borderRadius: radii.control, backgroundColor: colors.background },
  link: { flex: 1 },
});
