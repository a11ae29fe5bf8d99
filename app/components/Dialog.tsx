import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useBottomInset} from '../hooks/useBottomInset';
import {useDismiss} from '../hooks/useDismiss';
import {createThemedStyles} from '../theme/createThemedStyles';
import {RADII, SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {ModalLayer} from './ModalLayer';

interface Props {
  icon: IconName;
  title: string;
  description?: string;
  confirmLabel: string;
  /** Does not close the dialog; call useDismiss's function when the action is done. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  /** An input between the text and the buttons. */
  children?: ReactNode;
}

/** The content of a transparentModal route that asks for a confirmation. */
export function Dialog({
  icon,
  title,
  description,
  confirmLabel,
  onConfirm,
  isDestructive,
  isConfirmDisabled,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const dismiss = useDismiss();
  const marginBottom = useBottomInset();
  return (
    <ModalLayer alignment="center" onDismiss={dismiss} keepsKeyboard={children !== undefined}>
      <View role="dialog" aria-label={title} style={[styles.card, {marginBottom}]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          <View style={styles.heading}>
            <IconTile icon={icon} size="medium" tone={isDestructive ? 'error' : 'primary'} />
            <AppText role="heading" variant="title" isCentered style={styles.text}>
              {title}
            </AppText>
            {description !== undefined && (
              <AppText color="secondaryText" isCentered style={styles.text}>
                {description}
              </AppText>
            )}
          </View>
          {children}
          <ButtonRow>
            <Button label={t('common.cancel')} variant="tinted" onPress={dismiss} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              isDisabled={isConfirmDisabled}
              onPress={onConfirm}
            />
          </ButtonRow>
        </ScrollView>
      </View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    flexShrink: 1,
    width: '88%',
    maxWidth: 380,
    borderRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  content: {gap: SPACING.xl, padding: SPACING.xl},
  heading: {alignItems: 'center', gap: SPACING.md},
  text: {alignSelf: 'stretch'},
}));
