/** Checks the native projects as far as that is possible without their SDKs. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { z } from 'zod';
import packageJson from '../package.json';

const ANDROID_DIRECTORY = 'android/app/src/main';
const IOS_DIRECTORY = 'ios/Belegklar';
const XCODE_PROJECT_PATH = 'ios/Belegklar.xcodeproj/project.pbxproj';

const autolinkingSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.record(z.string(), z.unknown()) }),
  ),
});

function checkCondition(isMet: boolean, failureMessage: string): void {
  if (!isMet) {
    console.error(failureMessage);
    process.exitCode = 1;
  }
}

function runReactNativeCli(...cliArguments: string[]): string {
  return execFileSync('npx', ['react-native', ...cliArguments], {
    encoding: 'utf8',
  });
}

function findPaths(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { encoding: 'utf8', recursive: true })
    .map(relativePath => path.join(directory, relativePath))
    .filter(filePath => pattern.test(filePath));
}

/** Concatenates the files without whitespace, so that formatting is irrelevant. */
function readCompactText(...filePaths: string[]): string {
  return filePaths
    .map(filePath => readFileSync(filePath, 'utf8').replace(/\s/g, ''))
    .join('');
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(path.join('node_modules', packageName)).some(
    entryName => entryName === 'android' || entryName.endsWith('.podspec'),
  );
}

function checkAutolinking(): void {
  const { dependencies } = autolinkingSchema.parse(
    JSON.parse(runReactNativeCli('config')),
  );
  const packageNames = Object.keys(packageJson.dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const packageName of packageNames) {
    for (const platform of ['android', 'ios']) {
      checkCondition(
        Boolean(dependencies[packageName]?.platforms[platform]),
        `${packageName} is not autolinked on ${platform}`,
      );
    }
  }
}

function checkAndroidModule(name: string, codegenDirectory: string): void {
  const spec = readCompactText(
    ...findPaths(codegenDirectory, new RegExp(`/${name}Spec\\.java$`)),
  );
  const sources = readCompactText(...findPaths(ANDROID_DIRECTORY, /\.kt$/));
  const methodNames = spec.match(/(?<=publicabstractvoid)\w+/g) ?? [];

  checkCondition(methodNames.length > 0, `${name} has no generated Java spec`);
  checkCondition(
    sources.includes(`${name}Spec.NAME->`),
    `${name} is not registered in BelegklarPackage.kt`,
  );
  for (const methodName of methodNames) {
    checkCondition(
      sources.includes(`overridefun${methodName}(`),
      `${name}.${methodName} has no Kotlin implementation`,
    );
  }
}

function checkIosModule(name: string, codegenDirectory: string): void {
  const generatedCode = readCompactText(
    ...findPaths(
      codegenDirectory,
      /\/ios\/.*\/(BelegklarSpecs\.h|RCTModuleProviders\.mm)$/,
    ),
  );
  const source = readCompactText(
    ...findPaths(IOS_DIRECTORY, new RegExp(`/RCT${name}\\.mm$`)),
  );
  const protocol = new RegExp(`@protocol${name}Spec<.*?@end`).exec(
    generatedCode,
  );
  const signatures = protocol?.[0].match(/-\(void\)[^;]+/g) ?? [];

  checkCondition(signatures.length > 0, `${name} has no generated protocol`);
  checkCondition(
    generatedCode.includes(`@"${name}":@"RCT${name}"`),
    `${name} is missing from codegenConfig.ios.modulesProvider`,
  );
  for (const signature of signatures) {
    checkCondition(
      source.includes(`${signature}{`),
      `RCT${name}.mm does not implement ${signature}`,
    );
  }
}

function checkTurboModules(): void {
  const codegenDirectory = mkdtempSync(path.join(tmpdir(), 'codegen-'));
  try {
    runReactNativeCli('codegen', '--outputPath', codegenDirectory);
    for (const fileName of readdirSync('src/platform/specs')) {
      const moduleName = path.parse(fileName).name;
      checkAndroidModule(moduleName, codegenDirectory);
      checkIosModule(moduleName, codegenDirectory);
    }
  } finally {
    rmSync(codegenDirectory, { recursive: true, force: true });
  }
}

function checkBuildPhase(phaseName: string, filePaths: string[]): void {
  const project = readCompactText(XCODE_PROJECT_PATH).replaceAll('"', '');
  const phasePattern = new RegExp(`isa=PBX${phaseName}BuildPhase;[^}]*`);
  const phase = phasePattern.exec(project)?.[0] ?? '';
  for (const filePath of filePaths) {
    checkCondition(
      project.includes(`path=${path.relative('ios', filePath)};`) &&
        phase.includes(`/*${path.basename(filePath)}in${phaseName}*/`),
      `${filePath} is not in the Xcode target's ${phaseName} build phase`,
    );
  }
}

function checkXcodeProject(): void {
  const fontPaths = findPaths('assets/fonts', /\.ttf$/);
  checkBuildPhase('Sources', findPaths(IOS_DIRECTORY, /\.(m|mm|swift)$/));
  checkBuildPhase('Resources', [
    ...findPaths(IOS_DIRECTORY, /\.(storyboard|strings|xcassets|xcprivacy)$/),
    ...fontPaths,
  ]);

  const infoPlist = readCompactText(`${IOS_DIRECTORY}/Info.plist`);
  for (const fontPath of fontPaths) {
    checkCondition(
      infoPlist.includes(`<string>${path.basename(fontPath)}</string>`),
      `${fontPath} is missing from UIAppFonts in Info.plist`,
    );
  }
}

/** Gradle compiles every file it finds, so a file needs only a reference. */
function checkAndroidProject(): void {
  const sourcePaths = [
    ...findPaths(ANDROID_DIRECTORY, /\.(kt|xml)$/),
    ...findPaths('src/platform', /\.ts$/),
  ];
  const namedPaths = findPaths(
    ANDROID_DIRECTORY,
    /\.kt$|\/res\/(?!values).+\/.+$/,
  );
  for (const filePath of namedPaths) {
    const otherPaths = sourcePaths.filter(otherPath => otherPath !== filePath);
    checkCondition(
      readCompactText(...otherPaths).includes(path.parse(filePath).name),
      `No other file refers to ${filePath}`,
    );
  }
}

checkAutolinking();
checkTurboModules();
checkXcodeProject();
checkAndroidProject();
