import type {LanguageId} from '@core/content/languages';
import {openCSharpToolchain, openVisualBasicToolchain} from './dotnet';
import {openCppToolchain, openCToolchain} from './gcc';
import {
  openJavaScriptToolchain,
  openPhpToolchain,
  openPythonToolchain,
  openRubyToolchain,
} from './interpreters';
import {openJavaToolchain} from './java';
import {openPascalToolchain} from './pascal';
import type {Toolchain} from './toolchain';

const FACTORIES: Record<LanguageId, () => Toolchain | Promise<Toolchain>> = {
  c: openCToolchain,
  cpp: openCppToolchain,
  csharp: openCSharpToolchain,
  java: openJavaToolchain,
  python: openPythonToolchain,
  javascript: openJavaScriptToolchain,
  php: openPhpToolchain,
  pascal: openPascalToolchain,
  'visual-basic': openVisualBasicToolchain,
  ruby: openRubyToolchain,
};

/** Rejects when the language's tools are not installed. */
export async function openToolchain(language: LanguageId): Promise<Toolchain> {
  return FACTORIES[language]();
}
