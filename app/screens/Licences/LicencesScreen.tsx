import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardList} from '../../components/CardList';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {listLicensedPackages} from '../../domain/licences';
import {useBottomInset} from '../../hooks/useBottomInset';
import type {ScreenProps} from '../../navigation/routes';
import {LicenceRow} from './LicenceRow';

export function LicencesScreen({navigation}: ScreenProps<'Licences'>): ReactElement {
  const {t} = useTranslation();
  const paddingBottom = useBottomInset();
  const items = listLicensedPackages().map(({name, licence}) => ({id: name, name, licence}));
  return (
    <Screen>
      <ScreenHeader title={t('about.licences.title')} />
      <CardList
        sections={[{items}]}
        paddingBottom={paddingBottom}
        renderRow={({name, licence}) => (
          <LicenceRow
            name={name}
            licence={licence}
            onPress={() => navigation.navigate('LicenceDetail', {packageName: name})}
          />
        )}
      />
    </Screen>
  );
}
