import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {rowStyles} from '../../components/rowStyles';
import {Touchable} from '../../components/Touchable';

interface Props {
  isChecked: boolean;
  isDisabled: boolean;
  onChange: (isChecked: boolean) => void;
}

export function ConsentCheckbox({isChecked, isDisabled, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const title = t('feedback.consent.title');
  const description = t('feedback.consent.description');
  return (
    <Card>
      <Touchable
        role="checkbox"
        aria-label={title}
        aria-checked={isChecked}
        accessibilityHint={description}
        disabled={isDisabled}
        onPress={() => onChange(!isChecked)}
        style={rowStyles.row}>
        {isChecked ? (
          <Icon name="checkbox-marked" color="primaryText" />
        ) : (
          <Icon name="checkbox-blank-outline" />
        )}
        <View style={rowStyles.texts}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="footnote" color="secondaryText">
            {description}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
}
