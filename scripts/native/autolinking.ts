import { runExpoTool } from './expo-cli';

interface AppleModule {
  packageName: string;
  modules: { class: string }[];
  appDelegateSubscribers: string[];
}

interface AndroidModule {
  packageName: string;
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

/** Returns the Swift class names that each linked Expo module registers, by package name. */
export function resolveAppleClasses(projectRoot: string): Map<string, string[]> {
  const { modules } = runAutolinking<{ modules: AppleModule[] }>('resolve', 'apple', projectRoot);
  return new Map(
    modules.map((module) => [
      module.packageName,
      [...module.modules.map((entry) => entry.class), ...module.appDelegateSubscribers],
    ]),
  );
}

/** Returns the qualified class names that each linked Expo module registers, by package name. */
export function resolveAndroidClasses(projectRoot: string): Map<string, string[]> {
  return new Map(
    resolveAndroidModules(projectRoot).map(({ packageName, projects = [] }) => [
      packageName,
      projects.flatMap((project) => project.modules.map((entry) => entry.classifier)),
    ]),
  );
}

/** Returns the Gradle project directory of each linked Expo module and React Native library. */
export function listAndroidLibraryDirectories(projectRoot: string): string[] {
  const expoProjects = resolveAndroidModules(projectRoot).flatMap(({ projects = [] }) => projects);
  const config = runAutolinking<ReactNativeConfig>('react-native-config', 'android', projectRoot);
  const reactNativeProjects = Object.values(config.dependencies).flatMap(
    ({ platforms }) => platforms.android ?? [],
  );
  return [...expoProjects, ...reactNativeProjects].map((project) => project.sourceDir);
}

function resolveAndroidModules(projectRoot: string): AndroidModule[] {
  return runAutolinking<{ modules: AndroidModule[] }>('resolve', 'android', projectRoot).modules;
}

function runAutolinking<Output>(command: string, platform: string, projectRoot: string): Output {
  const toolArguments = [command, '--platform', platform, '--json'];
  return JSON.parse(runExpoTool('expo-modules-autolinking', toolArguments, projectRoot));
}
