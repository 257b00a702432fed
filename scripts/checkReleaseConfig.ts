// Xcode and Gradle run this before a release build. Xcode passes the associated domain.
import { validateReleaseConfig } from './native/releaseConfig';

try {
  validateReleaseConfig(process.env.ENVFILE || '.env', process.argv[2]);
} catch (error) {
  // Xcode lists a line with this prefix as a build error.
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
}
