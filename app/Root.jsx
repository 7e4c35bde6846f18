import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { loadAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import DialogHost from "./components/ui/DialogHost";
import DoubleTapGuard from "./components/ui/DoubleTapGuard";
import useBrowserBack from "./hooks/useBrowserBack";
import styles from "./Root.styles";
import CameraScreen from "./screens/CameraScreen";
import CompareScreen from "./screens/CompareScreen";
import ProjectFormScreen from "./screens/ProjectFormScreen";
import ProjectScreen from "./screens/ProjectScreen";
import ProjectsScreen from "./screens/ProjectsScreen";
import SettingsScreen from "./screens/SettingsScreen";
import TrimScreen from "./screens/TrimScreen";
import UpgradeScreen from "./screens/UpgradeScreen";
import VideoScreen from "./screens/VideoScreen";
import { startUp } from "./stores/startup";
import { colors } from "./theme";

const Stack = createNativeStackNavigator();
const FONTS = {
  "Inter-Regular": Inter_400Regular,
  "Inter-SemiBold": Inter_600SemiBold,
  ...Ionicons.font,
};
const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.ground,
    primary: colors.accent,
  },
};
const TAB_TITLE = { formatter: () => "Rephotography Camera" };
// The back swipe would steal a drag that starts at the edge.
const OWNS_TOUCHES = { gestureEnabled: false };

SplashScreen.preventAutoHideAsync();

export default function Root() {
  const [isReady, setReady] = useState(false);
  const navigationRef = useNavigationContainerRef();
  useBrowserBack(navigationRef);
  useEffect(() => {
    Promise.allSettled([loadAsync(FONTS), startUp()]).then(() =>
      setReady(true),
    );
  }, []);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      {isReady && (
        <SafeAreaProvider>
          <NavigationContainer
            ref={navigationRef}
            theme={THEME}
            documentTitle={TAB_TITLE}
            onReady={SplashScreen.hide}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Projects" component={ProjectsScreen} />
              <Stack.Screen name="ProjectForm" component={ProjectFormScreen} />
              <Stack.Screen
                name="Trim"
                component={TrimScreen}
                options={OWNS_TOUCHES}
              />
              <Stack.Screen name="Project" component={ProjectScreen} />
              <Stack.Screen
                name="Camera"
                component={CameraScreen}
                options={OWNS_TOUCHES}
              />
              <Stack.Screen
                name="Compare"
                component={CompareScreen}
                options={OWNS_TOUCHES}
              />
              <Stack.Screen name="Video" component={VideoScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Screen
                name="Upgrade"
                component={UpgradeScreen}
                options={{ animation: "slide_from_bottom" }}
              />
            </Stack.Navigator>
          </NavigationContainer>
          <DoubleTapGuard />
          <DialogHost />
        </SafeAreaProvider>
      )}
    </GestureHandlerRootView>
  );
}
