import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import {type ReactElement, useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useAppSelector} from '../redux/hooks';
import {AboutScreen} from '../screens/About/AboutScreen';
import {BackupScreen} from '../screens/Backup/BackupScreen';
import {ChatScreen} from '../screens/Chat/ChatScreen';
import {ChatMenuSheet} from '../screens/ChatMenu/ChatMenuSheet';
import {ConfirmFeedbackDialog} from '../screens/ConfirmFeedback/ConfirmFeedbackDialog';
import {ConversationListScreen} from '../screens/ConversationList/ConversationListScreen';
import {ConversationMenuSheet} from '../screens/ConversationMenu/ConversationMenuSheet';
import {DeleteConversationDialog} from '../screens/DeleteConversation/DeleteConversationDialog';
import {DeleteMessageDialog} from '../screens/DeleteMessage/DeleteMessageDialog';
import {DeleteModelDialog} from '../screens/DeleteModel/DeleteModelDialog';
import {EditSummarySheet} from '../screens/EditSummary/EditSummarySheet';
import {FeedbackSheet} from '../screens/Feedback/FeedbackSheet';
import {GenerationSettingsScreen} from '../screens/GenerationSettings/GenerationSettingsScreen';
import {LanguageMenuSheet} from '../screens/LanguageMenu/LanguageMenuSheet';
import {LicenceDetailScreen} from '../screens/LicenceDetail/LicenceDetailScreen';
import {LicencesScreen} from '../screens/Licences/LicencesScreen';
import {MessageMenuSheet} from '../screens/MessageMenu/MessageMenuSheet';
import {ModelDetailScreen} from '../screens/ModelDetail/ModelDetailScreen';
import {ModelsScreen} from '../screens/Models/ModelsScreen';
import {NetworkActivityScreen} from '../screens/NetworkActivity/NetworkActivityScreen';
import {RemoveSummaryDialog} from '../screens/RemoveSummary/RemoveSummaryDialog';
import {RenameConversationDialog} from '../screens/RenameConversation/RenameConversationDialog';
import {ResetSettingsDialog} from '../screens/ResetSettings/ResetSettingsDialog';
import {RewriteMenuSheet} from '../screens/RewriteMenu/RewriteMenuSheet';
import {SelectTextSheet} from '../screens/SelectText/SelectTextSheet';
import {SettingsScreen} from '../screens/Settings/SettingsScreen';
import {SummarySheet} from '../screens/Summary/SummarySheet';
import {WelcomeScreen} from '../screens/Welcome/WelcomeScreen';
import {useTheme} from '../theme/ThemeContext';
import {ANIMATION_DURATION_MS} from '../theme/tokens';
import type {RouteParams} from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: ANIMATION_DURATION_MS,
};

export function RootNavigator({initialState}: {initialState?: InitialState}): ReactElement {
  const {scheme, colors} = useTheme();
  const isMotionReduced = useReducedMotion();
  const disclaimerSeen = useAppSelector(state => state.settings.disclaimerSeen);
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return {...baseTheme, colors: {...baseTheme.colors, background: colors.background}};
  }, [scheme, colors]);

  return (
    <NavigationContainer theme={navigationTheme} initialState={initialState}>
      <Stack.Navigator
        screenOptions={{headerShown: false, animation: isMotionReduced ? 'fade' : 'default'}}>
        {disclaimerSeen ? (
          <Stack.Group>
            <Stack.Screen name="ConversationList" component={ConversationListScreen} />
            <Stack.Screen name="Chat" component={ChatScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="GenerationSettings" component={GenerationSettingsScreen} />
            <Stack.Screen name="NetworkActivity" component={NetworkActivityScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
            <Stack.Screen name="LicenceDetail" component={LicenceDetailScreen} />
            <Stack.Screen name="Models" component={ModelsScreen} />
            <Stack.Screen name="ModelDetail" component={ModelDetailScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
        <Stack.Group screenOptions={MODAL_OPTIONS}>
          <Stack.Screen name="ConversationMenu" component={ConversationMenuSheet} />
          <Stack.Screen name="RenameConversation" component={RenameConversationDialog} />
          <Stack.Screen name="DeleteConversation" component={DeleteConversationDialog} />
          <Stack.Screen name="ChatMenu" component={ChatMenuSheet} />
          <Stack.Screen name="MessageMenu" component={MessageMenuSheet} />
          <Stack.Screen name="DeleteMessage" component={DeleteMessageDialog} />
          <Stack.Screen name="SelectText" component={SelectTextSheet} />
          <Stack.Screen name="RewriteMenu" component={RewriteMenuSheet} />
          <Stack.Screen name="Summary" component={SummarySheet} />
          <Stack.Screen name="EditSummary" component={EditSummarySheet} />
          <Stack.Screen name="RemoveSummary" component={RemoveSummaryDialog} />
          <Stack.Screen name="Feedback" component={FeedbackSheet} />
          <Stack.Screen name="ConfirmFeedback" component={ConfirmFeedbackDialog} />
          <Stack.Screen name="LanguageMenu" component={LanguageMenuSheet} />
          <Stack.Screen name="ResetSettings" component={ResetSettingsDialog} />
          <Stack.Screen name="DeleteModel" component={DeleteModelDialog} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
