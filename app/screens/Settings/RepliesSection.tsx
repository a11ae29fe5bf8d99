import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionRow} from '../../components/ActionRow';
import {Card} from '../../components/Card';
import {SectionTitle} from '../../components/SectionTitle';
import {ContextSizeRow} from './ContextSizeRow';
import {EngineLimitBanner} from './EngineLimitBanner';
import {ReplyLengthRow} from './ReplyLengthRow';

export function RepliesSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title={t('settings.replies')} />
      <EngineLimitBanner />
      <Card>
        <ReplyLengthRow />
        <ContextSizeRow />
        <ActionRow
          icon="tune-variant"
          title={t('settings.generation.title')}
          description={t('settings.generation.description')}
          hasChevron
          onPress={() => navigation.navigate('GenerationSettings')}
        />
      </Card>
    </>
  );
}
