import type { PDFPageProxy } from 'pdfjs-dist';
import workerSrc from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type TouchEvent,
} from 'react';
import { flushSync } from 'react-dom';
import type { PdfViewProps } from '../../src/infrastructure/views/views';

const DOUBLE_TAP_ZOOM = 3;
// A canvas that the browser shrinks by more than half loses its thin lines.
const CANVAS_EDGE = { whole: 700 * window.devicePixelRatio, zoomed: 4096 };

const scrollerLook = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  overflow: 'auto',
  touchAction: 'pan-x pan-y',
  userSelect: 'none',
} as const;

/** Drawn only while it is in view. */
function Sheet({ page, edge }: { page: PDFPageProxy; edge: number }) {
  const holder = useRef<HTMLDivElement>(null);
  const [inView, setInView] = useState(false);
  const { width, height } = page.getViewport({ scale: 1 });
  const scale = edge / Math.max(width, height);
  useEffect(() => {
    const observer = new IntersectionObserver(entries =>
      setInView(entries.at(-1).isIntersecting),
    );
    observer.observe(holder.current);
    return () => observer.disconnect();
  }, []);
  useEffect(() => {
    if (!inView) {
      return holder.current.replaceChildren();
    }
    const viewport = page.getViewport({ scale });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      style: 'display: block; width: 100%',
    });
    const task = page.render({ canvas, viewport });
    task.promise.then(
      () => holder.current?.replaceChildren(canvas),
      () => {},
    );
    return () => task.cancel();
  }, [page, scale, inView]);
  const look = { aspectRatio: width / height, background: 'white' };
  return <div ref={holder} style={look} />;
}

export function BrowserPdfView({
  uri,
  maxZoom,
  onPage,
  onError,
}: PdfViewProps) {
  const scroller = useRef<HTMLDivElement>(null);
  const spread = useRef(0);
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const [zoom, setZoom] = useState(1);
  const fail = useEffectEvent(onError);
  const show = useEffectEvent((loaded: PDFPageProxy[]) => {
    setPages(loaded);
    onPage(1, loaded.length);
  });

  useEffect(() => {
    const loading = import('pdfjs-dist/legacy/build/pdf.mjs').then(pdfjs => {
      pdfjs.GlobalWorkerOptions.workerSrc = workerSrc;
      return pdfjs.getDocument({ url: uri });
    });
    loading
      .then(task => task.promise)
      .then(pdf =>
        Promise.all(
          Array.from({ length: pdf.numPages }, (_, place) =>
            pdf.getPage(place + 1),
          ),
        ),
      )
      .then(
        loaded => show(loaded),
        () => fail(),
      );
    return () => {
      loading.then(task => task.destroy());
    };
  }, [uri]);

  /** The point under the fingers stays where it is. */
  function zoomTo(wanted: number, clientX: number, clientY: number) {
    const next = Math.min(maxZoom, Math.max(1, wanted));
    const box = () =>
      scroller.current.firstElementChild.getBoundingClientRect();
    const before = box();
    flushSync(() => setZoom(next));
    scroller.current.scrollBy(
      box().left + ((clientX - before.left) * next) / zoom - clientX,
      box().top + ((clientY - before.top) * next) / zoom - clientY,
    );
  }

  function pinch({ touches }: TouchEvent) {
    const [one, other] = Array.from(touches);
    const before = spread.current;
    spread.current = other
      ? Math.hypot(one.clientX - other.clientX, one.clientY - other.clientY)
      : 0;
    if (before && other) {
      zoomTo(
        (zoom * spread.current) / before,
        (one.clientX + other.clientX) / 2,
        (one.clientY + other.clientY) / 2,
      );
    }
  }

  function reportPage() {
    const { scrollTop, scrollHeight, clientHeight } = scroller.current;
    const share = scrollTop / Math.max(1, scrollHeight - clientHeight);
    onPage(1 + Math.round(share * (pages.length - 1)), pages.length);
  }

  const pile = {
    display: 'grid',
    gap: 10,
    flex: 'none',
    margin: 'auto',
    width: `${zoom * 100}%`,
  };
  return (
    <div
      ref={scroller}
      role="document"
      tabIndex={0}
      style={scrollerLook}
      onScroll={reportPage}
      onTouchMove={pinch}
      onTouchEnd={pinch}
      onDoubleClick={({ clientX, clientY }) =>
        zoomTo(
          zoom < maxZoom / 2 ? zoom * DOUBLE_TAP_ZOOM : 1,
          clientX,
          clientY,
        )
      }
    >
      <div style={pile}>
        {pages.map(page => (
          <Sheet
            key={page.pageNumber}
            page={page}
            edge={zoom > 1 ? CANVAS_EDGE.zoomed : CANVAS_EDGE.whole}
          />
        ))}
      </div>
    </div>
  );
}
