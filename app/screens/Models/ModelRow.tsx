import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {DownloadProgressBar} from '../../components/DownloadProgressBar';
import {Icon, type IconName} from '../../components/Icon';
import {SettingRow} from '../../components/SettingRow';
import {TextButton} from '../../components/TextButton';
import {Touchable} from '../../components/Touchable';
import type {Model, ModelState} from '../../domain/model';
import {getDownloadedFraction, isUnfinished, isVerifying} from '../../domain/models/download';
import {useFormatters} from '../../hooks/useFormatters';
import {useModelFitBadge} from '../../hooks/useModelFitBadge';
import {useAppDispatch} from '../../redux/hooks';
import {activateModel} from '../../redux/thunks/modelThunks';
import {SPACING} from '../../theme/tokens';

const STATE_ICONS: Record<ModelState, IconName> = {
  available: 'cloud-download-outline',
  downloading: 'tray-arrow-down',
  paused: 'pause',
  installed: 'cube-outline',
  failed: 'alert-circle-outline',
};
const ICON_TILE_WIDTH = 34;
const TEXT_INSET = SPACING.lg + ICON_TILE_WIDTH + SPACING.md;

function useDescription(model: Model): string {
  const {t} = useTranslation();
  const {formatBytes, formatPercent} = useFormatters();

  function getStatusText(): string {
    if (isVerifying(model)) {
      return t('models.status.verifying');
    }
    switch (model.state) {
      case 'downloading':
      case 'paused':
        return `${t(`models.status.${model.state}`)}, ${formatPercent(getDownloadedFraction(model))}`;
      case 'failed':
        return t('models.status.failed');
      case 'installed':
        return model.url === null
          ? t(`models.sources.${model.source}`)
          : t('models.status.installed');
      case 'available':
        return t(`models.sources.${model.source}`);
    }
  }

  return [formatBytes(model.sizeBytes), model.quantisation, getStatusText()].join(' · ');
}

export function ModelRow({model}: {model: Model}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const description = useDescription(model);
  const fitBadge = useModelFitBadge(model);
  const shownFitBadge =
    model.state === 'available' || model.state === 'installed' ? fitBadge : null;
  const activeLabel = model.isActive ? t('models.active') : null;
  return (
    <View>
      <Touchable
        role="button"
        aria-label={[model.name, activeLabel, description, shownFitBadge?.label]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('ModelDetail', {modelId: model.id})}>
        <SettingRow
          icon={STATE_ICONS[model.state]}
          tone={model.state === 'failed' ? 'error' : 'primary'}
          title={model.name}
          description={description}
          badge={activeLabel !== null && <Badge label={activeLabel} tone="success" />}
          accessory={<Icon name="chevron-right" />}
        />
        {shownFitBadge && (
          <View style={styles.fit}>
            <Badge {...shownFitBadge} />
          </View>
        )}
        {isUnfinished(model) && (
          <View aria-hidden style={styles.progress}>
            <DownloadProgressBar model={model} />
          </View>
        )}
      </Touchable>
      {model.state === 'installed' && !model.isActive && (
        <View style={styles.action}>
          <TextButton
            label={t('models.setActive')}
            accessibilityLabel={t('models.setNamedActive', {name: model.name})}
            onPress={() => dispatch(activateModel(model.id))}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {marginLeft: TEXT_INSET, marginRight: SPACING.lg, marginBottom: SPACING.lg},
  // The negative margins offset the padding of the row and of the button.
  fit: {
    alignItems: 'flex-start',
    marginLeft: TEXT_INSET,
    marginRight: SPACING.lg,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.md,
  },
  action: {alignSelf: 'flex-start', marginLeft: TEXT_INSET - SPACING.sm, marginTop: -SPACING.lg},
});
