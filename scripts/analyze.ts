// Analyses each sensor message of a JSON Lines file with the app's engine. See docs/parameters.md.
import { readFileSync } from 'node:fs';
import { analyzeJsonLines } from './analyzeJsonLines';

function analyzeFile(inputPath: string | undefined): void {
  if (!inputPath) throw new Error('Usage: npm run analyze -- FILE');
  const results = analyzeJsonLines(readFileSync(inputPath, 'utf8'));
  if (results.length === 0) throw new Error(`${inputPath} is empty`);
  for (const result of results) console.log(JSON.stringify(result));
  const errorCount = results.filter((result) => 'error' in result).length;
  if (errorCount > 0) console.error(`${errorCount} of ${results.length} lines have an error`);
}

try {
  analyzeFile(process.argv[2]);
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
