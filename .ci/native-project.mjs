import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import configPlugins from 'expo/config-plugins.js';

const PROJECT_ROOT = path.dirname(import.meta.dirname);
const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'package.json',
  'plugins',
  'react-native.config.js',
  'widgets',
];
const MANIFEST_PATH = 'src/main/AndroidManifest.xml';

/** The iOS and Android projects, generated in a temporary directory without either SDK. */
export class NativeProject {
  directory = fs.mkdtempSync(path.join(tmpdir(), 'twinleaf-prebuild-'));

  /** `settings` are the only build settings in the environment. `files` maps names to contents. */
  constructor({ settings = {}, files = {} } = {}) {
    this.settings = settings;
    for (const name of PREBUILD_INPUTS) {
      fs.cpSync(path.join(PROJECT_ROOT, name), this.getPath(name), { recursive: true });
    }
    fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), this.getPath('node_modules'));
    for (const [name, text] of Object.entries(files)) fs.writeFileSync(this.getPath(name), text);
    this.runTool('expo', ['prebuild', '--no-install']);
  }

  removeDirectory() {
    fs.rmSync(this.directory, { recursive: true });
  }

  getPath(relativePath) {
    return path.join(this.directory, relativePath);
  }

  readFile(relativePath) {
    return fs.readFileSync(this.getPath(relativePath), 'utf8');
  }

  runTool(name, toolArguments) {
    return execFileSync(this.getPath(`node_modules/.bin/${name}`), toolArguments, {
      cwd: this.directory,
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        CI: 'true',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...this.settings,
      },
    });
  }

  runAutolinking(command, platform) {
    return JSON.parse(
      this.runTool('expo-modules-autolinking', [command, '--platform', platform, '--json']),
    );
  }

  listLinkedLibraries(platform) {
    return Object.values(this.runAutolinking('react-native-config', platform).dependencies);
  }

  listIosResources(targetName) {
    const xcodeProject = configPlugins.IOSConfig.XcodeUtils.getPbxproj(this.directory);
    const phases = xcodeProject.hash.project.objects.PBXResourcesBuildPhase;
    return xcodeProject
      .pbxTargetByName(targetName)
      .buildPhases.flatMap(({ value }) => phases[value]?.files ?? [])
      .map(({ comment }) => comment.replace(' in Resources', ''));
  }

  async readAndroidManifest(moduleDirectory = this.getPath('android/app')) {
    const manifestPath = path.join(moduleDirectory, MANIFEST_PATH);
    if (!fs.existsSync(manifestPath)) return {};
    return (await configPlugins.XML.readXMLAsync({ path: manifestPath })).manifest;
  }

  /** Merges the app's and the linked libraries' permissions as Gradle does, Maven packages aside. */
  async listAndroidPermissions() {
    const expoProjects = this.runAutolinking('resolve', 'android').modules.flatMap(
      ({ projects }) => projects ?? [],
    );
    const libraryProjects = this.listLinkedLibraries('android').map(
      ({ platforms }) => platforms.android,
    );
    const manifests = await Promise.all([
      this.readAndroidManifest(),
      ...[...expoProjects, ...libraryProjects].map(({ sourceDir }) =>
        this.readAndroidManifest(sourceDir),
      ),
    ]);
    const elements = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
    const names = new Set(elements.map(({ $ }) => $['android:name']));
    for (const { $ } of elements) if ($['tools:node'] === 'remove') names.delete($['android:name']);
    return [...names].sort();
  }
}
