import { getFixturePath } from '../../test/fixtures/readFixture';
import { runExtractBillCommand } from './extractBillCommand';

async function runCommand(...fixturePaths: string[]) {
  const outputLines: string[] = [];
  const errorLines: string[] = [];
  jest.spyOn(console, 'log').mockImplementation((line: string) => {
    outputLines.push(line);
  });
  jest.spyOn(console, 'error').mockImplementation((line: string) => {
    errorLines.push(line);
  });
  await runExtractBillCommand(fixturePaths.map(getFixturePath));
  return { outputLines, errorLines, exitCode: process.exitCode };
}

afterEach(() => {
  jest.restoreAllMocks();
  process.exitCode = undefined;
});

describe('runExtractBillCommand', () => {
  it('prints null for each value that is not found', async () => {
    const { outputLines } = await runCommand('inputs/image-only.pdf');

    expect(outputLines).toEqual([
      '{"fileName":"image-only.pdf","amountCents":null,"billDate":null,"invoiceNumber":null,"dueDate":null,"iban":null,"provider":null}',
    ]);
  });

  it('continues after a refused file', async () => {
    const { outputLines } = await runCommand(
      'inputs/truncated.pdf',
      'bills/gp-goae.pdf',
    );

    expect(outputLines).toEqual([
      expect.stringContaining('"amountCents":6291'),
    ]);
  });

  it.each([
    [['inputs/truncated.pdf'], 'truncated.pdf: Truncated PDF'],
    [['inputs/password-geheim.pdf'], 'requires a password'],
    [['inputs/missing.pdf'], 'no such file'],
    [[], 'Usage'],
  ])(
    'fails for %j and names the cause',
    async (fixturePaths, expectedMessage) => {
      const result = await runCommand(...fixturePaths);

      expect(result).toMatchObject({
        exitCode: 1,
        errorLines: [expect.stringContaining(expectedMessage)],
      });
    },
  );
});
