import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {listLicensedPackages} from '../../domain/licences';
import {useBottomInset} from '../../hooks/useBottomInset';
import type {ScreenProps} from '../../navigation/routes';
import {SPACING} from '../../theme/tokens';
import {LicenceRow} from './LicenceRow';

export function LicencesScreen({navigation}: ScreenProps<'Licences'>): ReactElement {
  const {t} = useTranslation();
  const paddingBottom = useBottomInset();
  const packages = listLicensedPackages();
  return (
    <Screen>
      <ScreenHeader title={t('about.licences.title')} />
      <FlashList
        data={packages}
        keyExtractor={({name}) => name}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingTop: SPACING.xs,
          paddingBottom,
        }}
        renderItem={({item: {name, licence}, index}) => (
          <LicenceRow
            name={name}
            licence={licence}
            isFirst={index === 0}
            isLast={index === packages.length - 1}
            onPress={() => navigation.navigate('LicenceDetail', {packageName: name})}
          />
        )}
      />
    </Screen>
  );
}
