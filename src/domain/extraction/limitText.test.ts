import { buildDocumentText } from '../../../test/fixtures/buildDocumentText';
import { limitText } from './limitText';

function listKeptTexts(page: string): string[] {
  return limitText(buildDocumentText(page).pages)
    .flatMap(({ lines }) => lines)
    .flatMap(({ cells }) => cells.map(cell => cell.text));
}

describe('limitText', () => {
  it('keeps at most 500 lines', () => {
    expect(listKeptTexts('row\n'.repeat(501))).toHaveLength(500);
  });

  it('drops the middle of a long document', () => {
    const rows = 'row\n'.repeat(300);

    const texts = listKeptTexts(`first\n${rows}middle\n${rows}last`);

    expect(texts.filter(text => text !== 'row')).toEqual(['first', 'last']);
  });

  it('drops an overlong line', () => {
    expect(listKeptTexts(`${'1'.repeat(301)}\nrow`)).toEqual(['row']);
  });
});
