import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT, runExpoCommand } from '../expoCommand';
import { listModuleSources, listPatchedSources } from './projectFiles';

type NativePlatform = 'android' | 'apple';

interface LinkedModule {
  packageName: string;
  /** Android only. */
  projects?: { sourceDir: string; modules: { classifier: string }[] }[];
  /** Apple only. */
  modules?: { class: string }[];
}

interface Resolution {
  modules: LinkedModule[];
  configuration?: { buildFromSource?: string[] };
}

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } } }>;
}

const SOURCE_EXTENSIONS = { android: '.kt', apple: '.swift' } as const;

function runAutolinking<Output>(command: string, platform: NativePlatform): Output {
  const commandArguments = [command, '--platform', platform, '--json'];
  return JSON.parse(runExpoCommand('autolinking', commandArguments, PROJECT_ROOT)) as Output;
}

/** Returns the source directory of every library project that Gradle links into the app. */
export function listAndroidLibraryDirectories(): string[] {
  const { modules } = runAutolinking<Resolution>('resolve', 'android');
  const config = runAutolinking<ReactNativeConfig>('react-native-config', 'android');
  return [
    path.join(config.reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects = [] }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(config.dependencies).flatMap(
      ({ platforms }) => platforms.android?.sourceDir ?? [],
    ),
  ];
}

/** Returns the local `Module` subclasses; Kotlin names include their package. */
function listDeclaredClasses(platform: NativePlatform): string[] {
  return listModuleSources(SOURCE_EXTENSIONS[platform]).flatMap((file) => {
    const source = readFileSync(file, 'utf8');
    const className = /class (\w+) ?: Module\b/.exec(source)?.[1];
    const packageName = /^package (\S+)/m.exec(source)?.[1];
    if (!className) return [];
    return packageName ? `${packageName}.${className}` : className;
  });
}

function listLinkedClasses({ projects = [], modules = [] }: LinkedModule): string[] {
  return [
    ...projects.flatMap((project) => project.modules.map(({ classifier }) => classifier)),
    ...modules.map((module) => module.class),
  ];
}

function listPatchedPackages(platform: NativePlatform): string[] {
  const names = listPatchedSources(SOURCE_EXTENSIONS[platform]).flatMap((file) =>
    path.relative(path.join(PROJECT_ROOT, 'node_modules'), file).split(path.sep, 1),
  );
  return [...new Set(names)];
}

function checkPlatform(platform: NativePlatform): string[] {
  const { modules, configuration } = runAutolinking<Resolution>('resolve', platform);
  const linkedClasses = modules.flatMap(listLinkedClasses);
  return [
    ...listDeclaredClasses(platform)
      .filter((className) => !linkedClasses.includes(className))
      .map((className) => `${platform}: autolinking does not register ${className}.`),
    // Expo links a precompiled binary, without the patch, unless the package is listed.
    ...listPatchedPackages(platform)
      .filter((packageName) => !configuration?.buildFromSource?.includes(packageName))
      .map((packageName) => `${platform}: ${packageName} is patched but not in buildFromSource.`),
  ];
}

export function checkAutolinking(): string[] {
  return [...checkPlatform('android'), ...checkPlatform('apple')];
}
