import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Logo} from '../../components/Logo';
import {MistakesNoticeRow} from '../../components/MistakesNoticeRow';
import {Screen} from '../../components/Screen';
import {SettingRow} from '../../components/SettingRow';
import {useBottomInset} from '../../hooks/useBottomInset';
import {useAppDispatch} from '../../redux/hooks';
import {changeSettings} from '../../redux/thunks/settingsThunks';
import {SPACING} from '../../theme/tokens';

export function WelcomeScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomInset();
  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.column, {paddingBottom}]}>
        <View style={styles.content}>
          <View style={styles.logo}>
            <Logo size={80} />
          </View>
          <View style={styles.introduction}>
            <AppText role="heading" variant="display" isCentered>
              {t('about.welcome.title')}
            </AppText>
            <AppText color="secondaryText" isCentered>
              {t('about.welcome.description')}
            </AppText>
          </View>
          <Card>
            <SettingRow
              icon="shield-check-outline"
              title={t('about.welcome.private.title')}
              description={t('about.welcome.private.description')}
            />
            <SettingRow
              icon="airplane"
              title={t('about.welcome.offline.title')}
              description={t('about.welcome.offline.description')}
            />
            <MistakesNoticeRow />
          </Card>
        </View>
        {/* The button scrolls with the notice, so that it cannot cover it on a small screen. */}
        <Button
          label={t('about.welcome.start')}
          onPress={() => dispatch(changeSettings({disclaimerSeen: true}))}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 480,
    paddingHorizontal: SPACING.xl,
  },
  content: {flexGrow: 1, justifyContent: 'center', gap: SPACING.xl, paddingBottom: SPACING.md},
  logo: {alignItems: 'center'},
  introduction: {gap: SPACING.md},
});
