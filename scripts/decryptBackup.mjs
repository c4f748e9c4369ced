// Decrypts a Belegklar backup to a ZIP file, with nothing but Node.js.
// The format is described in docs/backup-format.md.
import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { open, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';

const USAGE = 'Usage: node decryptBackup.mjs BACKUP_FILE OUTPUT_ZIP';
const MAGIC = Buffer.from('BELEGKLAR BACKUP');
const VERSION = 1;
const FILE_HEADER_BYTE_COUNT = 70;
const STREAM_HEADER_BYTE_COUNT = 13;
const TAG_BYTE_COUNT = 16;
const CHUNK_BYTE_COUNT = 1024 * 1024 + TAG_BYTE_COUNT;

async function readRange(file, offset, length) {
  const { buffer, bytesRead } = await file.read(
    Buffer.alloc(length),
    0,
    length,
    offset,
  );
  return buffer.subarray(0, bytesRead);
}

/** Reads one line from standard input. Without an `output`, a terminal does not echo it. */
async function readPassphrase() {
  process.stderr.write('Passphrase: ');
  const lines = createInterface({
    input: process.stdin,
    terminal: process.stdin.isTTY,
  });
  const { value: passphrase = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  process.stderr.write('\n');
  return passphrase;
}

function parseFileHeader(header) {
  if (
    header.length < FILE_HEADER_BYTE_COUNT ||
    !header.subarray(0, MAGIC.length).equals(MAGIC)
  ) {
    throw new Error('This file is not a Belegklar backup.');
  }
  if (header[16] !== VERSION) {
    throw new Error(`This script cannot read backup version ${header[16]}.`);
  }
  const iterationCount = header.readUInt32BE(17);
  if (iterationCount < 600_000 || iterationCount > 10_000_000) {
    throw new Error(`The iteration count ${iterationCount} is out of range.`);
  }
  return { iterationCount, salt: header.subarray(21, 37) };
}

function decryptChunk(
  { key, fileHeader, streamHeader },
  chunk,
  index,
  isFinal,
) {
  const nonce = Buffer.from(streamHeader.subarray(1));
  nonce.writeInt32BE(nonce.readInt32BE(8) ^ index, 8);
  const position = Buffer.of(0, 0, 0, 0, Number(isFinal));
  position.writeUInt32BE(index);

  const decipher = createDecipheriv('aes-256-gcm', key, nonce, {
    authTagLength: TAG_BYTE_COUNT,
  });
  decipher.setAAD(Buffer.concat([streamHeader, position, fileHeader]));
  decipher.setAuthTag(chunk.subarray(-TAG_BYTE_COUNT));
  return Buffer.concat([
    decipher.update(chunk.subarray(0, -TAG_BYTE_COUNT)),
    decipher.final(),
  ]);
}

async function* decryptChunks(input, key, fileHeader) {
  const { size } = await input.stat();
  const streamHeader = await readRange(
    input,
    FILE_HEADER_BYTE_COUNT,
    STREAM_HEADER_BYTE_COUNT,
  );
  let offset = FILE_HEADER_BYTE_COUNT + STREAM_HEADER_BYTE_COUNT;
  for (let index = 0; index === 0 || offset < size; index++) {
    const chunk = await readRange(input, offset, CHUNK_BYTE_COUNT);
    offset += chunk.length;
    try {
      yield decryptChunk(
        { key, fileHeader, streamHeader },
        chunk,
        index,
        offset === size,
      );
    } catch (cause) {
      throw new Error(
        'Cannot decrypt backup: the passphrase is wrong or the file is damaged.',
        { cause },
      );
    }
  }
}

async function decryptBackup(inputPath, outputPath) {
  if (!inputPath || !outputPath) {
    throw new Error(USAGE);
  }
  const input = await open(inputPath);
  const fileHeader = await readRange(input, 0, FILE_HEADER_BYTE_COUNT);
  const { salt, iterationCount } = parseFileHeader(fileHeader);
  const passphrase = (await readPassphrase()).normalize('NFC');
  const key = pbkdf2Sync(passphrase, salt, iterationCount, 32, 'sha512');

  // Never overwrites a file, and only its owner can read the plaintext.
  const output = await open(outputPath, 'wx', 0o600);
  try {
    await output.writeFile(decryptChunks(input, key, fileHeader));
  } catch (error) {
    await rm(outputPath);
    throw error;
  } finally {
    await Promise.all([input.close(), output.close()]);
  }
}

try {
  await decryptBackup(...process.argv.slice(2));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
