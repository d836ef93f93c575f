import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GateCloser } from '../components/gate/GateCloser';
import { GateGuard } from '../components/gate/GateGuard';
import { RouteBoundary } from '../components/layout/RouteBoundary';
import { ClosetScreen } from '../screens/closet/ClosetScreen';
import { GameHistoryScreen } from '../screens/history/GameHistoryScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ParentHubScreen } from '../screens/hub/ParentHubScreen';
import { ImportGameScreen } from '../screens/import/ImportGameScreen';
import { LessonScreen } from '../screens/lesson/LessonScreen';
import { LevelScreen } from '../screens/level/LevelScreen';
import { GameOverScreen } from '../screens/liveGame/GameOverScreen';
import { LiveGameScreen } from '../screens/liveGame/LiveGameScreen';
import { ResignScreen } from '../screens/liveGame/ResignScreen';
import { MiniGameScreen } from '../screens/miniGames/MiniGameScreen';
import { MiniGamesScreen } from '../screens/miniGames/MiniGamesScreen';
import { AdventurePathScreen } from '../screens/path/AdventurePathScreen';
import { PlayScreen } from '../screens/play/PlayScreen';
import { ProfileEditorScreen } from '../screens/profiles/ProfileEditorScreen';
import { ProfilePickerScreen } from '../screens/profiles/ProfilePickerScreen';
import { ProfileSetupScreen } from '../screens/profiles/ProfileSetupScreen';
import { ProfilesScreen } from '../screens/profiles/ProfilesScreen';
import { ReplayScreen } from '../screens/replay/ReplayScreen';
import { WeeklyReportScreen } from '../screens/report/WeeklyReportScreen';
import { ResultScreen } from '../screens/result/ResultScreen';
import { ScanScoresheetScreen } from '../screens/scan/ScanScoresheetScreen';
import { SoundSettingsScreen } from '../screens/sound/SoundSettingsScreen';
import { useAppSelector } from '../store/hooks';
import { selectProfiles } from '../store/profilesSlice';
import type { RouteParams } from '../types/navigation';
import { useColors } from '../ui/theme';
import { ShareReceiver } from './ShareReceiver';

const Stack = createStackNavigator<RouteParams>();

const PROFILE_PICKER_STATE = { routes: [{ name: 'Home' }, { name: 'ProfilePicker' }] };

function renderUngatedRoute({ children }: { children: ReactElement }): ReactElement {
  return (
    <RouteBoundary>
      <GateCloser />
      {children}
    </RouteBoundary>
  );
}

function renderGatedRoute({ children }: { children: ReactElement }): ReactElement {
  return (
    <RouteBoundary>
      <GateGuard>{children}</GateGuard>
    </RouteBoundary>
  );
}

export function AppNavigator(): ReactElement {
  const colors = useColors();
  const profileCount = useAppSelector((state) => selectProfiles(state).length);
  const hasProfile = profileCount > 0;

  return (
    // The key unmounts every screen at once when the last profile is deleted.
    <NavigationContainer
      key={String(hasProfile)}
      initialState={profileCount > 1 ? PROFILE_PICKER_STATE : undefined}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }}
    >
      {/* An edge swipe would compete with dragging a piece, and could reveal a screen behind the gate. */}
      <Stack.Navigator
        screenLayout={renderUngatedRoute}
        screenOptions={{
          headerShown: false,
          animation: 'fade',
          gestureEnabled: false,
          cardStyle: styles.card,
        }}
      >
        {hasProfile ? (
          <>
            <Stack.Group>
              <Stack.Screen name='Home' component={HomeScreen} />
              <Stack.Screen name='ProfilePicker' component={ProfilePickerScreen} />
              <Stack.Screen name='Play' component={PlayScreen} />
              <Stack.Screen name='LiveGame' component={LiveGameScreen} />
              <Stack.Screen name='GameOver' component={GameOverScreen} />
              <Stack.Screen name='Replay' component={ReplayScreen} />
              <Stack.Screen name='AdventurePath' component={AdventurePathScreen} />
              <Stack.Screen name='Lesson' component={LessonScreen} />
              <Stack.Screen name='MiniGames' component={MiniGamesScreen} />
              <Stack.Screen name='MiniGame' component={MiniGameScreen} />
              <Stack.Screen name='Result' component={ResultScreen} />
              <Stack.Screen name='Closet' component={ClosetScreen} />
            </Stack.Group>
            <Stack.Group screenLayout={renderGatedRoute}>
              <Stack.Screen name='ParentHub' component={ParentHubScreen} />
              <Stack.Screen name='WeeklyReport' component={WeeklyReportScreen} />
              <Stack.Screen name='Level' component={LevelScreen} />
              <Stack.Screen name='Profiles' component={ProfilesScreen} />
              <Stack.Screen name='ProfileEditor' component={ProfileEditorScreen} />
              <Stack.Screen name='SoundSettings' component={SoundSettingsScreen} />
              <Stack.Screen name='GameHistory' component={GameHistoryScreen} />
              <Stack.Screen name='ImportGame' component={ImportGameScreen} />
              <Stack.Screen name='ScanScoresheet' component={ScanScoresheetScreen} />
              <Stack.Screen name='Resign' component={ResignScreen} />
            </Stack.Group>
          </>
        ) : (
          <Stack.Screen name='ProfileSetup' component={ProfileSetupScreen} />
        )}
      </Stack.Navigator>
      {hasProfile && <ShareReceiver />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
