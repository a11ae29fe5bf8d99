import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconTile} from '../../components/IconTile';
import {Logo} from '../../components/Logo';
import {Touchable} from '../../components/Touchable';
import type {Draft} from '../../domain/conversation';
import {useAppDispatch} from '../../redux/hooks';
import {updateDraft} from '../../redux/thunks/composerThunks';
import {createThemedStyles} from '../../theme/createThemedStyles';
import {RADII, SPACING} from '../../theme/tokens';

const STARTERS = [
  {name: 'write', icon: 'pencil-outline'},
  {name: 'rewrite', icon: 'auto-fix'},
  {name: 'brainstorm', icon: 'lightbulb-outline'},
  {name: 'ask', icon: 'help-circle-outline'},
] as const;

/** Above this system font scale, a card's title is wider than half of a small screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.25;

type StarterName = (typeof STARTERS)[number]['name'];

interface Props {
  conversationId: string;
  onStart: () => void;
}

/** The content of an empty chat. Each card begins the draft, and keeps what the user has typed. */
export function Starters({conversationId, onStart}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const hasOneColumn = useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;

  function getPrefix(name: StarterName): string {
    return name === 'rewrite' ? '' : t(`chat.start.${name}.prefix`);
  }

  function createDraft(name: StarterName, text: string): Draft {
    const prefixes = STARTERS.map(starter => getPrefix(starter.name));
    const previousPrefix = prefixes.find(prefix => prefix !== '' && text.startsWith(prefix)) ?? '';
    return {
      text: getPrefix(name) + text.slice(previousPrefix.length),
      rewriteAction: name === 'rewrite' ? 'correct' : null,
    };
  }

  function startDraft(name: StarterName): void {
    dispatch(updateDraft(conversationId, ({text}) => createDraft(name, text)));
    onStart();
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.container}>
      <Logo size={56} />
      <AppText role="heading" variant="title" isCentered>
        {t('chat.start.title')}
      </AppText>
      <View style={styles.grid}>
        {STARTERS.map(({name, icon}) => (
          <Touchable
            key={name}
            role="button"
            aria-label={t(`chat.start.${name}.title`)}
            accessibilityHint={t(`chat.start.${name}.description`)}
            onPress={() => startDraft(name)}
            style={[styles.card, hasOneColumn && styles.wideCard]}>
            <IconTile icon={icon} />
            <View>
              <AppText variant="label">{t(`chat.start.${name}.title`)}</AppText>
              <AppText variant="small" color="secondaryText">
                {t(`chat.start.${name}.description`)}
              </AppText>
            </View>
          </Touchable>
        ))}
      </View>
      <AppText variant="caption" color="secondaryText" isCentered>
        {t('chat.start.disclaimer')}
      </AppText>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
  },
  grid: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.md,
    marginTop: SPACING.sm,
  },
  wideCard: {flexBasis: '100%'},
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
