import type { Block } from '../paper';
import { LEFT, WIDTH, type Sheet } from './sheet';
import { inks, widthOf } from './type';

const body = { size: 9.5 };
const label = { size: 9, color: inks.subtle };
const LABEL_WIDTH = 108;
const GAP = 12;
/** A heading is never left alone at the foot of a page. */
const HEADING_ROOM = 110;
const PARTY_ROOM = 150;
const PICTURE = { width: (WIDTH - GAP) / 2, height: 176 };
const SIGNATURE = { width: 240, height: 84 };

const ARTICLE_TITLE =
  /^제\s?\d+\s?조(의\s?\d+)?(\s*[([【].{1,40}[)\]】]|\s[^.]{1,20})?$/;
/** The lines of a clause hang beside its number. */
const CLAUSE_MARK = /^ {0,8}([①-⑳㉠-㉭•·-]|\d{1,2}[.)]) /;

function heading(sheet: Sheet, text: string, room = HEADING_ROOM) {
  sheet.skip(8);
  sheet.need(room);
  sheet.text(text, { size: 11.5, bold: true });
  sheet.skip(4);
}

function picture(
  { pdf }: Sheet,
  image: Uint8Array,
  x: number,
  y: number,
  { width, height }: typeof PICTURE,
) {
  pdf.image(Buffer.from(image), x, y, {
    fit: [width, height],
    align: 'center',
    valign: 'center',
  });
}

const setters: {
  [Type in Block['type']]: (
    sheet: Sheet,
    block: Extract<Block, { type: Type }>,
    next?: Block,
  ) => void;
} = {
  heading: (sheet, { text }, next) =>
    heading(
      sheet,
      text,
      next?.type === 'parties' ? PARTY_ROOM + 2 * GAP : undefined,
    ),

  paragraph(sheet, { text }) {
    for (const line of text.replace(/\n\s*\n/g, '\n\n').split('\n')) {
      const bold = ARTICLE_TITLE.test(line.trim());
      if (bold) {
        sheet.need(HEADING_ROOM * 0.75);
      }
      const [mark] = CLAUSE_MARK.exec(line) ?? [];
      if (mark) {
        const width = widthOf(mark, body);
        const clause = {
          ...body,
          text: line.slice(mark.length),
          width: WIDTH - width,
        };
        sheet.row([{ ...body, text: mark, width }, clause], 0, 0).draw();
      } else if (line) {
        sheet.text(line, { ...body, bold });
      }
      sheet.skip(line ? 1.5 : 6);
    }
  },

  footnote: (sheet, { text }) => sheet.text(text, { ...label, size: 8 }),

  facts(sheet, { rows }) {
    rows.forEach(([name, value], place) => {
      const row = sheet.row([
        { ...label, text: name, width: LABEL_WIDTH, shaded: true },
        { ...body, text: value, width: WIDTH - LABEL_WIDTH },
      ]);
      if (sheet.need(row.least + 1) || place === 0) {
        sheet.rule();
      }
      row.draw();
      sheet.rule();
    });
  },

  amount(sheet, { label: name, text }) {
    const look = { ...body, bold: true, shaded: true };
    const width = Math.max(LABEL_WIDTH, widthOf(name, look) + 2 * GAP);
    const row = sheet.row(
      [
        { ...look, text: name, width },
        { ...look, size: 13, text, width: WIDTH - width },
      ],
      9,
    );
    sheet.need(row.least + 1);
    sheet.rule(true);
    row.draw();
    sheet.rule(true);
  },

  table(sheet, { columns, rows, totals = [], small }) {
    const size = small ? 8 : body.size;
    const fixed = columns.reduce((sum, { width = 0 }) => sum + width, 0);
    const share =
      (WIDTH - fixed) / columns.filter(({ width }) => !width).length;
    const cells = columns.map(({ title, width = share, align }) => ({
      text: title,
      width,
      align,
      size,
    }));
    const titles = sheet.row(
      cells.map(cell => ({ ...cell, bold: true, shaded: true })),
    );
    function header() {
      sheet.rule(true);
      titles.draw();
      sheet.rule();
    }
    const lines = rows.map(texts =>
      sheet.row(
        cells.map((cell, place) => ({ ...cell, text: texts[place] ?? '' })),
      ),
    );
    const sums = totals.map(([name, value], place) => {
      const bold = place === totals.length - 1;
      const look = { ...body, bold, shaded: bold };
      return sheet.row([
        { ...look, text: name, width: WIDTH / 2 },
        { ...look, text: value, width: WIDTH / 2, align: 'right' },
      ]);
    });
    const sumsHeight = sums.reduce((sum, { least }) => sum + least + 1, 0);
    lines.forEach((line, place) => {
      const isLast = place === lines.length - 1;
      // The totals stay together, and with the last row.
      const room =
        line.least +
        (place === 0 ? titles.least + 2 : 0) +
        (isLast ? sumsHeight : 0);
      if (sheet.need(room) || place === 0) {
        header();
      }
      line.draw(header);
      sheet.rule(isLast);
    });
    sums.forEach((sum, place) => {
      sum.draw();
      sheet.rule(place === sums.length - 1);
    });
  },

  parties(sheet, { parties }) {
    const ROLE_WIDTH = 84;
    parties.forEach(({ role, rows }, order) => {
      if (
        sheet.need(Math.min(PARTY_ROOM, 25 * rows.length + GAP)) ||
        order === 0
      ) {
        sheet.rule();
      }
      sheet.skip(5);
      rows.forEach(([name, value], place) =>
        sheet
          .row(
            [
              {
                ...body,
                bold: true,
                text: place === 0 ? role : '',
                width: ROLE_WIDTH,
              },
              { ...label, text: name, width: LABEL_WIDTH },
              { ...body, text: value, width: WIDTH - ROLE_WIDTH - LABEL_WIDTH },
            ],
            1,
          )
          .draw(),
      );
      sheet.skip(5);
      sheet.rule();
    });
  },

  pictures(sheet, { title, images }) {
    heading(sheet, title, PICTURE.height + 3 * GAP);
    for (let first = 0; first < images.length; first += 2) {
      sheet.need(PICTURE.height);
      const top = sheet.skip(PICTURE.height + GAP);
      images.slice(first, first + 2).forEach((image, place) => {
        const left = LEFT + place * (PICTURE.width + GAP);
        sheet.pdf
          .rect(left, top, PICTURE.width, PICTURE.height)
          .fill(inks.shade);
        picture(sheet, image, left, top, PICTURE);
      });
    }
  },

  signature(sheet, { image, name, caption }) {
    sheet.need(SIGNATURE.height + HEADING_ROOM);
    sheet.rule();
    const top = sheet.skip(SIGNATURE.height + 2 * GAP) + GAP;
    picture(sheet, image, LEFT + (WIDTH - SIGNATURE.width) / 2, top, SIGNATURE);
    sheet.text(name, { size: 11, bold: true, align: 'center' });
    sheet.text(caption, { ...label, align: 'center' });
    sheet.skip(8);
    sheet.rule();
  },
};

export function setBlocks(sheet: Sheet, blocks: Block[]) {
  blocks.forEach((block, place) => {
    setters[block.type](sheet, block as never, blocks[place + 1]);
    sheet.skip(block.type === 'heading' ? 0 : GAP);
  });
}
