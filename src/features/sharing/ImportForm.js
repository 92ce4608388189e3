import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { colors, MAX_FONT_SCALE, radii, spacing } from '../../common/theme/theme.js';
import { Button } from '../../components/Button.js';
import { ButtonRow } from '../../components/ButtonRow.js';
import { Card } from '../../components/Card.js';
import { CouponImage } from '../../components/coupon/CouponImage.js';
import { Hero } from '../../components/Hero.js';
import { IconList } from '../../components/IconList.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { useServices } from '../../hooks/useServices.js';
import { getFailureCause } from './failureCauses.js';

const LINK_HEADING = {
  icon: 'link-variant',
  title: 'From a link',
  text: 'Paste the link or its message.',
};
const FILE_HEADING = {
  icon: 'file-outline',
  title: 'From a file',
  text: 'A .hoodtime file opens offline.',
};

/** The picture gives up its height to the keyboard, so that the link's field and buttons stay above it. */
export function ImportForm({ text, error, onChangeText, onOpenLink, onChooseFile }) {
  const { clipboard } = useServices();
  const isShortScreen = useIsShortScreen();
  return (
    <>
      {!isShortScreen && (
        <Hero
          picture={<CouponImage />}
          headline="Another welder's bead."
          accentHeadline="Yours to cut open."
        />
      )}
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
        <ButtonRow>
          <Button label="Paste" onPress={async () => onChangeText(await clipboard.getText())} />
          <Button variant="primary" label="Open link" onPress={onOpenLink} />
        </ButtonRow>
      </Card>
      <Card style={styles.card}>
        <IconList items={[FILE_HEADING]} />
        <Button label="Choose a file" onPress={onChooseFile} />
      </Card>
      <Text variant="caption" tone="textMuted" align="center">
        Received coupons don&apos;t count toward your records.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  inputOutline: { borderRadius: radii.control },
});
