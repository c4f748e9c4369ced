import { existsSync } from 'node:fs';
import { getInputPath } from '../../test/documents';
import { readPageTexts } from '../../test/export/parsePdf';
import { createTestDevice } from '../../test/testDevice';
import { runMergeCommand } from './mergeCommand';

let outputPath: string;
let errorSpy: jest.SpyInstance;

beforeEach(() => {
  outputPath = `${createTestDevice().platform.fileSystem.cacheDirectory}/output.pdf`;
  errorSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

afterEach(() => {
  errorSpy.mockRestore();
  process.exitCode = undefined;
});

function mergeInputs(...fileNames: string[]): Promise<void> {
  return runMergeCommand([outputPath, ...fileNames.map(getInputPath)]);
}

describe('runMergeCommand', () => {
  it('merges a PDF and a JPEG', async () => {
    await mergeInputs('owner-locked-rc4.pdf', 'scan-upright.jpg');

    expect(readPageTexts(outputPath)).toHaveLength(2);
  });

  it.each([
    ['truncated.pdf', 'Truncated PDF'],
    ['not-a-pdf.pdf', 'Not a PDF'],
    ['password-geheim.pdf', 'The PDF requires a password'],
  ])(
    'names %s and the cause of its refusal',
    async (fileName, expectedCause) => {
      await mergeInputs(fileName);

      expect(errorSpy).toHaveBeenCalledWith(
        expect.stringContaining(`${fileName}: ${expectedCause}`),
      );
    },
  );

  it('fails without an output file when one file is refused', async () => {
    await mergeInputs('scan-upright.jpg', 'truncated.pdf');

    expect(process.exitCode).toBe(1);
    expect(existsSync(outputPath)).toBe(false);
  });
});
