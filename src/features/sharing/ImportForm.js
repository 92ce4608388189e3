import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, MAX_FONT_SCALE, radii, spacing } from '../../common/theme/theme.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { IconList } from '../../components/IconList.js';
import { Notice } from '../../components/Notice.js';
import { Row } from '../../components/Row.js';
import { Text } from '../../components/Text.js';
import { useServices } from '../../hooks/useServices.js';
import { getFailureCause } from './failureCauses.js';

const LINK_HEADING = {
  icon: 'link-variant',
  title: 'From a link',
  text: 'Paste the link, or the whole message.',
};
const FILE_HEADING = {
  icon: 'file-outline',
  title: 'From a file',
  text: 'A .hoodtime file needs no connection.',
};

/** The link's field and buttons come first, so that they stay above the keyboard. */
export function ImportForm({ text, error, onChangeText, onOpenLink, onChooseFile }) {
  const { clipboard } = useServices();
  return (
    <>
      {error && <Notice tone="error" title="Nothing was imported" message={getFailureCause(error)} />}
      <Card style={styles.card}>
        <IconList items={[LINK_HEADING]} />
        <TextInput
          mode="outlined"
          aria-label="Coupon link"
          placeholder="https://"
          value={text}
          onChangeText={onChangeText}
          onSubmitEditing={onOpenLink}
          inputMode="url"
          enterKeyHint="go"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          outlineColor={colors.steel}
          outlineStyle={styles.inputOutline}
        />
        <Row>
          <Button
            label="Paste"
            onPress={async () => onChangeText(await clipboard.getText())}
            style={styles.button}
          />
          <Button variant="primary" label="Open link" onPress={onOpenLink} style={styles.button} />
        </Row>
      </Card>
      <Card style={styles.card}>
        <IconList items={[FILE_HEADING]} />
        <Button label="Choose a file" onPress={onChooseFile} />
      </Card>
      <Text variant="caption" tone="textMuted" align="center">
        Received coupons never count toward your records.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  inputOutline: { borderRadius: radii.control },
  button: { flex: 1 },
});
