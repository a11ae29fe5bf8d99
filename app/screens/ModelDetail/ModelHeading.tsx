import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {IconTile} from '../../components/IconTile';
import type {Model} from '../../domain/model';
import {useModelFitBadge} from '../../hooks/useModelFitBadge';
import {useAppSelector} from '../../redux/hooks';
import {selectModelFit} from '../../redux/selectors/modelSelectors';
import {SPACING} from '../../theme/tokens';

function useNote(model: Model): string | null {
  const {t} = useTranslation();
  const fit = useAppSelector(state => selectModelFit(state, model));
  if (fit !== null && fit !== 'fits') {
    return t(`models.detail.fitNotes.${fit}`);
  }
  return model.isActive ? t('models.detail.activeNote') : null;
}

export function ModelHeading({model}: {model: Model}): ReactElement {
  const {t} = useTranslation();
  const fitBadge = useModelFitBadge(model);
  const note = useNote(model);
  return (
    <View style={styles.heading}>
      <IconTile icon="cube-outline" size="large" />
      <AppText role="heading" variant="title" isCentered style={styles.name}>
        {model.name}
      </AppText>
      <View style={styles.badges}>
        {model.isActive && <Badge label={t('models.active')} tone="success" />}
        {model.state === 'installed' && !model.isActive && (
          <Badge label={t('models.status.installed')} tone="primary" />
        )}
        {fitBadge && <Badge {...fitBadge} />}
      </View>
      {note !== null && (
        <AppText variant="small" color="secondaryText" isCentered>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.xs},
  badges: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm},
  name: {alignSelf: 'stretch', marginTop: SPACING.xs},
});
