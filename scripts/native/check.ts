import { checkAutolinking } from './autolinking';
import { checkKotlinSyntax } from './kotlinSyntax';
import { checkPrebuild } from './prebuild';
import { checkSwiftSyntax } from './swiftSyntax';

/** Returns one message per problem. */
type NativeCheck = () => string[] | Promise<string[]>;

const CHECKS: Record<string, NativeCheck> = {
  'Kotlin syntax': checkKotlinSyntax,
  'Swift syntax': checkSwiftSyntax,
  Prebuild: checkPrebuild,
  Autolinking: checkAutolinking,
};

async function collectProblems(check: NativeCheck): Promise<string[]> {
  try {
    return await check();
  } catch (error) {
    return [String(error)];
  }
}

async function runChecks(): Promise<void> {
  for (const [name, check] of Object.entries(CHECKS)) {
    const problems = await collectProblems(check);
    console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${name}`);
    problems.forEach((problem) => console.error(problem));
    if (problems.length > 0) process.exitCode = 1;
  }
}

void runChecks();
