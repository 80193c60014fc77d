import {findExecutable, getFileFingerprint} from '../executables';
import {createCompiler, type Toolchain} from './toolchain';

const FLAGS = [
  // No banner; print only errors and warnings; warnings are errors.
  ...['-l-', '-v0ew', '-Sew'],
  // Generics.Collections itself raises 4046 in each TDictionary specialization.
  '-vm4046',
  // Range, overflow and I/O checks, assertions, and line numbers in traces.
  ...['-Cr', '-Co', '-Ci', '-Sa', '-gl'],
];

export function openPascalToolchain(): Toolchain {
  const executable = findExecutable('fpc');
  return {
    fingerprint: getFileFingerprint(executable),
    compile: createCompiler(() => [{executable, args: [...FLAGS, 'main.pas']}]),
    command: {executable: './main', args: []},
  };
}
