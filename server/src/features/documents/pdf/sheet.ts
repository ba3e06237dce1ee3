import { drawLine, inks, leadingOf, wrap, type Style } from './type';

const A4 = { width: 595.28, height: 841.89 };
export const LEFT = 56;
export const WIDTH = A4.width - 2 * LEFT;
const TOP = 60;
export const BOTTOM = A4.height - 72;

const CELL_MARGIN = 7;
/** A taller row runs on over the page's end, rather than leave a gap before it. */
const TALLEST_UNBROKEN = 160;

export interface Cell extends Style {
  text: string;
  width: number;
  shaded?: boolean;
}

/** Pages that are filled from top to bottom. */
export function openSheet(pdf: PDFKit.PDFDocument) {
  let y = TOP;

  /** Starts a new page unless this much is left. Says whether it did. */
  function need(height: number) {
    const turns = y + height > BOTTOM && y > TOP;
    if (turns) {
      pdf.addPage();
      y = TOP;
    }
    return turns;
  }

  /** Measures cells side by side. `draw` sets them, over as many pages as they take. */
  function row(cells: Cell[], padding = 4, margin = CELL_MARGIN) {
    const leading = Math.max(...cells.map(leadingOf));
    const wrapped = cells.map(cell => ({
      ...cell,
      lines: wrap(cell.text, cell.width - 2 * margin, cell),
    }));
    const count = Math.max(...wrapped.map(({ lines }) => lines.length));
    const heightOf = (lines: number) => lines * leading + 2 * padding;
    const least =
      heightOf(count) > TALLEST_UNBROKEN ? heightOf(2) : heightOf(count);

    function drawPart(from: number, to: number) {
      let x = LEFT;
      for (const cell of wrapped) {
        if (cell.shaded) {
          pdf.rect(x, y, cell.width, heightOf(to - from)).fill(inks.shade);
        }
        const top = y + padding + (leading - leadingOf(cell)) / 2;
        const box = { x: x + margin, width: cell.width - 2 * margin };
        cell.lines
          .slice(from, to)
          .forEach((line, place) =>
            drawLine(pdf, line, { ...box, y: top + place * leading }, cell),
          );
        x += cell.width;
      }
      y += heightOf(to - from);
    }

    return {
      /** The room that it needs to begin on a page. */
      least,
      draw(onNewPage?: () => void) {
        for (let done = 0; done < count;) {
          if (need(done === 0 ? least : Infinity)) {
            onNewPage?.();
          }
          const fitting = Math.floor(
            (BOTTOM - y - 2 * padding) / leading + 0.001,
          );
          const to = Math.min(count, done + Math.max(fitting, 1));
          drawPart(done, to);
          done = to;
        }
      },
    };
  }

  return {
    pdf,
    need,
    row,
    /** Text across the whole width. */
    text: (text: string, style: Style) =>
      row([{ ...style, text, width: WIDTH }], 0, 0).draw(),
    /** Moves down, and gives the top of the room that it passed. */
    skip(height: number) {
      y += height;
      return y - height;
    },
    rule(strong = false) {
      const thickness = strong ? 0.9 : 0.5;
      pdf.rect(LEFT, y, WIDTH, thickness).fill(strong ? inks.text : inks.rule);
      y += thickness;
    },
  };
}
export type Sheet = ReturnType<typeof openSheet>;
